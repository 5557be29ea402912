import * as z from 'zod';
import { idSchema, tagCodeSchema } from './fields';

export const MIME_TYPE_BY_FILE_FORMAT = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  zip: 'application/zip',
} as const;
export type FileFormat = keyof typeof MIME_TYPE_BY_FILE_FORMAT;

export const REGISTER_FORMATS = ['pdf', 'csv'] as const;
export type RegisterFormat = (typeof REGISTER_FORMATS)[number];

export const PAPER_SIZES = ['A4', 'Letter'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

const DATE_MESSAGE = 'Choose a date with a year from 2000 to 2999';
const localDateSchema = z.iso.date(DATE_MESSAGE).startsWith('2', DATE_MESSAGE);

/** Inclusive calendar dates in the company's time zone. */
export const dateRangeSchema = z
  .object({ from: localDateSchema.optional(), to: localDateSchema.optional() })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Choose an end date on or after the start date',
  });
export type DateRange = z.infer<typeof dateRangeSchema>;

/** What a register or a photo archive would hold for a date range. */
export const downloadSummarySchema = z.object({
  inspectionCount: z.int(),
  photoCount: z.int(),
  photoByteCount: z.int(),
});
export type DownloadSummary = z.infer<typeof downloadSummarySchema>;

/** Selects the one tag with `code`, or else the unassigned tags, optionally of one batch. */
export const tagSheetQuerySchema = z.object({
  paperSize: z.enum(PAPER_SIZES, 'Choose A4 or Letter').default('A4'),
  batchId: idSchema.optional(),
  code: tagCodeSchema.optional(),
});
export type TagSheetQuery = z.infer<typeof tagSheetQuerySchema>;
