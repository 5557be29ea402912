import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** The last completion of each scheduled job, in system time. */
export const jobRuns = pgTable('job_runs', {
  name: text().primaryKey(),
  completedAt: instant().notNull(),
});
