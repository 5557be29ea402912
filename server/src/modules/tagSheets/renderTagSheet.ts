import type { Readable } from 'node:stream';
import type { PaperSize } from '@putlog/domain';
import { streamPdf } from '../../pdf/streamPdf';
import { ARTWORK_SIZE, drawLabel } from './drawLabel';
import { getLabelOrigin, SHEET_LAYOUTS } from './sheetLayouts';

const POINTS_PER_MILLIMETRE = 72 / 25.4;

interface TagSheet {
  companyName: string;
  codes: string[];
  paperSize: PaperSize;
}

/** Returns a print-ready PDF with one label for each of `codes`. */
export function renderTagSheet({ companyName, codes, paperSize }: TagSheet): Readable {
  const layout = SHEET_LAYOUTS[paperSize];
  const info = { Title: 'Putlog tags', Author: companyName };
  return streamPdf({ size: paperSize, margin: 0, info }, function* (document) {
    for (const [codeIndex, code] of codes.entries()) {
      const labelIndex = codeIndex % (layout.columnCount * layout.rowCount);
      if (labelIndex === 0) document.addPage();
      const { x, y } = getLabelOrigin(layout, labelIndex);
      document
        .save()
        .scale(POINTS_PER_MILLIMETRE)
        .translate(
          x + (layout.labelWidth - ARTWORK_SIZE.width) / 2,
          y + (layout.labelHeight - ARTWORK_SIZE.height) / 2,
        );
      drawLabel(document, code, companyName);
      document.restore();
      yield;
    }
  });
}
