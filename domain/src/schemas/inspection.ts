import * as z from 'zod';
import { MAX_LONG_TEXT_LENGTH, MAX_PHOTOS_PER_INSPECTION } from '../limits';
import {
  createNullableTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  requestTimestampSchema,
  timestampSchema,
} from './fields';
import { checklistSchema, inspectionResultSchema } from './findings';
import { scaffoldSchema } from './scaffold';
import { profileSchema } from './user';

/** The fields that the inspector fills in. */
export const inspectionFormSchema = z.object({
  result: inspectionResultSchema,
  checklist: checklistSchema,
  comments: createTextSchema(MAX_LONG_TEXT_LENGTH).default(''),
  actionTaken: createNullableTextSchema(MAX_LONG_TEXT_LENGTH),
  furtherAction: createNullableTextSchema(MAX_LONG_TEXT_LENGTH),
  /** Stored on the inspection and the profile when the author has no job title. */
  inspectorJobTitle: profileSchema.shape.jobTitle,
});

export const inspectionRequestSchema = inspectionFormSchema.extend({
  id: idSchema,
  scaffoldId: idSchema,
  inspectedAt: requestTimestampSchema,
  lastServerTime: requestTimestampSchema.nullish(),
  isClockUnreliable: z.boolean().default(false),
  /** The time of this attempt, by the clock that gave `inspectedAt`. A repeat may change it. */
  sentAt: requestTimestampSchema.nullish(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  photoIds: z
    .array(idSchema)
    .max(MAX_PHOTOS_PER_INSPECTION, `Add ${MAX_PHOTOS_PER_INSPECTION} photos at most`)
    .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'Add each photo only once')
    .default([]),
});
export type InspectionRequest = z.infer<typeof inspectionRequestSchema>;

export const inspectionAcknowledgementSchema = z.object({
  id: z.string(),
  scaffold: scaffoldSchema,
});
export type InspectionAcknowledgement = z.infer<typeof inspectionAcknowledgementSchema>;

/** The multipart fields that precede `file`. */
export const photoUploadFieldsSchema = z.object({ id: idSchema, takenAt: requestTimestampSchema });
export const photoAcknowledgementSchema = z.object({ id: z.string() });

/** Both URLs are signed, expire, and are relative to the server's origin. */
const photoSchema = z.object({
  id: z.string(),
  takenAt: timestampSchema,
  url: z.string(),
  thumbnailUrl: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const inspectionSchema = z.object({
  id: z.string(),
  scaffoldId: z.string(),
  result: inspectionResultSchema,
  checklist: checklistSchema,
  comments: z.string(),
  actionTaken: z.string().nullable(),
  furtherAction: z.string().nullable(),
  inspectorId: z.string(),
  inspectorName: z.string(),
  inspectorJobTitle: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  inspectedAt: timestampSchema,
  isTimeAdjusted: z.boolean(),
  nextDueAt: timestampSchema,
  declaredPhotoCount: z.int(),
  /** The declared photos that have arrived. */
  photos: z.array(photoSchema),
});
export type Inspection = z.infer<typeof inspectionSchema>;
