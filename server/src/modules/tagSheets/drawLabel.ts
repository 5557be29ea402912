import { formatTagCode, getTagPayload } from '@putlog/domain';
import QRCode from 'qrcode';
import { COLORS } from '../../colors';
import { drawBrandMark } from '../../pdf/drawBrandMark';
import { FONT_PATHS } from '../../pdf/fonts';
import { collapseWhiteSpace } from '../../pdf/text';

const QUIET_ZONE_MODULE_COUNT = 4;

/** The printed area, which is centred on a label of any stock. Lengths are in millimetres. */
export const ARTWORK_SIZE = { width: 93, height: 62 };
/** Includes the quiet zone. */
const QR_CODE_BOX = { x: 1, y: 1, size: 51 };
const TEXT_COLUMN = { x: 53, width: 36 };

function drawQrCode(document: PDFKit.PDFDocument, payload: string): void {
  const { modules } = QRCode.create(payload, { errorCorrectionLevel: 'H' });
  document
    .save()
    .translate(QR_CODE_BOX.x, QR_CODE_BOX.y)
    .scale(QR_CODE_BOX.size / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT))
    .translate(QUIET_ZONE_MODULE_COUNT, QUIET_ZONE_MODULE_COUNT);
  modules.data.forEach((isDark, index) => {
    if (isDark) document.rect(index % modules.size, Math.floor(index / modules.size), 1, 1);
  });
  // One fill for all modules leaves no anti-aliased seam between neighbours.
  document.fill(COLORS.black).restore();
}

/** Draws one label's artwork at the origin of a coordinate system in millimetres. */
export function drawLabel(document: PDFKit.PDFDocument, code: string, companyName: string): void {
  const { x, width } = TEXT_COLUMN;
  document.lineWidth(0.3).roundedRect(0, 0, ARTWORK_SIZE.width, ARTWORK_SIZE.height, 2.5).stroke();
  drawQrCode(document, getTagPayload(code));
  drawBrandMark(document, {
    x,
    y: 7.2,
    size: 8,
    tileColor: COLORS.black,
    strokeColor: COLORS.white,
  });
  document
    .font(FONT_PATHS.monospace, 5.9)
    .text(formatTagCode(code), QR_CODE_BOX.x, QR_CODE_BOX.y + QR_CODE_BOX.size, {
      width: QR_CODE_BOX.size,
      align: 'center',
    })
    .font(FONT_PATHS.bold, 6.2)
    .text('Scan with Putlog before use', x, 18.5, { width })
    .font(FONT_PATHS.regular, 3.4)
    .text(collapseWhiteSpace(companyName), x, 46.3, { width, height: 12.5, ellipsis: true });
  document
    .moveTo(x, 43.6)
    .lineTo(x + width, 43.6)
    .stroke();
}
