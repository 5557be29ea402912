import {
  idParamsSchema,
  inspectionAcknowledgementSchema,
  inspectionRequestSchema,
  inspectionSchema,
} from '@putlog/domain';
import { requireFound } from '../../http/requireFound';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getInspections } from './getInspections';
import { recordInspection } from './recordInspection';

export const registerInspectionRoutes: RoutePlugin = (server, dependencies) => {
  server.post(
    '/inspections',
    {
      // While read-only, recordInspection accepts a repeat and refuses a new inspection.
      config: { access: 'member', isAllowedWhileReadOnly: true },
      schema: {
        body: inspectionRequestSchema,
        response: { 200: inspectionAcknowledgementSchema, 201: inspectionAcknowledgementSchema },
      },
    },
    async ({ actor, body }, reply) => {
      const { isCreated, ...acknowledgement } = await recordInspection(dependencies, actor, body);
      return reply.status(isCreated ? 201 : 200).send(acknowledgement);
    },
  );

  server.get(
    '/inspections/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: { 200: inspectionSchema } },
    },
    async ({ actor, params }) => {
      const [inspection] = await getInspections(dependencies, actor, [params.id]);
      return requireFound(inspection, 'inspection', params.id);
    },
  );
};
