import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { expect, it, onTestFinished } from 'vitest';
import { signUpCompany } from '../test/accounts';
import { createApiClient } from '../test/apiClient';
import {
  createImage,
  createInspectionRequest,
  createScaffold,
  uploadPhoto,
} from '../test/scaffolds';
import { createServerEnvironment, startServerProcess } from '../test/serverProcess';
import { systemClock } from './adapters/clock';

const runCommand = promisify(execFile);

async function createVariables() {
  const environment = await createServerEnvironment();
  onTestFinished(environment.remove);
  return environment.variables;
}

async function startServer(variables) {
  const server = await startServerProcess(variables);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

/** Returns a client's queue: `inspectionCount` inspections of one scaffold, with 2 photos each. */
async function createUploadQueue(server, inspectionCount) {
  const manager = await signUpCompany(server);
  const scaffold = await createScaffold(manager);
  const requests = Array.from({ length: inspectionCount }, () =>
    createInspectionRequest({ clock: systemClock }, scaffold, {
      photoIds: [randomUUID(), randomUUID()],
    }),
  );
  const ids = requests.flatMap(({ id, photoIds }) => [id, ...photoIds]).sort();
  return { accessToken: manager.accessToken, scaffoldId: scaffold.id, requests, ids };
}

/** Uploads the inspections concurrently, each followed by its photos, until a request fails. */
function uploadQueue({ url }, { accessToken, requests }, onAcknowledged = () => undefined) {
  const client = createApiClient(url, accessToken);
  return Promise.allSettled(
    requests.map(async (request) => {
      onAcknowledged((await client.post('/inspections', request)).body.id);
      for (const photoId of request.photoIds) {
        const image = createImage({
          width: 640,
          height: 480,
          background: `#${photoId.slice(0, 6)}`,
        });
        const { body } = await uploadPhoto(
          client,
          request.id,
          photoId,
          await image.jpeg().toBuffer(),
        );
        onAcknowledged(body.id);
      }
    }),
  );
}

/** Returns the ids of the stored inspections and photos. Rejects unless every image decodes. */
async function readStoredIds({ url }, { accessToken, scaffoldId }) {
  const { body } = await createApiClient(url, accessToken).get(
    `/scaffolds/${scaffoldId}/history?filter=inspections`,
  );
  const photos = body.items.flatMap((inspection) => inspection.photos);
  for (const imageUrl of photos.flatMap((photo) => [photo.url, photo.thumbnailUrl])) {
    const response = await fetch(url + imageUrl);
    await sharp(await response.arrayBuffer())
      .raw()
      .toBuffer();
  }
  return [...body.items, ...photos].map(({ id }) => id).sort();
}

it('loses nothing acknowledged and leaves no row without its file when killed during uploads', async () => {
  const variables = await createVariables();
  let server = await startServer(variables);
  const queue = await createUploadQueue(server, 12);
  const acknowledgedIds = new Set();

  // The first SIGKILL interrupts the inspection uploads, and the second the photo uploads.
  for (const killThreshold of [4, 18]) {
    await uploadQueue(server, queue, (id) => {
      if (acknowledgedIds.add(id).size >= killThreshold) server.stop('SIGKILL');
    });
    server = await startServer(variables);
    expect(await readStoredIds(server, queue)).toEqual(
      expect.arrayContaining([...acknowledgedIds]),
    );
  }

  await uploadQueue(server, queue);
  expect(await readStoredIds(server, queue)).toEqual(queue.ids);
});

it('returns every inspection and photo from a backup restored into an empty database and directory', async () => {
  const source = await createVariables();
  const sourceServer = await startServer(source);
  const queue = await createUploadQueue(sourceServer, 3);
  await uploadQueue(sourceServer, queue);
  const backupDirectory = await mkdtemp(path.join(tmpdir(), 'putlog-backup-'));
  onTestFinished(() => rm(backupDirectory, { recursive: true }));
  const [dumpPath, photoBackupDirectory] = ['putlog.dump', 'photos'].map((name) =>
    path.join(backupDirectory, name),
  );

  // The database is dumped first, so that the later copy contains the files of every row.
  await runCommand('pg_dump', ['--format=custom', `--file=${dumpPath}`, source.DATABASE_URL]);
  await cp(source.PHOTO_DIRECTORY, photoBackupDirectory, { recursive: true });

  const target = { ...(await createVariables()), JWT_SECRET: source.JWT_SECRET };
  await runCommand('pg_restore', ['--no-owner', `--dbname=${target.DATABASE_URL}`, dumpPath]);
  await cp(photoBackupDirectory, target.PHOTO_DIRECTORY, { recursive: true });

  expect(await readStoredIds(await startServer(target), queue)).toEqual(queue.ids);
});
