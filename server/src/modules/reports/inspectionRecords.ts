import { and, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { inspections, photos } from '../../database/schema/inspections';
import { photoJoinCondition } from '../downloads/photoJoinCondition';

/** Larger pages survive minor garbage collections while they are drawn, which raises peak memory. */
const PAGE_SIZE = 50;

/** An inspection with the facts stored on receipt, and the number of its photos that have arrived. */
export type InspectionRecord = typeof inspections.$inferSelect & { receivedPhotoCount: number };

/** Returns the oldest inspections that match `filter`, at most `PAGE_SIZE`. */
export function getInspectionRecordPage(
  database: Database,
  filter: SQL | undefined,
): Promise<InspectionRecord[]> {
  return database
    .select({
      ...getTableColumns(inspections),
      receivedPhotoCount: database.$count(photos, photoJoinCondition),
    })
    .from(inspections)
    .where(filter)
    .orderBy(inspections.inspectedAt, inspections.id)
    .limit(PAGE_SIZE);
}

/** Yields every match, oldest first. Keyset pages hold no connection while a reader is slow. */
export async function* iterateInspectionRecords(
  database: Database,
  filter: SQL | undefined,
): AsyncGenerator<InspectionRecord> {
  let cursorFilter: SQL | undefined;
  do {
    const records = await getInspectionRecordPage(database, and(filter, cursorFilter));
    yield* records;
    const lastRecord = records[PAGE_SIZE - 1];
    cursorFilter =
      lastRecord &&
      sql`(${inspections.inspectedAt}, ${inspections.id}) > (${lastRecord.inspectedAt}, ${lastRecord.id})`;
  } while (cursorFilter);
}
