import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { createFileSystemPhotoStorage } from '@putlog/server/adapters/fileSystemPhotoStorage';
import { connectDatabase } from '@putlog/server/database/connection';
import type { ServerDependencies } from '@putlog/server/dependencies';
import { createLogger } from '@putlog/server/logger';
import {
  createFakeCheckoutGateway,
  createFakeClock,
  createFakeMailer,
  FAKE_WEBHOOK_SECRET,
  type FakeClock,
  type FakeMailer,
} from '../fakes/server';
import type { DevSettings } from './readDevSettings';

export interface DevDependencies extends ServerDependencies {
  clock: FakeClock;
  mailer: FakeMailer;
}

export function getDataPaths(
  dataDirectory: string,
): Record<'photoDirectory' | 'offsetFilePath', string> {
  return {
    photoDirectory: path.join(dataDirectory, 'photos'),
    offsetFilePath: path.join(dataDirectory, 'clock-offset-ms'),
  };
}

/** The real database and photo storage, with a fake clock, mailer and checkout. */
export function createDevDependencies({
  databaseUrl,
  dataDirectory,
  publicUrl,
  webDirectory,
}: Omit<DevSettings, 'apiHost' | 'apiPort' | 'webPort'>): DevDependencies {
  const { photoDirectory, offsetFilePath } = getDataPaths(dataDirectory);
  mkdirSync(photoDirectory, { recursive: true });
  return {
    database: connectDatabase(databaseUrl),
    photoStorage: createFileSystemPhotoStorage(photoDirectory),
    clock: createFakeClock({ offsetFilePath }),
    mailer: createFakeMailer(),
    checkoutGateway: createFakeCheckoutGateway(publicUrl),
    logger: createLogger('error'),
    settings: {
      publicUrl,
      webDirectory,
      jwtSecret: 'development-only-jwt-secret-for-loopback',
      supportEmail: 'support@example.com',
      billingWebhookSecret: FAKE_WEBHOOK_SECRET,
    },
  };
}
