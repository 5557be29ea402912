import { parse as parseContentDisposition } from 'content-disposition';
import { describe, expect, it } from 'vitest';
import { rasterizePdfPages, readPdfText, readZipEntries } from '../../../test/documents';
import { recordInspectionWithPhotos } from '../../../test/downloads';
import {
  createQuadrantPhoto,
  EXIF_ORIENTATIONS,
  readJpegQuadrants,
  readQuadrants,
} from '../../../test/quadrantPhotos';
import { createProject, createScaffold } from '../../../test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '../../../test/testCompany';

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

  it.each(EXIF_ORIENTATIONS)(
    'shows EXIF orientation %i upright and unmirrored in the zip and the report',
    async (orientation) => {
      const scaffold = await createScaffold(manager);
      const photo = await createQuadrantPhoto(orientation);
      const { id } = await recordInspectionWithPhotos(server, manager, scaffold, [photo]);

      const zip = await manager.get(`/projects/${scaffold.projectId}/photos.zip`);
      const report = await manager.get(`/inspections/${id}/report.pdf`);

      const [{ content }] = await readZipEntries(zip.body);
      expect(await readJpegQuadrants(content)).toBe('RGBM');
      expect(readQuadrants((await rasterizePdfPages(report.body, 36)).at(-1))).toBe('RGBM');
    },
  );
});
