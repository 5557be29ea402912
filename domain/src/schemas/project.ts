import * as z from 'zod';
import {
  MAX_ADDRESS_LENGTH,
  MAX_INTERVAL_DAYS,
  MAX_NAME_LENGTH,
  MIN_INTERVAL_DAYS,
} from '../limits';
import {
  createIntegerSchema,
  createNullableTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from './fields';

export const projectSchema = z.object({
  id: z.string(),
  name: z.string(),
  client: z.string().nullable(),
  clientAddress: z.string().nullable(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  intervalDays: z.int(),
  archived: z.boolean(),
  /** The chosen users who are still active inspectors. With none, every inspector is notified. */
  inspectorIds: z.array(z.string()),
});
export type Project = z.infer<typeof projectSchema>;

export const intervalDaysSchema = createIntegerSchema('days', MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS);

export const createProjectRequestSchema = z.object({
  name: createRequiredTextSchema('Enter a project name'),
  client: createNullableTextSchema(MAX_NAME_LENGTH),
  clientAddress: createNullableTextSchema(MAX_ADDRESS_LENGTH),
  address: createTextSchema(MAX_ADDRESS_LENGTH).optional(),
  lat: latitudeSchema.nullish(),
  lng: longitudeSchema.nullish(),
  intervalDays: intervalDaysSchema.optional(),
  inspectorIds: z.array(idSchema).optional(),
  archived: z.boolean().optional(),
});
export type CreateProjectRequest = z.infer<typeof createProjectRequestSchema>;

export const updateProjectRequestSchema = createProjectRequestSchema.partial();
export type UpdateProjectRequest = z.infer<typeof updateProjectRequestSchema>;
