import {
  type ClockState,
  type InspectionRequest,
  inspectionRequestSchema,
  toTimestamp,
  userSchema,
} from '@putlog/domain';
import * as z from 'zod';
import { storedFailureCodeSchema } from '../errors';
import type { FailureCode } from '../failure';

/** The outcome so far of uploading one inspection or one photo. */
const uploadProgressSchema = z.object({
  state: z.enum(['pending', 'paused', 'rejected', 'acknowledged']),
  failureCode: storedFailureCodeSchema,
  serverErrorCount: z.int(),
});
export type UploadProgress = z.infer<typeof uploadProgressSchema>;

export const INITIAL_UPLOAD_PROGRESS: UploadProgress = {
  state: 'pending',
  failureCode: null,
  serverErrorCount: 0,
};

const queuedPhotoSchema = uploadProgressSchema.extend({ id: z.string(), takenAt: z.string() });
export type QueuedPhoto = z.infer<typeof queuedPhotoSchema>;

/** The progress fields describe the inspection itself; each photo has its own. */
export const queueItemSchema = uploadProgressSchema.extend({
  /** The order of saving, which a wrong device clock cannot disturb. */
  sequenceNumber: z.int(),
  author: userSchema.pick({ id: true, name: true, jobTitle: true }),
  scaffoldRef: z.string(),
  scaffoldCreatedAt: z.string(),
  projectName: z.string(),
  intervalDays: z.int(),
  /** The `ClockState.offsetMs` that gave `request.inspectedAt`. */
  clockOffsetMs: z.number(),
  request: inspectionRequestSchema,
  photos: z.array(queuedPhotoSchema),
});
export type QueueItem = z.infer<typeof queueItemSchema>;

/**
 * Returns the request of an attempt made at `now`. `sentAt` undoes every correction of the offset
 * since the save, so that it has the same error as `inspectedAt`.
 */
export function createAttemptRequest(
  { request, clockOffsetMs }: QueueItem,
  { now, offsetMs }: Pick<ClockState, 'now' | 'offsetMs'>,
): InspectionRequest {
  return { ...request, sentAt: toTimestamp(now - offsetMs + clockOffsetMs) };
}

/** Returns why the inspection or one of its photos was rejected, or null when none was. */
export function getRejectionCode(item: QueueItem): FailureCode | null {
  return [item, ...item.photos].find(({ state }) => state === 'rejected')?.failureCode ?? null;
}

export function isUploadComplete(item: QueueItem): boolean {
  return [item, ...item.photos].every(({ state }) => state === 'acknowledged');
}

/** True when the server has the inspection, and every photo that it lacks was rejected. */
export function isDismissible(item: QueueItem): boolean {
  return (
    item.state === 'acknowledged' &&
    item.photos.every(({ state }) => state === 'acknowledged' || state === 'rejected')
  );
}

export function isUnsentUnsafeResult({ state, request }: QueueItem): boolean {
  return request.result === 'unsafe' && state !== 'acknowledged';
}

export function clearRejections(item: QueueItem): QueueItem {
  const clearRejection = <Part extends UploadProgress>(part: Part): Part =>
    part.state === 'rejected' ? { ...part, ...INITIAL_UPLOAD_PROGRESS } : part;
  return { ...clearRejection(item), photos: item.photos.map(clearRejection) };
}
