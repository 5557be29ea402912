import * as z from 'zod';
import { timestampSchema } from './fields';
import { inspectionSchema } from './inspection';
import { createPageSchema, pageQuerySchema } from './pagination';
import { TAG_RETIREMENT_REASONS } from './tag';

export const HISTORY_FILTERS = ['all', 'inspections', 'tags'] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const entrySchema = z.object({ id: z.string(), occurredAt: timestampSchema });
const eventSchema = entrySchema.extend({ actorName: z.string() });

const historyEntrySchema = z.discriminatedUnion('type', [
  inspectionSchema.extend({ type: z.literal('inspection'), occurredAt: timestampSchema }),
  entrySchema.extend({ type: z.literal('expired') }),
  eventSchema.extend({ type: z.literal('created'), tagCode: z.string().nullable() }),
  eventSchema.extend({ type: z.literal('dismantled'), tagCode: z.string().nullable() }),
  eventSchema.extend({ type: z.literal('tag_linked'), tagCode: z.string() }),
  eventSchema.extend({
    type: z.literal('tag_replaced'),
    tagCode: z.string(),
    previousTagCode: z.string(),
    reason: z.enum(TAG_RETIREMENT_REASONS),
  }),
]);
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyQuerySchema = pageQuerySchema.extend({
  filter: z.enum(HISTORY_FILTERS).default('all'),
});
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const historyPageSchema = createPageSchema(historyEntrySchema).extend({
  /** The number of entries under each filter, over all pages. */
  counts: z.object({ all: z.int(), inspections: z.int(), tags: z.int() }),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;
