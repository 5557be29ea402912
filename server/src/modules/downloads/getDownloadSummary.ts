import type { DownloadSummary } from '@putlog/domain';
import { count, countDistinct, sql } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { inspections, photos } from '../../database/schema/inspections';
import type { DownloadScope } from './getDownloadScope';
import { photoJoinCondition } from './photoJoinCondition';

export async function getDownloadSummary(
  database: Database,
  { inspectionFilter }: DownloadScope,
): Promise<DownloadSummary> {
  return getOnlyRow(
    await database
      .select({
        inspectionCount: countDistinct(inspections.id),
        photoCount: count(photos.id),
        photoByteCount: sql`coalesce(sum(${photos.sizeBytes}), 0)`.mapWith(Number),
      })
      .from(inspections)
      .leftJoin(photos, photoJoinCondition)
      .where(inspectionFilter),
  );
}
