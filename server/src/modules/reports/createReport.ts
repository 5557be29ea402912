import { getReportMetadata } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { matchTenantRow } from '../../database/queries';
import { inspections, photos } from '../../database/schema/inspections';
import type { ServerDependencies } from '../../dependencies';
import { requireFound } from '../../http/requireFound';
import { getCompany } from '../companies/getCompany';
import type { Download } from '../downloads/sendDownload';
import { getInspectionRecordPage } from './inspectionRecords';
import { renderReport } from './renderReport';

export async function createReport(
  { database, photoStorage }: ServerDependencies,
  companyId: string,
  inspectionId: string,
): Promise<Download> {
  const [row] = await getInspectionRecordPage(
    database,
    matchTenantRow(inspections, companyId, inspectionId),
  );
  const record = requireFound(row, 'inspection', inspectionId);
  const { timeZone } = await getCompany(database, companyId);
  const photoRows = await database
    .select({ photoIndex: photos.photoIndex, fileKey: photos.fileKey })
    .from(photos)
    .where(and(eq(photos.companyId, companyId), eq(photos.inspectionId, inspectionId)))
    .orderBy(photos.photoIndex);
  const reportPhotos = await Promise.all(
    photoRows.map(async ({ photoIndex, fileKey }) => ({
      photoIndex,
      jpeg: await photoStorage.readFile(fileKey),
    })),
  );
  return {
    ...getReportMetadata(record.scaffoldRef, record.inspectedAt, timeZone),
    content: renderReport(record, reportPhotos, timeZone),
  };
}
