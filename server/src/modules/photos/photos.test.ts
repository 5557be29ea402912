import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_PHOTO_BYTES } from '@putlog/domain';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import {
  createQuadrantPhoto,
  EXIF_ORIENTATIONS,
  readJpegQuadrants,
} from '../../../test/quadrantPhotos';
import { raceRequests } from '../../../test/races';
import { countOutcomes, getOutcome } from '../../../test/responses';
import {
  createImage,
  createScaffold,
  recordInspection,
  uploadPhoto,
} from '../../../test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '../../../test/testCompany';
import { signPhotoUrl } from './photoUrls';

const { server, manager, inspector } = setUpTestCompany();

async function declarePhotos(photoCount) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const { id } = await recordInspection(server, inspector, await createScaffold(manager), {
    photoIds,
  });
  return { inspectionId: id, photoIds };
}

const getInspection = async (inspectionId) =>
  (await manager.get(`/inspections/${inspectionId}`)).body;
const downloadImage = (url) => server.get(url.replace(/^\/api/, ''));

async function uploadOnePhoto(content) {
  const { inspectionId, photoIds } = await declarePhotos(1);
  const response = await uploadPhoto(inspector, inspectionId, photoIds[0], content);
  return { response, photo: (await getInspection(inspectionId)).photos[0] };
}

describe('photo upload', () => {
  it('lists the photos that have arrived in declared order, and accepts a retry of the tenth', async () => {
    const { inspectionId, photoIds } = await declarePhotos(10);
    const uploadPhotos = (ids) =>
      Promise.all(ids.map((id) => uploadPhoto(inspector, inspectionId, id)));

    await uploadPhotos(photoIds.slice(4));
    expect(await getInspection(inspectionId)).toMatchObject({
      declaredPhotoCount: 10,
      photos: Array(6).fill({}),
    });

    await uploadPhotos(photoIds.slice(0, 4));
    expect(await uploadPhotos([photoIds[9]])).toMatchObject([
      { status: 200, body: { id: photoIds[9] } },
    ]);
    expect((await getInspection(inspectionId)).photos.map(({ id }) => id)).toEqual(photoIds);
  });

  it('stores one photo for 10 concurrent identical requests', async () => {
    const { inspectionId, photoIds } = await declarePhotos(1);
    const responses = await raceRequests(server, { table: 'inspections', id: inspectionId }, () =>
      Array.from({ length: 10 }, () => uploadPhoto(inspector, inspectionId, photoIds[0])),
    );
    expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 9 });
    expect((await getInspection(inspectionId)).photos).toHaveLength(1);
  });

  it('accepts only declared photos, while read-only too', async () => {
    const { inspectionId, photoIds } = await declarePhotos(1);
    await setSubscriptionState(server, manager, 'expired');
    expect(getOutcome(await uploadPhoto(inspector, inspectionId, photoIds[0]))).toBe('201');
    expect(getOutcome(await uploadPhoto(inspector, inspectionId, randomUUID()))).toBe(
      '409 PHOTO_NOT_DECLARED',
    );
  });

  it('stores no row when the disk is full, and succeeds on retry', async () => {
    const { inspectionId, photoIds } = await declarePhotos(1);
    vi.spyOn(server.photoStorage, 'writeFile').mockRejectedValueOnce(new Error('ENOSPC'));

    expect((await uploadPhoto(inspector, inspectionId, photoIds[0])).status).toBe(500);
    expect((await getInspection(inspectionId)).photos).toEqual([]);
    expect((await uploadPhoto(inspector, inspectionId, photoIds[0])).status).toBe(201);
  });

  it.each([
    ['an empty file', () => Buffer.alloc(0), '422 PHOTO_INVALID'],
    [
      'an SVG',
      () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
      '422 PHOTO_INVALID',
    ],
    ['a GIF', () => createImage().gif().toBuffer(), '422 PHOTO_INVALID'],
    [
      'a truncated JPEG',
      async () =>
        (await createImage({ width: 800, height: 600 }).jpeg().toBuffer()).subarray(0, -500),
      '422 PHOTO_INVALID',
    ],
    ['a file over 20 MB', () => Buffer.alloc(MAX_PHOTO_BYTES + 1), '413 PHOTO_TOO_LARGE'],
    [
      'a header that claims 100 megapixels',
      async () => {
        const jpeg = await createImage().jpeg().toBuffer();
        const sizeOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0])) + 5;
        jpeg.writeUInt16BE(10_000, sizeOffset);
        jpeg.writeUInt16BE(10_000, sizeOffset + 2);
        return jpeg;
      },
      '413 PHOTO_TOO_LARGE',
    ],
  ])('refuses %s', async (_description, createContent, expectedOutcome) => {
    const { response, photo } = await uploadOnePhoto(await createContent());
    expect(getOutcome(response)).toBe(expectedOutcome);
    expect(photo).toBeUndefined();
  });

  it.each([
    ['application/json', '{}', '415 UNSUPPORTED_MEDIA_TYPE'],
    ['multipart/form-data', 'no boundary', '400 VALIDATION_FAILED'],
    ['multipart/form-data; boundary=b', '--b--\r\n', '400 VALIDATION_FAILED'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut',
      '400 VALIDATION_FAILED',
    ],
  ])('refuses a malformed %s body (%#)', async (contentType, body, expectedOutcome) => {
    const { inspectionId } = await declarePhotos(1);
    const response = await inspector.post(`/inspections/${inspectionId}/photos`, body, {
      'content-type': contentType,
    });
    expect(getOutcome(response)).toBe(expectedOutcome);
  });
});

