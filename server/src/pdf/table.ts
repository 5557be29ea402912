import { COLORS } from '../colors';
import { getContentBox, reserveHeight } from './page';
import type { StyledText } from './text';
import { drawWrappedLine, wrapText } from './wrapText';

export const CELL_PADDING = 6;
/** The line height already leaves some space below the last line. */
const ROW_PADDING = 1.5 * CELL_PADDING;
/** A row starts only where this many of its lines fit, so a short row is never split. */
const MIN_LEADING_LINE_COUNT = 8;

/** Lengths are in points. */
export interface TableLayout {
  columnWidths: number[];
  fontSize: number;
  lineHeight: number;
}

/** The paragraphs of one cell. */
export type Cell = StyledText[];

interface Row {
  layout: TableLayout;
  columns: { width: number; lines: StyledText[] }[];
  lineCount: number;
  /** The height that the row needs on the page where it starts. */
  minimumHeight: number;
}

export function layOutRow(document: PDFKit.PDFDocument, layout: TableLayout, cells: Cell[]): Row {
  const columns = layout.columnWidths.map((width, columnIndex) => ({
    width,
    lines: (cells[columnIndex] ?? []).flatMap((paragraph) =>
      wrapText(document, paragraph, layout.fontSize, width - 2 * CELL_PADDING),
    ),
  }));
  const lineCount = Math.max(...columns.map(({ lines }) => lines.length));
  const minimumHeight =
    Math.min(lineCount, MIN_LEADING_LINE_COUNT) * layout.lineHeight + ROW_PADDING;
  return { layout, columns, lineCount, minimumHeight };
}

/** Draws `row` at `document.y`. Unlike in PDFKit's tables, a tall row continues on the next page. */
export function drawRow(document: PDFKit.PDFDocument, row: Row, backgroundColor?: string): void {
  const { fontSize, lineHeight } = row.layout;
  const box = getContentBox(document);
  for (let startIndex = 0; startIndex < row.lineCount;) {
    reserveHeight(document, row.minimumHeight);
    const top = document.y;
    const lineCapacity = Math.max(1, Math.floor((box.bottom - top - ROW_PADDING) / lineHeight));
    const endIndex = Math.min(row.lineCount, startIndex + lineCapacity);
    const height = (endIndex - startIndex) * lineHeight + ROW_PADDING;
    if (backgroundColor) document.rect(box.left, top, box.width, height).fill(backgroundColor);
    let x = box.left + CELL_PADDING;
    for (const { width, lines } of row.columns) {
      for (const [lineIndex, line] of lines.slice(startIndex, endIndex).entries()) {
        const y = top + CELL_PADDING + lineIndex * lineHeight;
        drawWrappedLine(document, line, { x, y, fontSize });
      }
      x += width;
    }
    document.y = top + height;
    document.rect(box.left, document.y - 0.5, box.width, 0.5).fill(COLORS.divider);
    startIndex = endIndex;
  }
}
