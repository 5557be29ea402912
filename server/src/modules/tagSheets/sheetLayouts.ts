import type { PaperSize } from '@putlog/domain';

/** A grid of labels, centred on the page. Lengths are in millimetres. */
export interface SheetLayout {
  pageWidth: number;
  pageHeight: number;
  columnCount: number;
  rowCount: number;
  labelWidth: number;
  labelHeight: number;
  columnGap: number;
}

/** Each layout is a stock size of weatherproof self-adhesive labels. */
export const SHEET_LAYOUTS: Record<PaperSize, SheetLayout> = {
  A4: {
    pageWidth: 210,
    pageHeight: 297,
    columnCount: 2,
    rowCount: 4,
    labelWidth: 99.1,
    labelHeight: 67.7,
    columnGap: 2.5,
  },
  Letter: {
    pageWidth: 215.9,
    pageHeight: 279.4,
    columnCount: 2,
    rowCount: 3,
    labelWidth: 101.6,
    labelHeight: 84.7,
    columnGap: 4.8,
  },
};

/** Returns the top left corner of the label at `labelIndex` on its page, in millimetres. */
export function getLabelOrigin(layout: SheetLayout, labelIndex: number): { x: number; y: number } {
  const columnPitch = layout.labelWidth + layout.columnGap;
  const leftMargin = (layout.pageWidth - layout.columnCount * columnPitch + layout.columnGap) / 2;
  const topMargin = (layout.pageHeight - layout.rowCount * layout.labelHeight) / 2;
  return {
    x: leftMargin + (labelIndex % layout.columnCount) * columnPitch,
    y: topMargin + Math.floor(labelIndex / layout.columnCount) * layout.labelHeight,
  };
}
