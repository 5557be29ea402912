import { parse as parseContentDisposition } from 'content-disposition';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { rasterizePdfPages, readPdfText, readZipEntries } from '../../../test/documents';
import { recordInspectionWithPhotos } from '../../../test/downloads';
import { createProject, createScaffold } from '../../../test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '../../../test/testCompany';

const RGB_BY_COLOR = { R: [255, 0, 0], G: [0, 255, 0], B: [0, 0, 255], M: [255, 0, 255] };
/** The stored quadrants, row by row, that EXIF orientations 1 to 8 each display as RGBM. */
const STORED_QUADRANTS = ['RGBM', 'GRMB', 'MBGR', 'BMRG', 'RBGM', 'GMRB', 'MGBR', 'BRMG'];

function createQuadrantPhoto(quadrants, orientation) {
  const pixels = Buffer.from([...quadrants].flatMap((color) => RGB_BY_COLOR[color]));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } })
    .resize(64, 64, { kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Returns the quadrant colours of an RGBA image in the reading order of their centroids. */
function readQuadrants({ data, width }) {
  const centroids = Object.entries(RGB_BY_COLOR).map(([color, [red, green, blue]]) => {
    let positionSum = 0;
    let pixelCount = 0;
    for (let index = 0; index < data.length / 4; index += 1) {
      const offset = index * 4;
      const distance =
        Math.abs(data[offset] - red) +
        Math.abs(data[offset + 1] - green) +
        Math.abs(data[offset + 2] - blue);
      if (distance > 30) continue;
      positionSum += 2 * Math.floor(index / width) + (index % width);
      pixelCount += 1;
    }
    expect(pixelCount).toBeGreaterThan(100);
    return { color, position: positionSum / pixelCount };
  });
  return centroids
    .sort((left, right) => left.position - right.position)
    .map(({ color }) => color)
    .join('');
}

describe('downloads', () => {
  const { server, manager, inspector } = setUpTestCompany();

  it('reads from and to as inclusive dates in the company time zone', async () => {
    const scaffold = await createScaffold(manager);
    const times = ['06-09T22:59:59', '06-09T23:00:00', '06-10T22:59:59', '06-10T23:00:00'];
    for (const [index, time] of times.entries()) {
      server.clock.setTime(`2027-${time}Z`);
      await recordInspectionWithPhotos(server, manager, scaffold, Array(1), {
        comments: `Row${index}`,
      });
    }

    const [summary, zip, pdf, csv] = await Promise.all(
      ['download-summary', 'photos.zip', 'register.pdf', 'register.csv'].map(async (name) => {
        const path = `/projects/${scaffold.projectId}/${name}?from=2027-06-10&to=2027-06-10`;
        return (await manager.get(path)).body;
      }),
    );

    const entries = await readZipEntries(zip);
    expect(entries.map(({ fileName }) => fileName)).toEqual([
      'S-01_2027-06-10_00-00_001.jpg',
      'S-01_2027-06-10_23-59_002.jpg',
    ]);
    expect(summary).toEqual({
      inspectionCount: 2,
      photoCount: 2,
      photoByteCount: 2 * entries[0].content.length,
    });
    expect((await readPdfText(pdf)).match(/Row\d/g)).toEqual(['Row1', 'Row2']);
    expect(csv.toString().match(/Row\d/g)).toEqual(['Row1', 'Row2']);
  });

  it.each(['from=2027-02-30', 'to=10/06/2027', 'from=0001-01-01', 'from=2027-06-11&to=2027-06-10'])(
    'returns 400 for %s',
    async (query) => {
      const { id } = await createProject(manager);

      const { status, body } = await manager.get(`/projects/${id}/photos.zip?${query}`);

      expect(status).toBe(400);
      expect(body.error.details[0].message).toMatch(/^Choose/);
    },
  );

  it('serves both roles after dismantling, archiving and the end of the subscription', async () => {
    const project = await createProject(manager, { name: 'Łódź "A"/B\r\nBlock' });
    const scaffold = await createScaffold(manager, { projectId: project.id });
    const inspection = await recordInspectionWithPhotos(server, inspector, scaffold, Array(1));
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    expect((await manager.patch(`/projects/${project.id}`, { archived: true })).status).toBe(200);
    await setSubscriptionState(server, manager, 'expired');

    for (const [path, mimeType, fileName] of [
      [
        `/inspections/${inspection.id}/report.pdf`,
        'application/pdf',
        'S-01_report_2027-01-04_09-00.pdf',
      ],
      [`/projects/${project.id}/photos.zip`, 'application/zip', 'Łódź-A-B-Block_images.zip'],
      [`/projects/${project.id}/register.pdf`, 'application/pdf', 'Łódź-A-B-Block_register.pdf'],
      [`/projects/${project.id}/register.csv`, 'text/csv', 'Łódź-A-B-Block_register.csv'],
      [`/scaffolds/${scaffold.id}/register.pdf`, 'application/pdf', 'S-01_register.pdf'],
      [`/scaffolds/${scaffold.id}/register.csv`, 'text/csv', 'S-01_register.csv'],
    ]) {
      for (const member of [manager, inspector]) {
        const { status, headers } = await member.get(path);
        const { parameters } = parseContentDisposition(headers.get('content-disposition'));
        expect([status, headers.get('content-type'), parameters.filename]).toEqual([
          200,
          mimeType,
          fileName,
        ]);
      }
    }
  });

  it.each([1, 2, 3, 4, 5, 6, 7, 8])(
    'shows EXIF orientation %i upright and unmirrored in the zip and the report',
    async (orientation) => {
      const scaffold = await createScaffold(manager);
      const photo = await createQuadrantPhoto(STORED_QUADRANTS[orientation - 1], orientation);
      const { id } = await recordInspectionWithPhotos(server, manager, scaffold, [photo]);

      const zip = await manager.get(`/projects/${scaffold.projectId}/photos.zip`);
      const report = await manager.get(`/inspections/${id}/report.pdf`);

      const [{ content }] = await readZipEntries(zip.body);
      const data = await sharp(content).autoOrient().ensureAlpha().raw().toBuffer();
      expect(readQuadrants({ data, width: 64 })).toBe('RGBM');
      expect(readQuadrants((await rasterizePdfPages(report.body, 36)).at(-1))).toBe('RGBM');
    },
  );
});
