import type { Inspection } from '@putlog/domain';
import { and, eq, sql } from 'drizzle-orm';
import { formatTimestamp, selectJsonObject } from '../../database/json';
import { defineQuery } from '../../database/queries';
import { inspections, photos } from '../../database/schema/inspections';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { signPhotoUrl } from '../photos/photoUrls';

type PhotoTuple = [id: string, takenAt: string, fileKey: string, thumbnailKey: string];

const INSPECTION_COLUMNS = {
  id: inspections.id,
  scaffoldId: inspections.scaffoldId,
  result: inspections.result,
  checklist: inspections.checklist,
  comments: inspections.comments,
  actionTaken: inspections.actionTaken,
  furtherAction: inspections.furtherAction,
  inspectorId: inspections.inspectorId,
  inspectorName: inspections.inspectorName,
  inspectorJobTitle: inspections.inspectorJobTitle,
  lat: inspections.lat,
  lng: inspections.lng,
  inspectedAt: inspections.inspectedAt,
  isTimeAdjusted: inspections.isTimeAdjusted,
  nextDueAt: inspections.nextDueAt,
  declaredPhotoCount: sql<number>`cardinality(photo_ids)`,
  photos: sql<PhotoTuple[]>`to_json(array(
    select json_build_array(photos.id, ${formatTimestamp(photos.takenAt)}, file_key, thumbnail_key)
    from photos
    where cardinality(inspections.photo_ids) > 0
      and (photos.company_id, inspection_id) = (inspections.company_id, inspections.id)
    order by photo_index))`,
};

const getInspectionsQuery = defineQuery((executor) =>
  executor
    .select({ inspection: selectJsonObject(INSPECTION_COLUMNS) })
    .from(inspections)
    .where(
      and(
        eq(inspections.companyId, sql.placeholder('companyId')),
        sql`${inspections.id} = any(${sql.placeholder('inspectionIds')})`,
      ),
    )
    .prepare('select_inspections'),
);

/** Returns those of `inspectionIds` that exist in the actor's company, in no defined order. */
export async function getInspections(
  { database, settings }: Pick<ServerDependencies, 'database' | 'settings'>,
  { companyId }: Actor,
  inspectionIds: string[],
): Promise<Inspection[]> {
  const rows = await getInspectionsQuery(database).execute({ companyId, inspectionIds });
  // Assigns in place: extending a spread copy is several times slower for a page of history.
  return rows.map(({ inspection }) =>
    Object.assign(inspection, {
      photos: inspection.photos.map(([id, takenAt, fileKey, thumbnailKey]) => ({
        id,
        takenAt,
        url: signPhotoUrl(settings.jwtSecret, fileKey),
        thumbnailUrl: signPhotoUrl(settings.jwtSecret, thumbnailKey),
      })),
    }),
  );
}
