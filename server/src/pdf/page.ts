import { COLORS } from '../colors';
import { drawBrandMark } from './drawBrandMark';
import { drawLine } from './text';

const HEADER_HEIGHT = 64;
const PAGE_NUMBER_WIDTH = 70;

/** In points. The top and bottom margins hold the header and the footer. */
export const PAGE_MARGINS = { top: HEADER_HEIGHT + 20, bottom: 50, left: 36, right: 36 };

interface ContentBox {
  left: number;
  bottom: number;
  width: number;
  height: number;
}

export function getContentBox({ page }: PDFKit.PDFDocument): ContentBox {
  const { top, bottom, left, right } = page.margins;
  return {
    left,
    bottom: page.height - bottom,
    width: page.width - left - right,
    height: page.height - top - bottom,
  };
}

/** Starts a new page unless `height` fits below the current position. */
export function reserveHeight(document: PDFKit.PDFDocument, height: number): void {
  if (document.y + height > getContentBox(document).bottom) document.addPage();
}

export function drawPageHeader(document: PDFKit.PDFDocument, title: string, caption: string): void {
  const { left, width } = getContentBox(document);
  const { navy, yellow, white } = COLORS;
  document.rect(0, 0, document.page.width, HEADER_HEIGHT).fill(navy);
  document.rect(0, HEADER_HEIGHT, document.page.width, 2.5).fill(yellow);
  drawBrandMark(document, { x: left, y: 20, size: 28, tileColor: yellow, strokeColor: navy });
  drawLine(
    document,
    { text: 'Putlog', isBold: true, color: white },
    { x: left + 36, y: 23.5, width: 80, fontSize: 18 },
  );
  const titleBox = { x: left + 120, width: width - 120, align: 'right' } as const;
  drawLine(
    document,
    { text: title, isBold: true, color: white },
    { ...titleBox, y: 19, fontSize: 13 },
  );
  drawLine(
    document,
    { text: caption, color: COLORS.divider },
    { ...titleBox, y: 37, fontSize: 9.5 },
  );
}

export function drawPageFooter(
  document: PDFKit.PDFDocument,
  caption: string,
  pageLabel: string,
): void {
  const { left, bottom, width } = getContentBox(document);
  const box = { x: left, y: bottom + 18, fontSize: 8 };
  const color = COLORS.secondaryText;
  drawLine(document, { text: caption, color }, { ...box, width: width - PAGE_NUMBER_WIDTH });
  drawLine(document, { text: pageLabel, color }, { ...box, width, align: 'right' });
}
