import { COLORS } from '../../colors';

const VIEW_BOX_SIZE = 24;
const ICON_PATHS = {
  tick: 'M7 12.5L10.5 16L17 8.5',
  cross: 'M8 8L16 16M16 8L8 16',
  exclamation: 'M12 6.5V13M12 17.2V17.3',
  dash: 'M7.5 12H16.5',
};
export type IconName = keyof typeof ICON_PATHS;

/** Draws a white symbol on a disc of `color`. */
export function drawIcon(
  document: PDFKit.PDFDocument,
  name: IconName,
  { x, y, size, color }: { x: number; y: number; size: number; color: string },
): void {
  const radius = VIEW_BOX_SIZE / 2;
  document
    .save()
    .translate(x, y)
    .scale(size / VIEW_BOX_SIZE)
    .circle(radius, radius, radius)
    .fill(color)
    .lineWidth(2.6)
    .lineCap('round')
    .lineJoin('round')
    .path(ICON_PATHS[name])
    .stroke(COLORS.white)
    .restore();
}
