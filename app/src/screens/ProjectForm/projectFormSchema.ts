import { createProjectRequestSchema, intervalDaysSchema, parseCoordinates } from '@putlog/domain';
import * as z from 'zod';
import type { SchemaForm } from '../../components/form/useSchemaForm';

const pinSchema = z
  .string()
  .trim()
  .refine(
    (text) => text === '' || parseCoordinates(text) !== null,
    'Enter coordinates like 53.7965, -1.5478',
  )
  .transform((text) => parseCoordinates(text) ?? { lat: null, lng: null });

export const projectFormSchema = createProjectRequestSchema
  .omit({ lat: true, lng: true, archived: true })
  .extend({ pin: pinSchema, intervalDays: intervalDaysSchema })
  .transform(({ pin, ...fields }) => ({ ...fields, ...pin }));

export type ProjectForm = SchemaForm<
  z.input<typeof projectFormSchema>,
  z.output<typeof projectFormSchema>
>;
