import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS, toTimestamp } from '@putlog/domain';
import * as z from 'zod';
import { ApiError } from '../../http/ApiError';

/** A URL is constant within a window, so that clients cache it, and expires after the next one. */
const SIGNING_WINDOW_MS = 12 * HOUR_MS;

export const photoSignatureSchema = z.object({
  /** Epoch milliseconds, in system time. */
  expires: z.coerce.number().int(),
  signature: z.hash('sha256', { enc: 'base64url' }),
});

function computeSignature(secret: string, key: string, expires: number): string {
  return createHmac('sha256', secret).update(`photo:${key}:${expires}`).digest('base64url');
}

export function signPhotoUrl(secret: string, key: string): string {
  const expires = (Math.floor(Date.now() / SIGNING_WINDOW_MS) + 2) * SIGNING_WINDOW_MS;
  return `/api/photos/${key}.jpg?expires=${expires}&signature=${computeSignature(secret, key, expires)}`;
}

export function verifyPhotoSignature(
  secret: string,
  key: string,
  { expires, signature }: z.infer<typeof photoSignatureSchema>,
): void {
  const expectedSignature = computeSignature(secret, key, expires);
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(expectedSignature))) {
    throw new ApiError('SIGNATURE_INVALID', 'signature does not match key and expires');
  }
  if (Date.now() >= expires) {
    throw new ApiError('LINK_EXPIRED', `photo URL expired at ${toTimestamp(expires)}`);
  }
}
