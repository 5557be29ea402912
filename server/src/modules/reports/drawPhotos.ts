import { formatCount } from '@putlog/domain';
import { COLORS } from '../../colors';
import { getContentBox, reserveHeight } from '../../pdf/page';
import { CELL_PADDING } from '../../pdf/table';
import { drawLine, type StyledText } from '../../pdf/text';
import { createFieldText, createSecondaryText, drawSectionHeading } from './documentParts';

const COLUMN_COUNT = 2;
const PHOTO_GAP = 10;
const FRAME_HEIGHT = 192;
const CAPTION_HEIGHT = 14;
const ROW_HEIGHT = PHOTO_GAP + FRAME_HEIGHT + CAPTION_HEIGHT;
const NOTE_HEIGHT = 18;

export interface ReportPhoto {
  /** The zero-based index among the inspection's declared photos. */
  photoIndex: number;
  jpeg: Buffer;
}

function createPhotoNote(receivedCount: number, declaredCount: number): StyledText | null {
  if (declaredCount === 0) return createFieldText(null);
  if (receivedCount === declaredCount) return null;
  return {
    text: `${receivedCount} of ${formatCount(declaredCount, 'photo')} received. ${declaredCount - receivedCount} still to be uploaded from the inspector’s device.`,
    isBold: true,
  };
}

export function drawPhotos(
  document: PDFKit.PDFDocument,
  photos: ReportPhoto[],
  declaredCount: number,
): void {
  const { left, width } = getContentBox(document);
  const frameWidth = (width - PHOTO_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT;
  drawSectionHeading(document, 'Photos', NOTE_HEIGHT + (photos.length > 0 ? ROW_HEIGHT : 0));
  const note = createPhotoNote(photos.length, declaredCount);
  if (note) {
    drawLine(document, note, {
      x: left + CELL_PADDING,
      y: document.y + CELL_PADDING,
      width,
      fontSize: 9.5,
    });
    document.y += NOTE_HEIGHT;
  }
  photos.forEach(({ photoIndex, jpeg }, index) => {
    const columnIndex = index % COLUMN_COUNT;
    if (columnIndex === 0) {
      reserveHeight(document, ROW_HEIGHT);
      document.y += ROW_HEIGHT;
    }
    const x = left + columnIndex * (frameWidth + PHOTO_GAP);
    const y = document.y - ROW_HEIGHT + PHOTO_GAP;
    document
      .rect(x, y, frameWidth, FRAME_HEIGHT)
      .fill(COLORS.panel)
      .image(jpeg, x, y, { fit: [frameWidth, FRAME_HEIGHT], align: 'center', valign: 'center' });
    drawLine(document, createSecondaryText(`Photo ${photoIndex + 1} of ${declaredCount}`), {
      x,
      y: y + FRAME_HEIGHT + 4,
      width: frameWidth,
      fontSize: 8,
    });
  });
}
