import type { Readable } from 'node:stream';
import { formatCoordinates, joinPhrases } from '@putlog/domain';
import { drawPageFooter, drawPageHeader, PAGE_MARGINS } from '../../pdf/page';
import { streamPdf } from '../../pdf/streamPdf';
import { type Cell, drawRow, layOutRow, type TableLayout } from '../../pdf/table';
import {
  createFieldText,
  createSecondaryText,
  drawSectionHeading,
  drawTitle,
} from './documentParts';
import { drawChecklist } from './drawChecklist';
import { drawPhotos, type ReportPhoto } from './drawPhotos';
import { drawResultPanel } from './drawResultPanel';
import type { InspectionRecord } from './inspectionRecords';
import { formatDocumentTime, formatTimeZone, TIME_ADJUSTED_LABEL } from './wording';

const DOCUMENT_TITLE = 'Scaffold inspection report';
const FIELD_TABLE: TableLayout = { columnWidths: [140, 383], fontSize: 9.5, lineHeight: 13.5 };

type Fields = Record<string, string | null | Cell>;

function drawFields(document: PDFKit.PDFDocument, heading: string, fields: Fields): void {
  Object.entries(fields).forEach(([label, value], index) => {
    const valueCell = Array.isArray(value) ? value : [createFieldText(value)];
    const row = layOutRow(document, FIELD_TABLE, [[createSecondaryText(label)], valueCell]);
    if (index === 0) drawSectionHeading(document, heading, row.minimumHeight);
    drawRow(document, row);
  });
}

function createTimeCell(record: InspectionRecord, timeZone: string): Cell {
  const text = `${formatDocumentTime(record.inspectedAt, timeZone)} · ${formatTimeZone(record.inspectedAt, timeZone)}`;
  if (!record.isTimeAdjusted) return [{ text }];
  const reportedTime = formatDocumentTime(record.reportedInspectedAt, timeZone);
  const bound = record.result === 'safe' ? 'earliest' : 'latest';
  return [
    { text },
    {
      text: `${TIME_ADJUSTED_LABEL}: the device’s clock was wrong (it read ${reportedTime}), so this is the ${bound} that the inspection can have been made.`,
      isBold: true,
    },
  ];
}

/** Returns one inspection's PDF. The same arguments always yield the same bytes. */
export function renderReport(
  record: InspectionRecord,
  photos: ReportPhoto[],
  timeZone: string,
): Readable {
  const subject = joinPhrases([record.scaffoldRef, record.projectName]);
  const info = {
    Title: `${DOCUMENT_TITLE}: ${subject}`,
    Author: record.companyName,
    CreationDate: new Date(record.receivedAt),
  };
  const options = { size: 'A4', margins: PAGE_MARGINS, bufferPages: true, info };
  return streamPdf(options, function* (document) {
    document.addPage();
    drawTitle(document, subject);
    drawResultPanel(document, record.result);
    drawFields(document, 'Inspection', {
      'Date and time': createTimeCell(record, timeZone),
      'Next inspection due': formatDocumentTime(record.nextDueAt, timeZone),
      Inspector: record.inspectorName,
      'Job title': record.inspectorJobTitle,
      'Carried out for': record.client,
      'Client address': record.clientAddress,
    });
    drawFields(document, 'Scaffold', {
      'Site address': record.siteAddress,
      'Location on site': record.scaffoldLocation,
      Coordinates: formatCoordinates(record),
      Description: record.scaffoldDescription,
    });
    yield;
    drawChecklist(document, record.checklist);
    drawFields(document, 'Findings', {
      'Defects and comments': record.comments,
      'Action taken': record.actionTaken,
      'Further action': record.furtherAction,
    });
    yield;
    drawPhotos(document, photos, record.photoIds.length);
    const pageCount = document.bufferedPageRange().count;
    const footerCaption = `${formatDocumentTime(record.inspectedAt, timeZone)} · ${subject}`;
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
      document.switchToPage(pageIndex);
      drawPageHeader(document, DOCUMENT_TITLE, record.companyName);
      drawPageFooter(document, footerCaption, `Page ${pageIndex + 1} of ${pageCount}`);
    }
  });
}
