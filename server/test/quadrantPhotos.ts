import sharp from 'sharp';
import { expect } from 'vitest';

export const EXIF_ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

const RGB_BY_COLOR = { R: [255, 0, 0], G: [0, 255, 0], B: [0, 0, 255], M: [255, 0, 255] };
/** The stored quadrants, row by row, that EXIF orientations 1 to 8 each display as RGBM. */
const STORED_QUADRANTS = ['RGBM', 'GRMB', 'MBGR', 'BMRG', 'RBGM', 'GMRB', 'MGBR', 'BRMG'];

/** Returns a JPEG with the EXIF `orientation`, whose quadrants read RGBM when it is upright. */
export function createQuadrantPhoto(orientation) {
  const quadrants = STORED_QUADRANTS[orientation - 1];
  const pixels = Buffer.from([...quadrants].flatMap((color) => RGB_BY_COLOR[color]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(64, 64, { kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Returns the quadrant colours of an RGBA image in the reading order of their centroids. */
export function readQuadrants({ data, width }) {
  const centroids = Object.entries(RGB_BY_COLOR).map(([color, [red, green, blue]]) => {
    let positionSum = 0;
    let pixelCount = 0;
    for (let index = 0; index < data.length / 4; index += 1) {
      const offset = index * 4;
      const distance =
        Math.abs(data[offset] - red) +
        Math.abs(data[offset + 1] - green) +
        Math.abs(data[offset + 2] - blue);
      if (distance > 30) continue;
      positionSum += 2 * Math.floor(index / width) + (index % width);
      pixelCount += 1;
    }
    expect(pixelCount).toBeGreaterThan(100);
    return { color, position: positionSum / pixelCount };
  });
  return centroids
    .sort((left, right) => left.position - right.position)
    .map(({ color }) => color)
    .join('');
}

export async function readJpegQuadrants(jpeg) {
  const { data, info } = await sharp(jpeg)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect((await sharp(jpeg).metadata()).orientation).toBeUndefined();
  return readQuadrants({ data, width: info.width });
}
