import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { createChecklist, MAX_PDF_REGISTER_ROWS } from '@putlog/domain';
import { parse } from 'csv-parse/sync';
import { describe, expect, it } from 'vitest';
import { readPdfPages, readPdfText } from '../../../test/documents';
import { duplicateInspection, recordInspectionWithPhotos } from '../../../test/downloads';
import { createScaffold, recordInspection } from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';
import { getDownloadScope } from '../downloads/getDownloadScope';
import { createRegister } from './createRegister';
import { getInspectionRecordPage } from './inspectionRecords';
import { renderRegisterCsv } from './renderRegisterCsv';
import { renderRegisterPdf } from './renderRegisterPdf';

const { server, manager, inspector } = setUpTestCompany();

function parseCsv(bytes) {
  return parse(bytes, { bom: true, columns: true });
}

function getScaffoldScope({ id }, range = {}) {
  const target = { companyId: manager.user.companyId, resource: 'scaffolds', id };
  return getDownloadScope(server.database, target, range);
}

describe('register.pdf', () => {
  it('prints one row per inspection, with headings and a number on every page', async () => {
    const scaffold = await createScaffold(manager);
    await duplicateInspection(server, await recordInspection(server, inspector, scaffold), 40);
    const words = Array.from({ length: 500 }, (_, index) => `tie${1000 + index}`);
    await recordInspection(server, inspector, scaffold, {
      result: 'unsafe',
      checklist: { ...createChecklist(true), ties: false },
      comments: words.join(' '),
      actionTaken: 'Zamknięte',
    });

    const { body } = await inspector.get(`/projects/${scaffold.projectId}/register.pdf`);

    const pages = await readPdfPages(body);
    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, pageIndex) => {
      expect(page).toContain('Inspected Scaffold Result Checklist');
      expect(page).toContain(`Page ${pageIndex + 1} `);
    });
    const text = pages.join(' ');
    expect(new Set(text.match(/Copy \d+/g)).size).toBe(40);
    expect(text.match(/tie\d{4}/g)).toEqual(words);
    expect(text).toContain('Mon 4 Jan 2027 09:00 S-01 Unsafe Do not use Not ticked: Ties');
    expect(text).toContain('Action taken: Zamknięte');
    expect(text).toContain('42 inspections: 41 Safe, 1 Unsafe, 0 Incomplete');
  });

  it('states the period when it holds no inspection', async () => {
    const { id } = await createScaffold(manager);

    const { body } = await manager.get(
      `/scaffolds/${id}/register.pdf?from=2026-01-01&to=2026-01-31`,
    );

    expect(await readPdfText(body)).toMatch(/Period 1 Jan 2026 to 31 Jan 2026.* 0 inspections/);
  });

  it('returns 413 above 10,000 inspections and accepts a range of exactly 10,000', async () => {
    const scaffold = await createScaffold(manager);
    const inspection = await recordInspection(server, manager, scaffold);
    await duplicateInspection(server, inspection, MAX_PDF_REGISTER_ROWS - 1);
    server.clock.setTime('2027-02-01T09:00:00.000Z');
    await recordInspection(server, manager, scaffold);

    const { status, body } = await manager.get(`/scaffolds/${scaffold.id}/register.pdf`);
    const narrowerScope = await getScaffoldScope(scaffold, { to: '2027-01-31' });

    expect([status, body.error.code]).toEqual([413, 'TOO_MANY_INSPECTIONS']);
    expect(body.error.message).toContain('at most 10000');
    await expect(createRegister(server, narrowerScope, 'pdf')).resolves.toMatchObject({
      fileName: 'S-01_register_2027-01-31.pdf',
    });
  });
});

describe('register.csv', () => {
  it('starts with a byte order mark, keeps accents and numbers, and escapes formulas', async () => {
    const scaffold = await createScaffold(manager, { ref: 'Gerüst Ł1', location: '@north' });
    await recordInspectionWithPhotos(server, inspector, scaffold, Array(1), {
      photoIds: [randomUUID(), randomUUID()],
      comments: '=1+1',
      actionTaken: 'Said "stop", then\nclosed it;=1+1',
      furtherAction: '-2+3',
      lat: 53.5,
      lng: -1.5,
    });

    const { body } = await inspector.get(`/scaffolds/${scaffold.id}/register.csv`);

    expect([...body.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    expect(parseCsv(body)).toMatchObject([
      {
        Inspected: '2027-01-04 09:00',
        Scaffold: 'Gerüst Ł1',
        'Location on site': "'@north",
        Result: 'Safe',
        Ties: 'Ticked',
        'Defects and comments': "'=1+1",
        'Action taken': 'Said "stop", then\nclosed it;=1+1',
        'Further action': "'-2+3",
        'Next due': '2027-01-11 09:00',
        Longitude: '-1.5',
        'Photos taken': '2',
        'Photos received': '1',
      },
    ]);
  });

  it('lists each inspection once, oldest first, when equal times span database pages', async () => {
    const scaffold = await createScaffold(manager);
    const otherScaffold = await createScaffold(manager, {
      projectId: scaffold.projectId,
      ref: 'S-02',
    });
    await duplicateInspection(server, await recordInspection(server, manager, scaffold), 399);
    await recordInspection(server, manager, otherScaffold, { comments: 'Other scaffold' });

    const projectRows = parseCsv(
      (await manager.get(`/projects/${scaffold.projectId}/register.csv`)).body,
    );
    const scaffoldRows = parseCsv(
      (await manager.get(`/scaffolds/${scaffold.id}/register.csv`)).body,
    );

    const times = projectRows.map((row) => row.Inspected);
    expect(times).toHaveLength(401);
    expect(times).toEqual(times.toSorted());
    expect(new Set(projectRows.map((row) => row['Defects and comments'])).size).toBe(401);
    expect(scaffoldRows).toHaveLength(400);
  });
});

describe.each([
  ['renderRegisterPdf', (scope, records) => renderRegisterPdf(scope, records, new Date())],
  ['renderRegisterCsv', (scope, records) => renderRegisterCsv(records, scope.timeZone)],
])('%s', (_description, renderRegister) => {
  /** Renders `recordCount` records from a source that then fails. */
  async function startRendering(recordCount) {
    const scaffold = await createScaffold(manager);
    await recordInspection(server, manager, scaffold);
    const scope = await getScaffoldScope(scaffold);
    const [record] = await getInspectionRecordPage(server.database, scope.inspectionFilter);
    const source = { readCount: 0 };
    async function* generateRecords() {
      for (; source.readCount < recordCount; source.readCount += 1) yield record;
      throw new Error('record source failed');
    }
    return { source, content: renderRegister(scope, generateRecords()) };
  }

  it('stops reading records while its output is not read', async () => {
    const { source, content } = await startRendering(3000);

    await once(content, 'readable');
    for (let iteration = 0; iteration < 3000; iteration += 1) await setImmediate();

    expect(source.readCount).toBeLessThan(1500);
  });

  it('fails instead of ending when the records cannot be read', async () => {
    const { content } = await startRendering(3);

    await expect(content.toArray()).rejects.toThrow('record source failed');
  });
});
