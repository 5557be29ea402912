import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PIXELS } from '@putlog/domain';
import { PlatformError } from '../PlatformError';

const JPEG_QUALITY = 0.8;

/** Returns `file` as an upright JPEG without metadata, of at most MAX_PHOTO_EDGE_PIXELS. */
export async function resizePhoto(file: File): Promise<Blob> {
  if (file.size === 0) throw new PlatformError('FILE_EMPTY', `${file.name} has 0 bytes`);
  if (file.size > MAX_PHOTO_BYTES) {
    const message = `${file.name} has ${file.size} bytes, the limit is ${MAX_PHOTO_BYTES}`;
    throw new PlatformError('FILE_TOO_LARGE', message);
  }

  const bitmap = await createImageBitmap(file).catch((cause: unknown) => {
    throw new PlatformError('IMAGE_UNSUPPORTED', `Cannot decode ${file.name}`, { cause });
  });
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context) throw new PlatformError('IMAGE_UNSUPPORTED', 'Cannot create a 2D canvas context');

  // JPEG has no alpha channel, so transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}
