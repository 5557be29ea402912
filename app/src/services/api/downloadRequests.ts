import {
  type DateRange,
  type FileMetadata,
  getPhotoArchiveMetadata,
  getRegisterMetadata,
  getReportMetadata,
  getTagSheetMetadata,
  type Inspection,
  type RegisterFormat,
  type TagSheetQuery,
} from '@putlog/domain';

export interface FileRequest extends FileMetadata {
  /** Relative to /api. */
  url: string;
  params?: DateRange | TagSheetQuery;
}

/** A project or a scaffold: its URL relative to /api, and its name or reference. */
export interface DownloadSubject {
  url: string;
  name: string;
}

export const downloadRequests = {
  getPhotoArchive({ url, name }: DownloadSubject, range: DateRange): FileRequest {
    return { url: `${url}/photos.zip`, params: range, ...getPhotoArchiveMetadata(name, range) };
  },
  getRegister(
    { url, name }: DownloadSubject,
    range: DateRange,
    format: RegisterFormat,
  ): FileRequest {
    return {
      url: `${url}/register.${format}`,
      params: range,
      ...getRegisterMetadata(name, range, format),
    };
  },
  getReport(
    { id, inspectedAt }: Pick<Inspection, 'id' | 'inspectedAt'>,
    scaffoldRef: string,
    timeZone: string,
  ): FileRequest {
    return {
      url: `/inspections/${id}/report.pdf`,
      ...getReportMetadata(scaffoldRef, inspectedAt, timeZone),
    };
  },
  getTagSheet(query: TagSheetQuery): FileRequest {
    return { url: '/tags/sheet.pdf', params: query, ...getTagSheetMetadata(query) };
  },
};
