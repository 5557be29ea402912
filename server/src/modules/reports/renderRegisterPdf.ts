import type { Readable } from 'node:stream';
import {
  formatCount,
  formatNumber,
  INSPECTION_RESULTS,
  isUseProhibited,
  joinPhrases,
  STATUS_LABELS,
} from '@putlog/domain';
import { COLORS } from '../../colors';
import { drawPageFooter, drawPageHeader, PAGE_MARGINS } from '../../pdf/page';
import { streamPdf } from '../../pdf/streamPdf';
import { drawRow, layOutRow, type TableLayout } from '../../pdf/table';
import type { DownloadScope } from '../downloads/getDownloadScope';
import { createFieldText, createSecondaryText, drawTitle } from './documentParts';
import type { InspectionRecord } from './inspectionRecords';
import { REGISTER_PDF_COLUMNS } from './registerPdfColumns';
import { CURRENT_STATUS_NOTICE, formatDocumentTime, formatPeriod } from './wording';

const DOCUMENT_TITLE = 'Scaffold inspection register';
const SUMMARY_TABLE: TableLayout = {
  columnWidths: [242, 202, 166, 160],
  fontSize: 9,
  lineHeight: 13,
};
const TOTALS_TABLE: TableLayout = { ...SUMMARY_TABLE, columnWidths: [770] };
const INSPECTION_TABLE: TableLayout = {
  columnWidths: REGISTER_PDF_COLUMNS.map(({ width }) => width),
  fontSize: 8,
  lineHeight: 11,
};

function drawSummary(document: PDFKit.PDFDocument, scope: DownloadScope, createdAt: Date): void {
  const { client, clientAddress, timeZone } = scope;
  const cells = Object.entries({
    'Carried out for': [client, clientAddress].filter(Boolean).join('\n'),
    'Site address': scope.siteAddress,
    Period: `${formatPeriod(scope.range)}\nTimes are in ${timeZone}`,
    Produced: formatDocumentTime(createdAt, timeZone),
  }).map(([label, value]) => [{ text: label, isBold: true }, createFieldText(value)]);
  drawRow(document, layOutRow(document, SUMMARY_TABLE, cells), COLORS.panel);
  document.y += 12;
}

function drawColumnHeadings(document: PDFKit.PDFDocument): void {
  const cells = REGISTER_PDF_COLUMNS.map(({ heading }) => [
    { text: heading, isBold: true, color: COLORS.white },
  ]);
  drawRow(document, layOutRow(document, INSPECTION_TABLE, cells), COLORS.navy);
}

/** Returns a PDF with one row per inspection. It holds only the current page in memory. */
export function renderRegisterPdf(
  scope: DownloadScope,
  records: AsyncIterable<InspectionRecord>,
  createdAt: Date,
): Readable {
  const { companyName, timeZone } = scope;
  const subject = joinPhrases([scope.scaffoldRef, scope.projectName]);
  const footerCaption = `${formatPeriod(scope.range)} · ${subject}`;
  const info = { Title: `${DOCUMENT_TITLE}: ${subject}`, Author: companyName };
  const options = { size: 'A4', layout: 'landscape', margins: PAGE_MARGINS, info } as const;
  return streamPdf(options, async function* (document) {
    let pageNumber = 0;
    document.on('pageAdded', () => {
      pageNumber += 1;
      drawPageHeader(document, DOCUMENT_TITLE, companyName);
      drawPageFooter(document, footerCaption, `Page ${pageNumber}`);
    });
    document.addPage();
    drawTitle(document, subject);
    drawSummary(document, scope, createdAt);
    drawColumnHeadings(document);
    document.on('pageAdded', () => drawColumnHeadings(document));

    const countByResult = { safe: 0, unsafe: 0, incomplete: 0 };
    let inspectionCount = 0;
    for await (const record of records) {
      const cells = REGISTER_PDF_COLUMNS.map(({ createCell }) => createCell(record, timeZone));
      const backgroundColor = isUseProhibited(record.result) ? COLORS.dangerTint : undefined;
      drawRow(document, layOutRow(document, INSPECTION_TABLE, cells), backgroundColor);
      countByResult[record.result] += 1;
      inspectionCount += 1;
      yield;
    }

    const resultCounts = INSPECTION_RESULTS.map(
      (result) => `${formatNumber(countByResult[result])} ${STATUS_LABELS[result]}`,
    );
    const text = `End of register. ${formatCount(inspectionCount, 'inspection')}: ${resultCounts.join(', ')}.`;
    const totals = [{ text, isBold: true }, createSecondaryText(CURRENT_STATUS_NOTICE)];
    drawRow(document, layOutRow(document, TOTALS_TABLE, [totals]), COLORS.panel);
  });
}
