import fastifySwagger from '@fastify/swagger';
import { errorResponseSchema } from '@putlog/domain';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

/** Serves a document generated from the zod schemas of the routes that are added afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Putlog API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { config, schema } = document.route;
      return jsonSchemaTransform({
        ...document,
        schema: {
          ...schema,
          description: `Access: ${String(config?.access)}.`,
          security: config?.access === 'public' ? [] : [{ accessToken: [] }],
          response: Object.assign({ '4xx': errorResponseSchema }, schema?.response),
        },
      });
    },
  });

  server.get('/openapi.json', { config: { access: 'public' } }, () => server.swagger());
}
