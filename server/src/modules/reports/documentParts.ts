import type { InspectionResult } from '@putlog/domain';
import { COLORS } from '../../colors';
import { getContentBox, reserveHeight } from '../../pdf/page';
import { CELL_PADDING } from '../../pdf/table';
import { applyTextStyle, collapseWhiteSpace, drawLine, type StyledText } from '../../pdf/text';
import { NOT_RECORDED_LABEL } from './wording';

const SECTION_HEADING_HEIGHT = 34;

export function createSecondaryText(text: string): StyledText {
  return { text, color: COLORS.secondaryText };
}

export function createFieldText(text: string | null): StyledText {
  return text ? { text } : createSecondaryText(NOT_RECORDED_LABEL);
}

export function getResultColors(result: InspectionResult): { color: string; tint: string } {
  return result === 'safe'
    ? { color: COLORS.success, tint: COLORS.successTint }
    : { color: COLORS.danger, tint: COLORS.dangerTint };
}

export function drawTitle(document: PDFKit.PDFDocument, title: string): void {
  const { left, width } = getContentBox(document);
  applyTextStyle(document, { isBold: true }, 18).text(collapseWhiteSpace(title), left, document.y, {
    width,
  });
  document.y += 10;
}

/** Keeps the heading on the same page as the first `contentHeight` points of its section. */
export function drawSectionHeading(
  document: PDFKit.PDFDocument,
  heading: string,
  contentHeight: number,
): void {
  reserveHeight(document, SECTION_HEADING_HEIGHT + contentHeight);
  const { left, width } = getContentBox(document);
  document.y += SECTION_HEADING_HEIGHT;
  drawLine(
    document,
    { text: heading, isBold: true, color: COLORS.blue },
    { x: left + CELL_PADDING, y: document.y - 19, width, fontSize: 11 },
  );
  document.rect(left, document.y - 1, width, 1).fill(COLORS.navy);
}
