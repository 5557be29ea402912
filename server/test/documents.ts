import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';
import { PDFiumLibrary } from '@hyzyla/pdfium';
import yauzl from 'yauzl';

let pdfLibrary;

async function mapPdfPages(bytes, mapPage) {
  pdfLibrary ??= await PDFiumLibrary.init();
  const document = await pdfLibrary.loadDocument(bytes);
  try {
    const results = [];
    for (const page of document.pages()) results.push(await mapPage(page));
    return results;
  } finally {
    document.destroy();
  }
}

/** Returns the text of each page, with each run of white space as one space. */
export function readPdfPages(bytes) {
  return mapPdfPages(bytes, (page) => page.getText().replace(/\s+/g, ' '));
}

export async function readPdfText(bytes) {
  return (await readPdfPages(bytes)).join(' ');
}

/** Returns each page as `{ width, height, data }` with 4 bytes per pixel. */
export function rasterizePdfPages(bytes, dotsPerInch) {
  return mapPdfPages(bytes, (page) => page.render({ scale: dotsPerInch / 72, render: 'bitmap' }));
}

/** Returns each entry as `{ fileName, content }`, after verifying its checksum. */
export async function readZipEntries(bytes) {
  const zipFile = await yauzl.fromBufferPromise(bytes);
  const entries = [];
  for await (const entry of zipFile.eachEntry()) {
    const content = await buffer(await zipFile.openReadStreamPromise(entry));
    assert.equal(crc32(content), entry.crc32);
    entries.push({ fileName: entry.fileName, content });
  }
  return entries;
}
