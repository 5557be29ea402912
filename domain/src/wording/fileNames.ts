import { getLocalDateTime, type Instant } from '../rules/time';
import type { DateRange, FileFormat, RegisterFormat, TagSheetQuery } from '../schemas/download';

/** At 4 bytes per code point, this leaves 75 of a file name's 255 bytes for dates and suffixes. */
const MAX_SUBJECT_LENGTH = 45;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

export interface FileMetadata {
  fileName: string;
  format: FileFormat;
}

/** Reduces user-entered `subject` to letters, digits and hyphens, valid on every file system. */
function createFileName(
  subject: string,
  suffixes: (string | undefined)[],
  extension: string,
): string {
  const slug = Array.from(subject.match(WORD_PATTERN)?.join('-') ?? '')
    .slice(0, MAX_SUBJECT_LENGTH)
    .join('');
  return `${[slug, ...suffixes].filter(Boolean).join('_')}.${extension}`;
}

function formatFileTime(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).replace('T', '_').replace(':', '-');
}

/** `sequenceNumber` counts through the whole archive, so no two names can collide. */
export function getPhotoFileName(
  scaffoldRef: string,
  inspectedAt: Instant,
  timeZone: string,
  sequenceNumber: number,
): string {
  const suffixes = [formatFileTime(inspectedAt, timeZone), String(sequenceNumber).padStart(3, '0')];
  return createFileName(scaffoldRef, suffixes, 'jpg');
}

export function getPhotoArchiveMetadata(
  projectName: string,
  { from, to }: DateRange,
): FileMetadata {
  return { fileName: createFileName(projectName, ['images', from, to], 'zip'), format: 'zip' };
}

/** `subject` is the project's name or the scaffold's reference. */
export function getRegisterMetadata(
  subject: string,
  { from, to }: DateRange,
  format: RegisterFormat,
): FileMetadata {
  return { fileName: createFileName(subject, ['register', from, to], format), format };
}

export function getReportMetadata(
  scaffoldRef: string,
  inspectedAt: Instant,
  timeZone: string,
): FileMetadata {
  const suffixes = ['report', formatFileTime(inspectedAt, timeZone)];
  return { fileName: createFileName(scaffoldRef, suffixes, 'pdf'), format: 'pdf' };
}

export function getTagSheetMetadata({ code, paperSize }: TagSheetQuery): FileMetadata {
  return { fileName: createFileName('Putlog', [code ?? 'tags', paperSize], 'pdf'), format: 'pdf' };
}