describe('a stored photo', () => {
  it.each(['jpeg', 'png', 'webp'])(
    'is a JPEG of 1600 px without metadata, from %s',
    async (format) => {
      const image = createImage({ width: 2000, height: 500 }).withExif({
        IFD0: { Model: 'Phone' },
      });
      const { photo } = await uploadOnePhoto(await image.toFormat(format).toBuffer());

      for (const [url, width, height] of [
        [photo.url, 1600, 400],
        [photo.thumbnailUrl, 400, 100],
      ]) {
        const { body, headers } = await downloadImage(url);
        const metadata = await sharp(body).metadata();
        expect(headers.get('content-type')).toBe('image/jpeg');
        expect(metadata).toMatchObject({ format: 'jpeg', width, height });
        expect(metadata.exif).toBeUndefined();
      }
    },
  );

  it.each(EXIF_ORIENTATIONS)('is upright for EXIF orientation %i', async (orientation) => {
    const { photo } = await uploadOnePhoto(await createQuadrantPhoto(orientation));

    for (const url of [photo.url, photo.thumbnailUrl]) {
      expect(await readJpegQuadrants((await downloadImage(url)).body)).toBe('RGBM');
    }
  });
});

describe('a signed photo URL', () => {
  it('is refused when its key or expiry is altered, and after a day', async () => {
    const { photo } = await uploadOnePhoto();
    const alteredUrls = [
      photo.url.replace(/\w{64}/, '0'.repeat(64)),
      photo.url.replace('expires=', 'expires=1'),
    ];
    expect(countOutcomes(await Promise.all(alteredUrls.map(downloadImage)))).toEqual({
      '401 SIGNATURE_INVALID': 2,
    });
    expect(getOutcome(await downloadImage(photo.url.split('?')[0]))).toBe('400 VALIDATION_FAILED');

    vi.spyOn(Date, 'now').mockReturnValue(Date.now() + DAY_MS);
    expect(getOutcome(await downloadImage(photo.url))).toBe('410 LINK_EXPIRED');
  });

  it('stays the same for hours and allows private caching', async () => {
    const { photo } = await uploadOnePhoto();
    expect((await downloadImage(photo.url)).headers.get('cache-control')).toMatch(
      /^private, max-age/,
    );

    const urls = ['2027-01-04T01:00Z', '2027-01-04T11:00Z'].map((time) => {
      vi.spyOn(Date, 'now').mockReturnValue(Date.parse(time));
      return signPhotoUrl('secret', 'key');
    });
    expect(urls[0]).toBe(urls[1]);
  });
});
