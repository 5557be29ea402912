import sharp from 'sharp';
import { drawScaffoldSvg, SVG_VARIANT_COUNT } from './drawScaffoldSvg';

/** The server blocks this loader for the whole process, to refuse SVG uploads. */
const SVG_LOADER = { operation: ['VipsForeignLoadSvg'] };

/** Returns a function that cycles through the demo photos, as JPEG files. */
export async function createPhotoGenerator(): Promise<() => Blob> {
  sharp.unblock(SVG_LOADER);
  const photos = await Promise.all(
    Array.from({ length: SVG_VARIANT_COUNT }, async (_, variantIndex) => {
      const svg = Buffer.from(drawScaffoldSvg(variantIndex));
      return new Uint8Array(await sharp(svg).jpeg().toBuffer());
    }),
  ).finally(() => sharp.block(SVG_LOADER));

  let photoCount = 0;
  return () => new Blob([photos[photoCount++ % photos.length] ?? ''], { type: 'image/jpeg' });
}
