import { getPhotoArchiveMetadata, getPhotoFileName, MAX_PHOTOS_PER_DOWNLOAD } from '@putlog/domain';
import { inspections, photos } from '../../database/schema/inspections';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { DownloadScope } from '../downloads/getDownloadScope';
import { photoJoinCondition } from '../downloads/photoJoinCondition';
import type { Download } from '../downloads/sendDownload';
import { streamZip } from './streamZip';

export async function createPhotoArchive(
  { database, photoStorage }: ServerDependencies,
  { inspectionFilter, projectName, range, timeZone }: DownloadScope,
): Promise<Download> {
  const rows = await database
    .select({
      scaffoldRef: inspections.scaffoldRef,
      inspectedAt: inspections.inspectedAt,
      fileKey: photos.fileKey,
      sizeBytes: photos.sizeBytes,
    })
    .from(inspections)
    .innerJoin(photos, photoJoinCondition)
    .where(inspectionFilter)
    .orderBy(inspections.inspectedAt, inspections.id, photos.photoIndex)
    .limit(MAX_PHOTOS_PER_DOWNLOAD + 1);
  if (rows.length > MAX_PHOTOS_PER_DOWNLOAD) {
    throw new ApiError(
      'TOO_MANY_PHOTOS',
      `from and to must select at most ${MAX_PHOTOS_PER_DOWNLOAD} photos`,
    );
  }
  const entries = rows.map(({ scaffoldRef, inspectedAt, fileKey, sizeBytes }, index) => ({
    fileName: getPhotoFileName(scaffoldRef, inspectedAt, timeZone, index + 1),
    byteCount: sizeBytes,
    modifiedAt: new Date(inspectedAt),
    openReadStream: () => photoStorage.openReadStream(fileKey),
  }));
  return { ...getPhotoArchiveMetadata(projectName, range), ...(await streamZip(entries)) };
}
