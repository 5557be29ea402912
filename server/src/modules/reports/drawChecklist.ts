import { type Checklist, CHECKLIST_ITEMS, CHECKLIST_LABELS } from '@putlog/domain';
import { COLORS } from '../../colors';
import { getContentBox } from '../../pdf/page';
import { CELL_PADDING } from '../../pdf/table';
import { drawLine } from '../../pdf/text';
import { drawSectionHeading } from './documentParts';
import { drawIcon } from './drawIcon';
import { formatTickState } from './wording';

const COLUMN_COUNT = 3;
const ROW_HEIGHT = 21;

export function drawChecklist(document: PDFKit.PDFDocument, checklist: Checklist): void {
  const height = Math.ceil(CHECKLIST_ITEMS.length / COLUMN_COUNT) * ROW_HEIGHT;
  drawSectionHeading(document, 'Checklist', height);
  const { left, width } = getContentBox(document);
  const columnWidth = width / COLUMN_COUNT;
  CHECKLIST_ITEMS.forEach((item, index) => {
    const isTicked = checklist[item];
    const x = left + CELL_PADDING + (index % COLUMN_COUNT) * columnWidth;
    const y = document.y + 8 + Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT;
    const color = isTicked ? COLORS.navy : COLORS.danger;
    drawIcon(document, isTicked ? 'tick' : 'dash', { x, y, size: 13, color });
    drawLine(
      document,
      { text: `${CHECKLIST_LABELS[item]}: ${formatTickState(isTicked)}`, isBold: !isTicked, color },
      { x: x + 19, y: y + 1, width: columnWidth - 25, fontSize: 9.5 },
    );
  });
  document.y += height;
}
