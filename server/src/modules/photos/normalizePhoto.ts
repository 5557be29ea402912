import { MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_PIXELS } from '@putlog/domain';
import sharp from 'sharp';
import { ApiError } from '../../http/ApiError';

const THUMBNAIL_EDGE_PIXELS = 400;
const RESIZE_OPTIONS = { fit: 'inside', withoutEnlargement: true } as const;

// These settings are process-wide. Each upload is decoded once, so a cache only holds memory.
sharp.cache(false);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

interface NormalizedPhoto {
  image: Buffer;
  thumbnail: Buffer;
}

function createDecodingError(error: unknown): ApiError {
  return String(error).includes('exceeds pixel limit')
    ? new ApiError('PHOTO_TOO_LARGE', `file must be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels`)
    : new ApiError('PHOTO_INVALID', 'file must be a complete JPEG, PNG or WebP image');
}

/** Decodes `content` and returns it and its thumbnail as upright JPEGs without metadata. */
export async function normalizePhoto(content: Buffer): Promise<NormalizedPhoto> {
  try {
    // The default, `failOn: 'warning'`, refuses readable JPEGs from some phone cameras.
    const image = await sharp(content, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_PHOTO_PIXELS,
    })
      .resize(MAX_PHOTO_EDGE_PIXELS, MAX_PHOTO_EDGE_PIXELS, RESIZE_OPTIONS)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    const thumbnail = await sharp(image)
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, RESIZE_OPTIONS)
      .toBuffer();
    return { image, thumbnail };
  } catch (error) {
    throw createDecodingError(error);
  }
}
