import { eq, sql } from 'drizzle-orm';
import { type Database, runInTransaction } from '../database/connection';
import { jobRuns } from '../database/schema/jobRuns';
import type { ServerDependencies } from '../dependencies';
import { sendDueNotifications } from '../modules/notifications/sendDueNotifications';

export const HOURLY_TASK = 'hourly';

/** Concurrent calls, from any process, run one after another. */
export async function runHourlyJob({
  database,
  clock,
  settings,
}: Pick<ServerDependencies, 'database' | 'clock'> & {
  settings: { publicUrl: string };
}): Promise<void> {
  await runInTransaction(database, async (transaction) => {
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${HOURLY_TASK}))`);
    await sendDueNotifications(transaction, { sentAt: clock.now(), publicUrl: settings.publicUrl });
    const completedAt = new Date().toISOString();
    await transaction
      .insert(jobRuns)
      .values({ name: HOURLY_TASK, completedAt })
      .onConflictDoUpdate({ target: jobRuns.name, set: { completedAt } });
  });
}

/** Returns the system time at which the hourly job last completed, or null before its first run. */
export async function getLastHourlyJobRun(database: Database): Promise<string | null> {
  const [jobRun] = await database.select().from(jobRuns).where(eq(jobRuns.name, HOURLY_TASK));
  return jobRun?.completedAt ?? null;
}
