import * as z from 'zod';
import { MAX_TAG_BATCH_SIZE } from '../limits';
import { createIntegerSchema, idSchema, tagCodeSchema, timestampSchema } from './fields';
import { scaffoldSchema } from './scaffold';

export const TAG_STATES = ['unassigned', 'linked', 'retired'] as const;
export type TagState = (typeof TAG_STATES)[number];

export const TAG_RETIREMENT_REASONS = ['lost', 'damaged', 'replaced'] as const;
export type TagRetirementReason = (typeof TAG_RETIREMENT_REASONS)[number];
export const TAG_LINK_REASONS = ['new', ...TAG_RETIREMENT_REASONS] as const;

export const tagSchema = z.object({
  code: z.string(),
  state: z.enum(TAG_STATES),
  /** For a retired tag, the scaffold that it was retired from. */
  scaffoldId: z.string().nullable(),
  retirement: z
    .object({ retiredAt: timestampSchema, reason: z.enum(TAG_RETIREMENT_REASONS) })
    .nullable(),
});
export type Tag = z.infer<typeof tagSchema>;

export const tagLookupSchema = tagSchema.extend({ scaffold: scaffoldSchema.nullable() });
export type TagLookup = z.infer<typeof tagLookupSchema>;

export const createTagBatchRequestSchema = z.object({
  quantity: createIntegerSchema('tags', 1, MAX_TAG_BATCH_SIZE),
});

export const tagBatchSchema = z.object({ id: z.string(), tags: z.array(tagSchema) });
export type TagBatch = z.infer<typeof tagBatchSchema>;

const REASON_MESSAGE = 'Choose why the tag is being replaced';

export const replaceTagRequestSchema = z
  .object({
    scaffoldId: idSchema,
    currentTagId: idSchema.nullable(),
    newTagCode: tagCodeSchema,
    reason: z.enum(TAG_LINK_REASONS, REASON_MESSAGE),
  })
  .refine(({ currentTagId, reason }) => currentTagId === null || reason !== 'new', {
    path: ['reason'],
    error: REASON_MESSAGE,
  });
export type ReplaceTagRequest = z.infer<typeof replaceTagRequestSchema>;
