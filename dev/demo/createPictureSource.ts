import sharp from 'sharp';
import { drawScaffoldPicture, PICTURE_VARIANT_COUNT } from './drawScaffoldPicture';

/** The server blocks this loader for the whole process, to refuse SVG uploads. */
const SVG_LOADER = { operation: ['VipsForeignLoadSvg'] };

/** Returns a function that cycles through the demo pictures, as JPEG files. */
export async function createPictureSource(): Promise<() => Blob> {
  sharp.unblock(SVG_LOADER);
  const pictures = await Promise.all(
    Array.from({ length: PICTURE_VARIANT_COUNT }, async (_, variantIndex) => {
      const svg = Buffer.from(drawScaffoldPicture(variantIndex));
      return new Uint8Array(await sharp(svg).jpeg().toBuffer());
    }),
  ).finally(() => sharp.block(SVG_LOADER));

  let pictureCount = 0;
  return () => new Blob([pictures[pictureCount++ % pictures.length] ?? ''], { type: 'image/jpeg' });
}
