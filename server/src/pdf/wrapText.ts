import { applyTextStyle, collapseWhiteSpace, selectFont, type StyledText } from './text';

const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
/** A word ends after a space or a hyphen. */
const WORD_BOUNDARY_PATTERN = /(?<=[ -])/;
/** PDFKit keeps the layout of each distinct word, about 1 KB, until the document ends. */
const MAX_CACHED_WORD_COUNT = 8000;

const cachedWordsByDocument = new WeakMap<PDFKit.PDFDocument, Set<string>>();

/**
 * Splits `paragraph` into lines of at most `maxWidth`, so that a table row can continue on the
 * next page. Characters are measured singly because PDFKit caches every string that it measures.
 */
export function wrapText(
  document: PDFKit.PDFDocument,
  paragraph: StyledText,
  fontSize: number,
  maxWidth: number,
): StyledText[] {
  selectFont(document, paragraph.isBold, fontSize);
  const measureWidth = (text: string): number =>
    Array.from(text).reduce((width, character) => width + document.widthOfString(character), 0);
  const lines: string[] = [];
  for (const sourceLine of paragraph.text.split(LINE_BREAK_PATTERN)) {
    const text = collapseWhiteSpace(sourceLine).trim();
    if (text === '' && lines.at(-1) === '') continue;
    const segments = text
      .split(WORD_BOUNDARY_PATTERN)
      .flatMap((word) => (measureWidth(word) > maxWidth ? Array.from(word) : word));
    let line = '';
    let lineWidth = 0;
    for (const segment of segments) {
      const segmentWidth = measureWidth(segment);
      if (lineWidth + segmentWidth > maxWidth) {
        lines.push(line);
        line = '';
        lineWidth = 0;
      }
      line += segment;
      lineWidth += segmentWidth;
    }
    lines.push(line);
  }
  return lines.map((text) => ({ ...paragraph, text }));
}

/** Draws one of the lines that `wrapText` returned. */
export function drawWrappedLine(
  document: PDFKit.PDFDocument,
  line: StyledText,
  { x, y, fontSize }: { x: number; y: number; fontSize: number },
): void {
  const words = line.text.split(' ');
  const cachedWords = cachedWordsByDocument.get(document) ?? new Set();
  cachedWordsByDocument.set(document, cachedWords);
  if (cachedWords.size < MAX_CACHED_WORD_COUNT) words.forEach((word) => cachedWords.add(word));
  // A `features` list, even an empty one, makes PDFKit bypass its cache.
  const features = words.every((word) => cachedWords.has(word)) ? undefined : [];
  applyTextStyle(document, line, fontSize).text(line.text, x, y, { lineBreak: false, features });
}
