import { BRAND_MARK } from '@putlog/domain';

interface BrandMarkOptions {
  x: number;
  y: number;
  size: number;
  tileColor: string;
  strokeColor: string;
}

export function drawBrandMark(
  document: PDFKit.PDFDocument,
  { x, y, size, tileColor, strokeColor }: BrandMarkOptions,
): void {
  document
    .save()
    .translate(x, y)
    .scale(size / BRAND_MARK.size)
    .roundedRect(0, 0, BRAND_MARK.size, BRAND_MARK.size, BRAND_MARK.cornerRadius)
    .fill(tileColor)
    .lineCap('round')
    .lineJoin('round');
  for (const { path, width } of BRAND_MARK.strokes) {
    document.lineWidth(width).path(path).stroke(strokeColor);
  }
  document.restore();
}
