import * as z from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_LONG_TEXT_LENGTH, MAX_REFERENCE_LENGTH } from '../limits';
import {
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  tagCodeSchema,
  timestampSchema,
} from './fields';
import { CHECKLIST_ITEMS, inspectionResultSchema } from './findings';
import { pageQuerySchema } from './pagination';

export const SCAFFOLD_STATUSES = ['incomplete', 'safe', 'unsafe', 'expired', 'dismantled'] as const;
export type ScaffoldStatus = (typeof SCAFFOLD_STATUSES)[number];

const inspectionSummarySchema = z.object({
  id: z.string(),
  result: inspectionResultSchema,
  inspectedAt: timestampSchema,
  inspectorName: z.string(),
  untickedItems: z.array(z.enum(CHECKLIST_ITEMS)),
  comments: z.string(),
});
export type InspectionSummary = z.infer<typeof inspectionSummarySchema>;

export const scaffoldSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  ref: z.string(),
  location: z.string(),
  description: z.string().nullable(),
  notes: z.string().nullable(),
  status: z.enum(SCAFFOLD_STATUSES),
  nextDueAt: timestampSchema.nullable(),
  lastInspection: inspectionSummarySchema.nullable(),
  currentTagId: z.string().nullable(),
  currentTagCode: z.string().nullable(),
  tagLinkedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  dismantledAt: timestampSchema.nullable(),
  /** Increases with every change, so that a client can order overlapping responses. */
  version: z.int(),
});
export type Scaffold = z.infer<typeof scaffoldSchema>;

export const scaffoldDetailsSchema = z.object({
  ref: createRequiredTextSchema('Enter a reference, such as S-01', MAX_REFERENCE_LENGTH),
  location: createTextSchema(MAX_ADDRESS_LENGTH).optional(),
  description: createNullableTextSchema(MAX_LONG_TEXT_LENGTH),
  notes: createNullableTextSchema(MAX_LONG_TEXT_LENGTH),
});

export const createScaffoldRequestSchema = scaffoldDetailsSchema.extend({
  projectId: z.guid('Choose a project').toLowerCase(),
  /** Blank text means no tag. */
  tagCode: z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(tagCodeSchema.nullable())
    .nullish(),
});
export type CreateScaffoldRequest = z.infer<typeof createScaffoldRequestSchema>;

export const updateScaffoldRequestSchema = scaffoldDetailsSchema.partial();
export type UpdateScaffoldRequest = z.infer<typeof updateScaffoldRequestSchema>;

export const scaffoldListQuerySchema = pageQuerySchema.extend({
  project_id: idSchema.optional(),
  /** Omitted, the list holds scaffolds in service and dismantled ones. */
  dismantled: z.stringbool().optional(),
});
export type ScaffoldListQuery = z.infer<typeof scaffoldListQuerySchema>;
