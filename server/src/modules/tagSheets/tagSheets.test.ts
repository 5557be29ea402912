import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import { formatTagCode, getTagPayload, parseTagCode } from '@putlog/domain';
import { beforeAll, describe, expect, it } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { signUpCompany } from '../../../test/accounts';
import { rasterizePdfPages, readPdfPages, readPdfText } from '../../../test/documents';
import { createScaffold, createTagCodes, replaceTag } from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';
import { renderTagSheet } from './renderTagSheet';

function getPrintedCodes(text) {
  return text.match(/\w{5}-\w{5}/g).map(parseTagCode);
}

describe('GET /tags/sheet.pdf', () => {
  const { server, manager } = setUpTestCompany();

  beforeAll(async () => {
    const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
    prepareZXingModule({ overrides: { wasmBinary: await readFile(wasmPath) } });
  });

  it.each([
    { paperSize: 'A4', pageCount: 7, widthMm: 210 },
    { paperSize: 'Letter', pageCount: 9, widthMm: 215.9 },
  ])(
    'prints 50 labels on $paperSize that decode to their printed codes at 203 dpi',
    async ({ paperSize, pageCount, widthMm }) => {
      const { body: batch } = await manager.post('/tag-batches', { quantity: 50 });

      const { body } = await manager.get(
        `/tags/sheet.pdf?batchId=${batch.id}&paperSize=${paperSize}`,
      );

      const pages = await readPdfPages(body);
      expect(pages).toHaveLength(pageCount);
      expect(pages.flatMap(getPrintedCodes)).toEqual(batch.tags.map(({ code }) => code).sort());
      expect(pages.join(' ').match(/Scan with Putlog before use Test Scaffolding/g)).toHaveLength(
        50,
      );
      for (const [pageIndex, image] of (await rasterizePdfPages(body, 203)).entries()) {
        const barcodes = await readBarcodes(image, { formats: ['QRCode'] });
        const getReadingOrder = ({ position: { topLeft } }) => topLeft.y * 10 + topLeft.x;
        barcodes.sort((left, right) => getReadingOrder(left) - getReadingOrder(right));
        expect((image.width / 203) * 25.4).toBeCloseTo(widthMm, 0);
        expect(barcodes).toMatchObject(
          getPrintedCodes(pages[pageIndex]).map((code) => ({
            text: getTagPayload(code),
            ecLevel: 'H',
          })),
        );
      }
    },
  );

  it('prints only the unassigned tags by default, and a linked tag by its typed code', async () => {
    const otherManager = await signUpCompany(server, { companyName: 'Rusztowania Łódź' });
    const { tags } = (await otherManager.get('/sync/tags')).body;
    const [linkedCode, ...unassignedCodes] = tags.map(({ code }) => code).sort();
    await createScaffold(otherManager, { tagCode: linkedCode });

    const sheet = await readPdfText((await otherManager.get('/tags/sheet.pdf')).body);
    const reprint = await otherManager.get(
      `/tags/sheet.pdf?code=${formatTagCode(linkedCode).toLowerCase()}`,
    );

    expect(getPrintedCodes(sheet)).toEqual(unassignedCodes);
    expect(sheet).toContain('Rusztowania Łódź');
    expect(getPrintedCodes(await readPdfText(reprint.body))).toEqual([linkedCode]);
  });

  it('refuses a retired code, an unknown code and an unknown paper size', async () => {
    const scaffold = await createScaffold(manager);
    await replaceTag(manager, scaffold, (await createTagCodes(manager, 1))[0]);

    const responses = await Promise.all(
      [`code=${scaffold.currentTagCode}`, 'code=0000000000', 'paperSize=A3'].map((query) =>
        manager.get(`/tags/sheet.pdf?${query}`),
      ),
    );

    expect(responses.map(({ body }) => body.error.code)).toEqual([
      'TAG_RETIRED',
      'TAG_NOT_FOUND',
      'VALIDATION_FAILED',
    ]);
  });

  it('yields to the event loop after each label', async () => {
    const codes = Array(40).fill('7KQ2M9XD4T');
    const sheet = renderTagSheet({ companyName: 'Test Scaffolding', codes, paperSize: 'A4' });
    const content = buffer(sheet);

    let iterationCount = 0;
    for (; !sheet.destroyed; iterationCount += 1) await setImmediate();

    expect(iterationCount).toBeGreaterThanOrEqual(codes.length);
    expect(await readPdfPages(await content)).toHaveLength(5);
  });
});
