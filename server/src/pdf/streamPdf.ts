import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import PDFDocument from 'pdfkit';

/** Drawing work that yields wherever it may pause for other requests or for a slow reader. */
export type DrawingSteps = Generator<void, void> | AsyncGenerator<void, void>;

/** Returns a PDF as a stream. `drawContent` advances only as fast as the stream is read. */
export function streamPdf(
  options: PDFKit.PDFDocumentOptions,
  drawContent: (document: PDFKit.PDFDocument) => DrawingSteps,
): Readable {
  async function* generateChunks(): AsyncGenerator<Buffer | string> {
    const document = new PDFDocument({
      ...options,
      autoFirstPage: false,
      displayTitle: true,
      lang: 'en-GB',
      info: { ...options.info, Creator: 'Putlog' },
    });
    const steps = drawContent(document);
    while (!(await steps.next()).done) {
      // PDFKit ignores back-pressure, so its output is pulled between steps instead of piped.
      const chunk = document.read() as Buffer | null;
      if (chunk) yield chunk;
      await setImmediate();
    }
    document.end();
    yield* document;
  }
  return Readable.from(generateChunks(), { objectMode: false });
}
