import { HTTP_STATUS_BY_ERROR_CODE, MINUTE_MS } from '@putlog/domain';
import type { FailureCode } from '../failure';
import type { QueuedPhoto, QueueItem, UploadProgress } from './queueItem';

const PERMANENT_REFUSAL_STATUSES = [400, 404, 409, 413, 415, 422];
const MAX_BLOCKING_SERVER_ERROR_COUNT = 5;
const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

const PERMANENT_FAILURE_CODES = new Set([
  'PHOTO_FILE_MISSING',
  ...Object.entries(HTTP_STATUS_BY_ERROR_CODE)
    .filter(([, status]) => PERMANENT_REFUSAL_STATUSES.includes(status))
    .map(([code]) => code),
]);

/** One request of the queue: the inspection of `item`, or its `photo`. */
export interface Upload {
  id: string;
  item: QueueItem;
  photo: QueuedPhoto | null;
}

function isAwaitingUpload({ state }: UploadProgress): boolean {
  return state === 'pending' || state === 'paused';
}

/**
 * Returns the oldest unsent inspection or, when none is left, the oldest unsent photo of a stored
 * inspection. `attemptedIds` are the uploads already tried in this run; a paused one among them holds
 * back all inspections.
 */
export function getNextUpload(
  items: QueueItem[],
  attemptedIds: ReadonlySet<string>,
): Upload | undefined {
  const isPaused = items.some(
    ({ state, request }) => state === 'paused' && attemptedIds.has(request.id),
  );
  const uploads: Upload[] = [
    ...(isPaused ? [] : items.map((item) => ({ id: item.request.id, item, photo: null }))),
    ...items
      .filter(({ state }) => state === 'acknowledged')
      .flatMap((item) => item.photos.map((photo) => ({ id: photo.id, item, photo }))),
  ];
  return uploads.find(
    ({ id, item, photo }) => isAwaitingUpload(photo ?? item) && !attemptedIds.has(id),
  );
}

/** Returns the progress after an attempt. `failureCode` is null for a valid acknowledgement. */
export function getNextProgress(
  { state, serverErrorCount }: UploadProgress,
  failureCode: FailureCode | null,
): UploadProgress {
  const progress = {
    state,
    failureCode,
    serverErrorCount: serverErrorCount + Number(failureCode === 'INTERNAL_ERROR'),
  };
  if (failureCode === null) return { ...progress, state: 'acknowledged' };
  if (failureCode === 'SUBSCRIPTION_REQUIRED') return { ...progress, state: 'paused' };
  return PERMANENT_FAILURE_CODES.has(failureCode) ? { ...progress, state: 'rejected' } : progress;
}

export function applyProgress(
  item: QueueItem,
  uploadId: string,
  progress: UploadProgress,
): QueueItem {
  if (uploadId === item.request.id) return { ...item, ...progress };
  const photos = item.photos.map((photo) =>
    photo.id === uploadId ? { ...photo, ...progress } : photo,
  );
  return { ...item, photos };
}

export function hasTransientFailure(progress: UploadProgress): boolean {
  return isAwaitingUpload(progress) && progress.failureCode !== 'SUBSCRIPTION_REQUIRED';
}

/** True when this upload alone keeps failing on the server, so that later ones may proceed. */
export function hasRepeatedServerErrors({
  failureCode,
  serverErrorCount,
}: UploadProgress): boolean {
  return failureCode === 'INTERNAL_ERROR' && serverErrorCount >= MAX_BLOCKING_SERVER_ERROR_COUNT;
}

/** Exponential backoff with jitter in the upper half of the delay. */
export function getRetryDelayMs(failedRunCount: number): number {
  const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failedRunCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + Math.random())) / 2;
}
