import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:http';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { readZipEntries } from '../../../test/documents';
import { duplicateInspection, recordInspectionWithPhotos } from '../../../test/downloads';
import { createProject, createScaffold } from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';
import { photos } from '../../database/schema/inspections';
import { streamZip } from './streamZip';

const PHOTO_BYTE_COUNT = 64 * 1024;

describe('GET /projects/:id/photos.zip', () => {
  const { server, manager } = setUpTestCompany();

  afterEach(() => vi.restoreAllMocks());

  /** Creates a project with `photoCount` photos, a multiple of 2, that share one stored file. */
  async function createProjectWithPhotos(photoCount, ref = 'S-01') {
    const scaffold = await createScaffold(manager, { ref });
    const inspection = await recordInspectionWithPhotos(server, manager, scaffold, Array(2));
    const fileKey = await server.photoStorage.writeFile(randomBytes(PHOTO_BYTE_COUNT));
    await server.database
      .update(photos)
      .set({ fileKey, sizeBytes: PHOTO_BYTE_COUNT })
      .where(eq(photos.inspectionId, inspection.id));
    await duplicateInspection(server, inspection, photoCount / 2 - 1);
    return { scaffold, path: `/projects/${scaffold.projectId}/photos.zip` };
  }

  it('gives 12 photos of the same second distinct names that are valid on Windows', async () => {
    const project = await createProject(manager);
    for (const ref of ['S/01', 'S:01', 'Gerüst 1', 's*01', '..\\CON.', '🏗️?']) {
      const scaffold = await createScaffold(manager, { projectId: project.id, ref });
      await recordInspectionWithPhotos(server, manager, scaffold, Array(2));
    }

    const { body } = await manager.get(`/projects/${project.id}/photos.zip`);

    const fileNames = (await readZipEntries(body)).map(({ fileName }) => fileName);
    expect(fileNames).toHaveLength(12);
    expect(new Set(fileNames.map((fileName) => fileName.toLowerCase())).size).toBe(12);
    for (const fileName of fileNames) {
      expect(fileName).toMatch(/^([Ss]-01_|Gerüst-1_|CON_)?2027-01-04_09-00_\d{3}\.jpg$/);
    }
  });

  it.each([
    ['short', 'S-01'],
    ['long', 'Ж'.repeat(60)],
  ])('sends 500 photos with %s names and an exact Content-Length', async (_description, ref) => {
    const { path } = await createProjectWithPhotos(500, ref);

    const { headers, body } = await manager.get(path);

    expect(Number(headers.get('content-length'))).toBe(body.length);
    expect((await readZipEntries(body)).length).toBe(500);
  });

  it('returns 413 for 501 photos without opening a file', async () => {
    const { scaffold, path } = await createProjectWithPhotos(500);
    await recordInspectionWithPhotos(server, manager, scaffold, Array(1));
    const openReadStream = vi.spyOn(server.photoStorage, 'openReadStream');

    const { status, body } = await manager.get(path);

    expect([status, body.error.code]).toEqual([413, 'TOO_MANY_PHOTOS']);
    expect(body.error.message).toContain('at most 500');
    expect(openReadStream).not.toHaveBeenCalled();
  });

  it.each([
    ['cannot be opened', () => Promise.reject(new Error('simulated ENOENT'))],
    ['is truncated', async () => Readable.from([Buffer.alloc(10)])],
    [
      'fails while it is read',
      async () =>
        Readable.from([Buffer.alloc(10)]).map(() => Promise.reject(new Error('simulated EIO'))),
    ],
  ])('aborts the response when the second file %s', async (_description, openFaultyStream) => {
    const { path } = await createProjectWithPhotos(4);
    const { openReadStream } = server.photoStorage;
    vi.spyOn(server.photoStorage, 'openReadStream')
      .mockImplementationOnce(openReadStream)
      .mockImplementationOnce(openFaultyStream);

    await expect(manager.get(path)).rejects.toThrow('terminated');
    expect((await manager.get(path)).status).toBe(200);
  });

  it('closes the open file when the client disconnects', async () => {
    const { path } = await createProjectWithPhotos(4);
    const stalledSource = new Readable({ read: () => undefined });
    const openReadStream = vi
      .spyOn(server.photoStorage, 'openReadStream')
      .mockResolvedValueOnce(stalledSource);
    const headers = { authorization: `Bearer ${manager.accessToken}` };
    const [response] = await once(get(`${server.url}/api${path}`, { headers }), 'response');

    response.destroy();

    await new Promise((resolve) => stalledSource.on('close', resolve));
    expect(openReadStream).toHaveBeenCalledOnce();
  });
});

describe('streamZip', () => {
  it('stays at most 2 MiB ahead of a slow reader of 500 entries', async () => {
    const photo = randomBytes(PHOTO_BYTE_COUNT);
    let bufferedByteCount = 0;
    const { content } = await streamZip(
      Array.from({ length: 500 }, (_, index) => ({
        fileName: `${index}.jpg`,
        byteCount: photo.length,
        modifiedAt: new Date(),
        openReadStream: async () => {
          bufferedByteCount += photo.length;
          return Readable.from([photo]);
        },
      })),
    );

    const chunks = [];
    for await (const chunk of content) {
      await setImmediate();
      expect(bufferedByteCount).toBeLessThan(2 * 1024 * 1024);
      bufferedByteCount -= chunk.length;
      chunks.push(chunk);
    }

    expect((await readZipEntries(Buffer.concat(chunks))).length).toBe(500);
  });
});
