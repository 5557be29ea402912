import { randomUUID } from 'node:crypto';
import { createChecklist, DAY_MS, HOUR_MS, toTimestamp } from '@putlog/domain';
import { addMember, createEmailAddress } from '@putlog/server/test/accounts';
import {
  createProject,
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
  uploadPhoto,
} from '@putlog/server/test/scaffolds';
import { getPasswordResetUrl } from './getPasswordResetUrl';

/** Creates one scaffold in each status. The Unsafe one and its project have the longest texts. */
export async function seedScenarioCompany(server, manager) {
  const inspector = await addMember(server, manager, { name: 'Test Inspector '.repeat(8) });
  const project = await createProject(manager, {
    client: 'Example Construction',
    address: '12 Quay Street, Leeds',
  });
  const longProject = await createProject(manager, {
    name: 'Hochhausfassadengerüstbau'.repeat(4),
    client: 'Example Construction '.repeat(5),
    address: '12 Quay Street, '.repeat(18),
  });
  const archivedProject = await createProject(manager, { name: 'Old Mill' });
  await manager.patch(`/projects/${archivedProject.id}`, { archived: true });

  async function createInspectedScaffold(fields, ageMs, inspectionFields = {}) {
    const scaffold = await createScaffold(manager, {
      projectId: project.id,
      location: 'North elevation',
      ...fields,
    });
    const inspectedAt = toTimestamp(server.clock.now() - ageMs);
    const { id } = await recordInspection(server, inspector, scaffold, {
      inspectedAt,
      ...inspectionFields,
    });
    return { ...scaffold, inspectionId: id };
  }

  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  const longText = 'Two ties are loose on the third lift. '.repeat(100);
  const scaffolds = {
    safe: await createInspectedScaffold({ ref: 'S-01' }, 2 * DAY_MS, { photoIds }),
    expiring: await createInspectedScaffold({ ref: 'S-02' }, 7 * DAY_MS - 10 * HOUR_MS),
    expired: await createInspectedScaffold({ ref: 'S-03' }, 8 * DAY_MS, { result: 'unsafe' }),
    unsafe: await createInspectedScaffold(
      {
        projectId: longProject.id,
        ref: 'W'.repeat(60),
        location: 'Loading bay '.repeat(24),
        notes: longText,
      },
      HOUR_MS,
      { result: 'unsafe', comments: longText, checklist: createChecklist(false) },
    ),
    incomplete: await createScaffold(manager, {
      projectId: project.id,
      ref: 'S-04',
      tagCode: null,
    }),
    dismantled: await createInspectedScaffold({ ref: 'S-05' }, DAY_MS),
  };
  for (const photoId of photoIds.slice(1))
    await uploadPhoto(inspector, scaffolds.safe.inspectionId, photoId);
  await manager.post(`/scaffolds/${scaffolds.dismantled.id}/dismantle`, {});
  const [replacementCode, unassignedCode] = await createTagCodes(manager, 2);
  await replaceTag(manager, scaffolds.safe, replacementCode);
  await manager.post('/tag-orders', { quantity: 50, deliveryAddress: '12 Quay Street, Leeds' });
  const { body: invite } = await manager.post('/invites', {
    email: createEmailAddress(),
    role: 'inspector',
  });
  await manager.post('/auth/password/forgot', { email: manager.user.email });
  await server.runHourlyJob();

  return {
    project,
    longProject,
    archivedProject,
    scaffolds,
    unassignedCode,
    retiredCode: scaffolds.safe.currentTagCode,
    inviteUrl: invite.inviteUrl,
    resetUrl: await getPasswordResetUrl(server),
  };
}
