import fastifyMultipart from '@fastify/multipart';
import { idParamsSchema, MAX_PHOTO_BYTES, photoAcknowledgementSchema } from '@putlog/domain';
import * as z from 'zod';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { photoSignatureSchema, verifyPhotoSignature } from './photoUrls';
import { readPhotoUpload } from './readPhotoUpload';
import { storePhoto } from './storePhoto';

/** `max-age` exceeds the signature's lifetime, so that cached history shows its photos offline. */
const PHOTO_CACHE_CONTROL = 'private, max-age=604800, immutable';

export const registerPhotoRoutes: RoutePlugin = async (server, dependencies) => {
  await server.register(fastifyMultipart, {
    limits: { files: 1, fileSize: MAX_PHOTO_BYTES, fields: 10, fieldSize: 1024 },
  });

  server.post(
    '/inspections/:id/photos',
    {
      config: { access: 'member', isAllowedWhileReadOnly: true },
      schema: {
        summary: 'Upload one declared photo as the multipart fields id, takenAt and file',
        consumes: ['multipart/form-data'],
        params: idParamsSchema,
        response: { 200: photoAcknowledgementSchema, 201: photoAcknowledgementSchema },
      },
    },
    async (request, reply) => {
      const upload = await readPhotoUpload(request);
      const { isCreated } = await storePhoto(
        dependencies,
        request.actor,
        request.params.id,
        upload,
      );
      return reply.status(isCreated ? 201 : 200).send({ id: upload.id });
    },
  );

  server.get(
    '/photos/:key.jpg',
    {
      config: { access: 'public' },
      schema: { params: z.object({ key: z.hash('sha256') }), querystring: photoSignatureSchema },
    },
    async ({ params, query }, reply) => {
      verifyPhotoSignature(dependencies.settings.jwtSecret, params.key, query);
      const content = await dependencies.photoStorage.readFile(params.key);
      return reply.type('image/jpeg').header('cache-control', PHOTO_CACHE_CONTROL).send(content);
    },
  );
};
