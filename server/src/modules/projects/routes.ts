import {
  createPageSchema,
  createProjectRequestSchema,
  idParamsSchema,
  pageQuerySchema,
  projectSchema,
  updateProjectRequestSchema,
} from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { createProject } from './createProject';
import { getProject, listProjects } from './projectQueries';
import { updateProject } from './updateProject';

export const registerProjectRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/projects',
    {
      config: { access: 'member' },
      schema: { querystring: pageQuerySchema, response: { 200: createPageSchema(projectSchema) } },
    },
    ({ actor, query }) => listProjects(dependencies.database, actor, query),
  );

  server.post(
    '/projects',
    {
      config: { access: 'manager' },
      schema: { body: createProjectRequestSchema, response: { 201: projectSchema } },
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createProject(dependencies, actor, body)),
  );

  server.get(
    '/projects/:id',
    {
      config: { access: 'member' },
      schema: { params: idParamsSchema, response: { 200: projectSchema } },
    },
    ({ actor, params }) => getProject(dependencies.database, actor, params.id),
  );

  server.patch(
    '/projects/:id',
    {
      config: { access: 'manager' },
      schema: {
        params: idParamsSchema,
        body: updateProjectRequestSchema,
        response: { 200: projectSchema },
      },
    },
    ({ actor, params, body }) => updateProject(dependencies, actor, params.id, body),
  );
};
