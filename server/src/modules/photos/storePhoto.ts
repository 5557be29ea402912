import { toTimestamp } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { matchTenantRow } from '../../database/queries';
import { inspections, photos } from '../../database/schema/inspections';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { requireFound } from '../../http/requireFound';
import { normalizePhoto } from './normalizePhoto';

export interface PhotoUpload {
  id: string;
  takenAt: string;
  content: Buffer;
}

/** Stores a photo that the inspection declared. A repeated id changes nothing. */
export async function storePhoto(
  { database, photoStorage }: Pick<ServerDependencies, 'database' | 'photoStorage'>,
  { companyId }: Actor,
  inspectionId: string,
  { id, takenAt, content }: PhotoUpload,
): Promise<{ isCreated: boolean }> {
  const [inspection] = await database
    .select({ photoIds: inspections.photoIds, storedPhotoId: photos.id })
    .from(inspections)
    .leftJoin(
      photos,
      and(eq(photos.inspectionId, inspections.id), matchTenantRow(photos, companyId, id)),
    )
    .where(matchTenantRow(inspections, companyId, inspectionId));
  const { photoIds, storedPhotoId } = requireFound(inspection, 'inspection', inspectionId);
  if (storedPhotoId !== null) return { isCreated: false };
  const photoIndex = photoIds.indexOf(id);
  if (photoIndex === -1) {
    throw new ApiError(
      'PHOTO_NOT_DECLARED',
      `id must be one of the photoIds of inspection ${inspectionId}, received ${id}`,
    );
  }

  const { image, thumbnail } = await normalizePhoto(content);
  // Files first: a crash can leave a file without a row, but never a row without its files.
  const [fileKey, thumbnailKey] = await Promise.all([
    photoStorage.writeFile(image),
    photoStorage.writeFile(thumbnail),
  ]);
  const { rowCount } = await database
    .insert(photos)
    .values({
      id,
      companyId,
      inspectionId,
      photoIndex,
      fileKey,
      thumbnailKey,
      sizeBytes: image.length,
      takenAt: toTimestamp(takenAt),
    })
    .onConflictDoNothing();
  return { isCreated: rowCount === 1 };
}
