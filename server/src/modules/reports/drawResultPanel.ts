import {
  DO_NOT_USE_LABEL,
  type InspectionResult,
  isUseProhibited,
  STATUS_LABELS,
} from '@putlog/domain';
import { getContentBox } from '../../pdf/page';
import { drawLine } from '../../pdf/text';
import { getResultColors } from './documentParts';
import { drawIcon, type IconName } from './drawIcon';
import { CURRENT_STATUS_NOTICE } from './wording';

const PANEL_HEIGHT = 54;
const ICON_BY_RESULT: Record<InspectionResult, IconName> = {
  safe: 'tick',
  unsafe: 'cross',
  incomplete: 'exclamation',
};

export function drawResultPanel(document: PDFKit.PDFDocument, result: InspectionResult): void {
  const { left, width } = getContentBox(document);
  const { color, tint } = getResultColors(result);
  const top = document.y;
  const label = STATUS_LABELS[result];
  const text = isUseProhibited(result) ? `${label} · ${DO_NOT_USE_LABEL}` : label;
  const textBox = { x: left + 56, width: width - 68 };
  document.roundedRect(left, top, width, PANEL_HEIGHT, 8).fill(tint);
  drawIcon(document, ICON_BY_RESULT[result], { x: left + 14, y: top + 12, size: 30, color });
  drawLine(document, { text, isBold: true, color }, { ...textBox, y: top + 10, fontSize: 16 });
  drawLine(document, { text: CURRENT_STATUS_NOTICE }, { ...textBox, y: top + 32, fontSize: 9 });
  document.y = top + PANEL_HEIGHT;
}
