import { randomUUID } from 'node:crypto';
import { createEmailAddress, TEST_PASSWORD } from './accounts';
import {
  createInspectionRequest,
  createPhotoForm,
  createScaffold,
  createTagCodes,
} from './scaffolds';

export const createInviteRequest = () => ({ email: createEmailAddress(), role: 'inspector' });

/** These authenticate by password, link token or signature, or hold no company's data. */
export const PUBLIC_ROUTES = [
  'GET /health',
  'GET /openapi.json',
  'GET /photos/:key.jpg',
  'POST /auth/signup',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /auth/invite/lookup',
  'POST /auth/invite/accept',
  'POST /auth/password/forgot',
  'POST /auth/password/lookup',
  'POST /auth/password/reset',
  'POST /billing/webhook',
];

/**
 * The expected access of every other route, and how to form a valid request for one company's
 * `resources`. Without `createParameter`, the path's first segment selects its parameter.
 * `hasResourceId`: the query or the body refers to a resource, so another company gets 404.
 */
export const ROUTE_CASES = {
  'GET /me': {},
  'PATCH /me': { createBody: () => ({ phone: '0123' }) },
  'POST /auth/password/change': {
    isAllowedWhileReadOnly: true,
    createBody: () => ({ currentPassword: TEST_PASSWORD, newPassword: TEST_PASSWORD }),
  },
  'PATCH /company': { isManagerOnly: true, createBody: () => ({ reminderHours: 12 }) },
  'GET /members': { isManagerOnly: true },
  'PATCH /members/:id': {
    isManagerOnly: true,
    isAllowedWhileReadOnly: true,
    createBody: () => ({ active: false }),
  },
  'GET /invites': { isManagerOnly: true },
  'POST /invites': { isManagerOnly: true, createBody: createInviteRequest },
  'DELETE /invites/:id': {
    isManagerOnly: true,
    isAllowedWhileReadOnly: true,
    createParameter: async ({ manager }) =>
      (await manager.post('/invites', createInviteRequest())).body.id,
  },

  'GET /billing': { isManagerOnly: true },
  'POST /billing/checkout': { isManagerOnly: true, isAllowedWhileReadOnly: true },
  'GET /notifications': {},
  'POST /notifications/read': {
    isAllowedWhileReadOnly: true,
    createBody: ({ notification }) => ({ ids: [notification.id] }),
  },
  'GET /tag-orders': {},
  'POST /tag-orders': { createBody: () => ({ quantity: 1, deliveryAddress: '1 High Street' }) },

  'GET /projects': {},
  'POST /projects': {
    isManagerOnly: true,
    hasResourceId: true,
    createBody: ({ member }) => ({ name: 'Project', inspectorIds: [member.id] }),
  },
  'GET /projects/:id': {},
  'PATCH /projects/:id': { isManagerOnly: true, createBody: () => ({ client: randomUUID() }) },
  'GET /projects/:id/download-summary': {},
  'GET /projects/:id/photos.zip': {},
  'GET /projects/:id/register.csv': {},
  'GET /projects/:id/register.pdf': {},

  'GET /scaffolds': {
    hasResourceId: true,
    createQuery: ({ project }) => ({ project_id: project.id }),
  },
  'POST /scaffolds': {
    hasResourceId: true,
    createBody: ({ project }) => ({ projectId: project.id, ref: randomUUID() }),
  },
  'GET /scaffolds/:id': {},
  'PATCH /scaffolds/:id': { createBody: () => ({ notes: randomUUID() }) },
  'POST /scaffolds/:id/dismantle': {
    isManagerOnly: true,
    createParameter: async ({ manager }) => (await createScaffold(manager)).id,
  },
  'GET /scaffolds/:id/history': {},
  'GET /scaffolds/:id/download-summary': {},
  'GET /scaffolds/:id/register.csv': {},
  'GET /scaffolds/:id/register.pdf': {},

  'GET /sync/tags': {},
  'GET /tags/:code': {},
  'GET /tags/sheet.pdf': {
    isManagerOnly: true,
    hasResourceId: true,
    createQuery: ({ tagCode }) => ({ code: tagCode }),
  },
  'POST /tag-batches': { isManagerOnly: true, createBody: () => ({ quantity: 1 }) },
  'POST /tags/replace': {
    hasResourceId: true,
    createBody: async ({ manager }) => {
      const { id: scaffoldId, currentTagId } = await createScaffold(manager);
      const [newTagCode] = await createTagCodes(manager, 1);
      return { scaffoldId, currentTagId, newTagCode, reason: 'lost' };
    },
  },

  'POST /inspections': {
    hasResourceId: true,
    createBody: ({ server, scaffold }) => createInspectionRequest(server, scaffold),
  },
  'GET /inspections/:id': {},
  'GET /inspections/:id/report.pdf': {},
  'POST /inspections/:id/photos': {
    isAllowedWhileReadOnly: true,
    createBody: ({ pendingPhotoId }) => createPhotoForm(pendingPhotoId),
  },
};
