import { COLORS } from '../colors';
import { FONT_PATHS } from './fonts';

export interface StyledText {
  text: string;
  isBold?: boolean;
  color?: string;
}

export function applyTextStyle(
  document: PDFKit.PDFDocument,
  { isBold, color = COLORS.text }: Omit<StyledText, 'text'>,
  fontSize: number,
): PDFKit.PDFDocument {
  return selectFont(document, isBold, fontSize).fillColor(color);
}

export function selectFont(
  document: PDFKit.PDFDocument,
  isBold: boolean | undefined,
  fontSize: number,
): PDFKit.PDFDocument {
  return document.font(isBold ? FONT_PATHS.bold : FONT_PATHS.regular, fontSize);
}

/** Replaces each run of white space and control characters, which have no glyph, with a space. */
export function collapseWhiteSpace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ');
}

interface LineBox {
  x: number;
  y: number;
  width: number;
  fontSize: number;
  align?: 'right';
}

/** Draws one line, shortened with an ellipsis when it is wider than `width`. */
export function drawLine(
  document: PDFKit.PDFDocument,
  line: StyledText,
  { x, y, width, fontSize, align }: LineBox,
): void {
  const { y: previousY } = document;
  // An explicit height stops PDFKit from adding a page for text in the bottom margin.
  applyTextStyle(document, line, fontSize).text(collapseWhiteSpace(line.text), x, y, {
    width,
    height: 1.5 * fontSize,
    align,
    ellipsis: document.widthOfString(line.text) > width,
  });
  document.y = previousY;
}
