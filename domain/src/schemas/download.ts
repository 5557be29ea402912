import * as z from 'zod';

const DATE_MESSAGE = 'Choose a date between 2000 and 2999';
const localDateSchema = z.iso.date(DATE_MESSAGE).startsWith('2', DATE_MESSAGE);

/** Inclusive calendar dates in the company's time zone. */
export const dateRangeSchema = z
  .object({ from: localDateSchema.optional(), to: localDateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose an end date on or after the start date',
  });
export type DateRange = z.infer<typeof dateRangeSchema>;
