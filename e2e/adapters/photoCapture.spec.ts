import { writeFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { MAX_PHOTO_BYTES } from '@putlog/domain';
import { createImage } from '@putlog/server/test/scaffolds';
import sharp from 'sharp';
import { test } from '../support/adapterFixtures';

/** For each EXIF orientation, the stored quadrants that display as 0 1 above 2 3. */
const STORED_QUADRANTS = ['0123', '1032', '3210', '2301', '0213', '1302', '3120', '2031'];
const GREY_STEP = 85;

async function capturePhotos(page, adapters, contents) {
  const filePaths = contents.map((_, index) => test.info().outputPath(`photo-${index}.jpg`));
  await Promise.all(filePaths.map((filePath, index) => writeFile(filePath, contents[index])));
  const [, outcome] = await Promise.all([
    page.waitForEvent('filechooser').then((fileChooser) => fileChooser.setFiles(filePaths)),
    adapters.evaluate(async ({ photoCapture }) => {
      const readBytes = async (photo) =>
        new Uint8Array(await (await fetch(await photo.getUri())).arrayBuffer());
      const selection = await photoCapture.capturePhotos('library', 10);
      return Promise.all(selection.map(readBytes)).then(
        (photos) => ({ photos }),
        (error) => ({ errorCode: error.code }),
      );
    }),
  ]);
  return outcome;
}

function createOrientedJpeg(quadrants, orientation) {
  const pixels = Uint8Array.from(quadrants, (quadrant) => quadrant * GREY_STEP);
  const [width, height] = orientation <= 4 ? [2000, 200] : [200, 2000];
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

test('returns an upright 1600 px JPEG without metadata for EXIF orientations 1 to 8', async ({
  page,
  adapters,
}) => {
  const contents = await Promise.all(
    STORED_QUADRANTS.map((quadrants, index) => createOrientedJpeg(quadrants, index + 1)),
  );
  const { photos } = await capturePhotos(page, adapters, contents);

  expect(photos).toHaveLength(8);
  for (const [index, photo] of photos.entries()) {
    const { format, width, height, exif } = await sharp(photo).metadata();
    const pixels = await sharp(photo).extractChannel(0).raw().toBuffer();
    const cornerIndexes = [0, width - 1, pixels.length - width, pixels.length - 1];
    const quadrants = cornerIndexes
      .map((cornerIndex) => Math.round(pixels[cornerIndex] / GREY_STEP))
      .join('');
    expect({ format, width, height, exif, quadrants }, `orientation ${index + 1}`).toEqual({
      format: 'jpeg',
      width: 1600,
      height: 160,
      exif: undefined,
      quadrants: '0123',
    });
  }
});

test('does not enlarge a photo, and makes transparency white', async ({ page, adapters }) => {
  const png = await createImage({ width: 64, height: 48, background: 'transparent' })
    .png()
    .toBuffer();
  const { photos } = await capturePhotos(page, adapters, [png]);

  expect(await sharp(photos[0]).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
    height: 48,
  });
  expect(new Set(await sharp(photos[0]).raw().toBuffer())).toEqual(new Set([255]));
});

test('rejects an empty, undecodable or oversized file with its error code', async ({
  page,
  adapters,
}) => {
  const contentsByErrorCode = {
    FILE_EMPTY: '',
    IMAGE_UNSUPPORTED: 'plain text',
    FILE_TOO_LARGE: Buffer.alloc(MAX_PHOTO_BYTES + 1),
  };
  for (const [errorCode, content] of Object.entries(contentsByErrorCode)) {
    expect(await capturePhotos(page, adapters, [content])).toEqual({ errorCode });
  }
});
