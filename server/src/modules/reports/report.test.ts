import { randomUUID } from 'node:crypto';
import { createChecklist, MAX_LONG_TEXT_LENGTH } from '@putlog/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMember, signUpCompany } from '../../../test/accounts';
import { rasterizePdfPages, readPdfPages, readPdfText } from '../../../test/documents';
import { recordInspectionWithPhotos } from '../../../test/downloads';
import {
  createImage,
  createProject,
  createScaffold,
  recordInspection,
} from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';
import { PAGE_MARGINS } from '../../pdf/page';

/** Counts the pixels of a 72 dpi page for which `predicate(green, x, y)` holds. */
function countPixels({ data, width }, predicate) {
  let pixelCount = 0;
  for (let index = 0; index < data.length / 4; index += 1) {
    if (predicate(data[index * 4 + 1], index % width, Math.floor(index / width))) pixelCount += 1;
  }
  return pixelCount;
}

/** Counts dark pixels in the side margins, and between the content and the footer. */
function countMarginPixels(image) {
  const { top, left, right, bottom } = PAGE_MARGINS;
  return countPixels(image, (green, x, y) => {
    const isInSideMargin = x < left - 2 || x > image.width - right + 2;
    const isAboveFooter = y > image.height - bottom + 2 && y < image.height - bottom + 14;
    return green < 200 && y > top && (isInSideMargin || isAboveFooter);
  });
}

