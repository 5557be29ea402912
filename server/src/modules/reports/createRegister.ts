import { getRegisterMetadata, MAX_PDF_REGISTER_ROWS, type RegisterFormat } from '@putlog/domain';
import { inspections } from '../../database/schema/inspections';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { DownloadScope } from '../downloads/getDownloadScope';
import type { Download } from '../downloads/sendDownload';
import { iterateInspectionRecords } from './inspectionRecords';
import { renderRegisterCsv } from './renderRegisterCsv';
import { renderRegisterPdf } from './renderRegisterPdf';

export async function createRegister(
  { database, clock }: ServerDependencies,
  scope: DownloadScope,
  format: RegisterFormat,
): Promise<Download> {
  const metadata = getRegisterMetadata(scope.scaffoldRef ?? scope.projectName, scope.range, format);
  const records = iterateInspectionRecords(database, scope.inspectionFilter);
  if (format === 'csv') return { ...metadata, content: renderRegisterCsv(records, scope.timeZone) };

  const inspectionCount = await database.$count(inspections, scope.inspectionFilter);
  if (inspectionCount > MAX_PDF_REGISTER_ROWS) {
    throw new ApiError(
      'TOO_MANY_INSPECTIONS',
      `from and to must select at most ${MAX_PDF_REGISTER_ROWS} inspections for a PDF, selected ${inspectionCount}`,
    );
  }
  return { ...metadata, content: renderRegisterPdf(scope, records, clock.now()) };
}
