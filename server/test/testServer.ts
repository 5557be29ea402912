import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeClock, createFakeMailer } from '@putlog/dev/fakes/server';
import { runOnce } from 'graphile-worker';
import { afterAll, beforeAll, inject } from 'vitest';
import { createFileSystemPhotoStorage } from '../src/adapters/fileSystemPhotoStorage';
import { createServer } from '../src/createServer';
import { connectDatabase } from '../src/database/connection';
import { createWorkerOptions } from '../src/jobs/worker';
import { createLogger } from '../src/logger';
import { createApiClient } from './apiClient';
import { createTemporaryDatabase } from './temporaryDatabase';

export function createWebhookSecret() {
  return `whsec_${randomBytes(32).toString('base64')}`;
}

/**
 * Starts a server on an ephemeral port, with its own database and photo directory. `overrides`
 * replace dependencies, and `configureServer` receives the Fastify instance before it listens.
 */
export async function startTestServer({ settings, configureServer, ...overrides } = {}) {
  const temporaryDatabase = await createTemporaryDatabase(inject('templateDatabaseName'));
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'putlog-photos-'));
  const database = connectDatabase(temporaryDatabase.url);
  const dependencies = {
    database,
    clock: createFakeClock(),
    photoStorage: createFileSystemPhotoStorage(photoDirectory),
    mailer: createFakeMailer(),
    checkoutGateway: null,
    logger: createLogger('error'),
    ...overrides,
    settings: {
      publicUrl: 'http://putlog.example.com',
      jwtSecret: randomBytes(32).toString('hex'),
      supportEmail: 'support@example.com',
      billingWebhookSecret: createWebhookSecret(),
      ...settings,
    },
  };
  const server = createServer(dependencies);
  configureServer?.(server);
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...dependencies,
    ...createApiClient(url),
    url,
    databaseUrl: temporaryDatabase.url,
    photoDirectory,
    runQueuedJobs: () => runOnce(createWorkerOptions(dependencies)),
    close: async () => {
      server.server.closeAllConnections();
      await server.close();
      await database.$client.end();
      await Promise.all([temporaryDatabase.drop(), rm(photoDirectory, { recursive: true })]);
    },
  };
}

/** Runs one server for the enclosing suite. The returned object is filled in by `beforeAll`. */
export function setUpTestServer(options = {}) {
  const testServer = {};
  beforeAll(async () => {
    Object.assign(testServer, await startTestServer(options));
  });
  afterAll(() => testServer.close?.());
  return testServer;
}