describe('GET /inspections/:id/report.pdf', () => {
  const { server, manager, inspector } = setUpTestCompany();

  async function downloadReport({ id }, member = inspector) {
    const { status, body } = await member.get(`/inspections/${id}/report.pdf`);
    expect(status).toBe(200);
    return body;
  }

  it('prints every recorded field on one page', async () => {
    server.clock.setTime('2027-06-10T08:00:00.000Z');
    const project = await createProject(manager, {
      client: 'Test Homes Ltd',
      clientAddress: '4 Wharf Approach, Leeds',
      address: '12 Quay Street, Leeds',
    });
    const scaffold = await createScaffold(manager, {
      projectId: project.id,
      location: 'North elevation',
      description: 'Independent tied scaffold',
    });
    const inspection = await recordInspection(server, await addMember(server, manager), scaffold, {
      result: 'unsafe',
      checklist: { ...createChecklist(true), ties: false },
      comments: 'Two ties removed <b>(50%)</b>',
      actionTaken: 'Ladder removed',
      furtherAction: 'Refit the ties',
      inspectorJobTitle: 'Advanced scaffolder',
      lat: 53.79648,
      lng: -1.54785,
    });

    const text = await readPdfText(await downloadReport(inspection));

    for (const expectedText of [
      'Putlog Scaffold inspection report Test Scaffolding',
      'S-01 · Riverside Block A',
      'Unsafe · Do not use',
      'Date and time Thu 10 Jun 2027, 09:00 · Europe/London (GMT+1)',
      'Next inspection due Thu 17 Jun 2027, 09:00',
      'Inspector Test Inspector Job title Advanced scaffolder',
      'Carried out for Test Homes Ltd Client address 4 Wharf Approach, Leeds',
      'Site address 12 Quay Street, Leeds Location on site North elevation',
      'Coordinates 53.79648, -1.54785 Description Independent tied scaffold',
      'Base plates: Ticked Ties: Not ticked Guardrails: Ticked',
      'Defects and comments Two ties removed <b>(50%)</b>',
      'Action taken Ladder removed Further action Refit the ties',
      'Page 1 of 1',
    ]) {
      expect(text).toContain(expectedText);
    }
    expect(text).not.toContain('Time adjusted');
  });

  it('prints "Not recorded" for each empty field', async () => {
    const inspection = await recordInspection(server, manager, await createScaffold(manager));

    const text = await readPdfText(await downloadReport(inspection));

    expect(text).toContain('Carried out for Not recorded');
    expect(text).toContain('Photos Not recorded');
    expect(text.match(/Not recorded/g)).toHaveLength(11);
  });

  it('states outstanding photos and an adjusted time', async () => {
    const scaffold = await createScaffold(manager);
    const inspection = await recordInspectionWithPhotos(server, inspector, scaffold, Array(1), {
      photoIds: [randomUUID(), randomUUID(), randomUUID()],
      inspectedAt: '2028-01-04T09:00:00.000Z',
    });

    const text = await readPdfText(await downloadReport(inspection));

    expect(text).toContain('1 of 3 photos received. 2 still to be uploaded');
    expect(text).toMatch(/Mon 4 Jan 2027, 09:00 .* Time adjusted: .* Tue 4 Jan 2028, 09:00/);
  });

  it('is unchanged after the company, project, scaffold and inspector are renamed', async () => {
    const otherManager = await signUpCompany(server);
    const scaffold = await createScaffold(otherManager);
    const inspection = await recordInspectionWithPhotos(server, otherManager, scaffold, Array(1));
    const expectedReport = await downloadReport(inspection, otherManager);

    server.clock.setTime('2027-01-05T09:00:00.000Z');
    const responses = await Promise.all([
      otherManager.patch('/company', { name: 'Renamed' }),
      otherManager.patch(`/projects/${scaffold.projectId}`, { name: 'Renamed', client: 'Renamed' }),
      otherManager.patch(`/scaffolds/${scaffold.id}`, { ref: 'Renamed', location: 'Renamed' }),
      otherManager.patch('/me', { name: 'Renamed', jobTitle: 'Renamed' }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200]);
    expect((await downloadReport(inspection, otherManager)).equals(expectedReport)).toBe(true);
  });

  it('prints Polish, Romanian, Greek and Cyrillic text beside an emoji', async () => {
    const name = 'Łódź Żółć Timișoara Țară Θεσσαλονίκη Київ';
    const author = await addMember(server, manager, { name });
    const scaffold = await createScaffold(manager, { ref: name });
    const comments = 'Ties 👷🏽‍♀️ loose ⚠️ on lift 3';
    const inspection = await recordInspection(server, author, scaffold, { comments });

    const text = await readPdfText(await downloadReport(inspection));

    expect(text.startsWith(name)).toBe(true);
    expect(text).toContain(`Inspector ${name}`);
    expect(text).toMatch(/Ties .*loose .*on lift 3/);
  });

  it('renders arbitrary Unicode comments', async () => {
    const scaffold = await createScaffold(manager);
    const textArbitrary = fc.string({ unit: 'grapheme', minLength: 100, maxLength: 200 });
    await fc.assert(
      fc.asyncProperty(textArbitrary, async (text) => {
        const comments = `${text} last words`;
        const inspection = await recordInspection(server, manager, scaffold, { comments });
        expect(await readPdfText(await downloadReport(inspection))).toContain('last words');
      }),
      { seed: 5, numRuns: 5 },
    );
  });

  it('flows 4,000-character fields and 10 photos across pages without clipping', async () => {
    const words = Array.from({ length: 500 }, (_, index) => `tie${1000 + index}`);
    const blackPhoto = await createImage({ background: 'black' }).jpeg().toBuffer();
    const project = await createProject(manager, { name: 'M'.repeat(120) });
    const scaffold = await createScaffold(manager, { projectId: project.id, ref: 'M'.repeat(60) });
    const inspection = await recordInspectionWithPhotos(
      server,
      manager,
      scaffold,
      Array(10).fill(blackPhoto),
      {
        comments: `${words.join(' ')}.`,
        actionTaken: 'W'.repeat(MAX_LONG_TEXT_LENGTH),
        furtherAction: 'Q\r\n\r\n'.repeat(60),
      },
    );

    const report = await downloadReport(inspection);

    const pages = await readPdfPages(report);
    const text = pages.join(' ');
    expect(text.match(/tie\d{4}/g)).toEqual(words);
    expect(text.match(/W/g)).toHaveLength(MAX_LONG_TEXT_LENGTH);
    expect(text.match(/Q/g)).toHaveLength(60);
    expect(text.match(/Photo \d+ of 10/g)).toHaveLength(10);
    for (const [pageIndex, image] of (await rasterizePdfPages(report, 72)).entries()) {
      const photoCount = pages[pageIndex].match(/Photo \d/g)?.length ?? 0;
      expect(pages[pageIndex]).toContain(`Page ${pageIndex + 1} of ${pages.length}`);
      expect(countMarginPixels(image)).toBe(0);
      expect(countPixels(image, (green) => green < 8) / (256 * 192)).toBeCloseTo(photoCount, 0);
    }
  });
});
