import { DAY_MS, getLocalDate } from '@putlog/domain';
import { addMember } from '@putlog/server/test/accounts';
import { readPdfText, readZipEntries } from '@putlog/server/test/documents';
import { duplicateInspection, recordInspectionWithPhotos } from '@putlog/server/test/downloads';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { downloadFile } from './support/downloadFile';
import { expect, test } from './support/fixtures';
import { getControl } from './support/locators';
import { signIn } from './support/signIn';

test('downloads the 12 photos of a project as a zip of 12 files', async ({
  page,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await recordInspectionWithPhotos(server, manager, scaffold, Array(10));
  await recordInspectionWithPhotos(server, manager, scaffold, Array(2));
  await signIn(page, manager, `/projects/${scaffold.projectId}`);

  await getControl(page, 'Download images').click();
  await expect(page.getByText('12 photos')).toBeVisible();
  const { fileName, content } = await downloadFile(page, 'Download zip');

  expect(fileName).toBe('Riverside-Block-A_images.zip');
  expect(await readZipEntries(content)).toHaveLength(12);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('asks for a narrower date range above 500 photos, then downloads that range', async ({
  page,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await duplicateInspection(
    server,
    await recordInspectionWithPhotos(server, manager, scaffold, Array(1)),
    499,
  );
  server.clock.advanceBy(3 * DAY_MS);
  const latest = await recordInspectionWithPhotos(server, manager, scaffold, Array(1));
  const latestDate = getLocalDate(latest.scaffold.lastInspection.inspectedAt, 'Europe/London');
  await signIn(page, manager, `/projects/${scaffold.projectId}`);

  await getControl(page, 'Download images').click();
  const alert = page.getByRole('dialog').getByRole('alert');
  await expect(alert).toHaveText(/501 photos.*more than 500 photos. Choose a narrower date range/);
  await expect(page.getByRole('button', { name: 'Download zip' })).toBeDisabled();

  await page.getByRole('radio', { name: 'Date range' }).click();
  await page.getByLabel('From', { exact: true }).fill(latestDate);
  await page.getByLabel('To', { exact: true }).fill('2020-01-01');
  await expect(alert).toContainText('Choose an end date on or after the start date');
  await page.getByLabel('To', { exact: true }).fill(latestDate);
  const { content } = await downloadFile(page, 'Download zip');

  expect(await readZipEntries(content)).toHaveLength(1);
});

test('saves nothing from a cancelled, interrupted or offline download', async ({
  page,
  context,
  server,
  manager,
}) => {
  const scaffold = await createScaffold(manager);
  await recordInspectionWithPhotos(server, manager, scaffold, Array(2));
  await signIn(page, manager, `/projects/${scaffold.projectId}`);
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  const { openReadStream } = server.photoStorage;
  let rejectRead;
  server.photoStorage.openReadStream = () =>
    new Promise((_resolve, reject) => (rejectRead = reject));
  const downloadButton = getControl(page, 'Download zip');
  const progressBar = page.getByRole('progressbar', { name: 'Download progress' });
  await getControl(page, 'Download images').click();

  await downloadButton.click();
  await expect(progressBar).toBeVisible();
  await getControl(page, 'Cancel download').click();
  await expect(progressBar).toBeHidden();

  await context.setOffline(true);
  await expect(page.getByText('Connect to download')).toBeVisible();
  await context.setOffline(false);

  await downloadButton.click();
  await expect(progressBar).toBeVisible();
  rejectRead(new Error('simulated read failure'));
  await expect(page.getByText('The download did not finish')).toBeVisible();

  server.photoStorage.openReadStream = openReadStream;
  await downloadFile(page, 'Download zip');
  expect(downloads).toHaveLength(1);
});

for (const [role, tag] of [
  ['inspector', []],
  ['manager', ['@desktop']],
]) {
  test(
    `the ${role} of a read-only company downloads a report and registers`,
    { tag },
    async ({ page, isMobile, server, manager }) => {
      const member = await addMember(server, manager, { role });
      const scaffold = await createScaffold(manager);
      const otherScaffold = await createScaffold(manager, {
        projectId: scaffold.projectId,
        ref: 'S-02',
      });
      const inspection = await recordInspection(server, member, scaffold, {
        comments: 'Checked at Łódź Road',
      });
      await recordInspection(server, member, otherScaffold);
      await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
      server.clock.advanceBy(15 * DAY_MS);

      await signIn(page, member, `/scaffolds/${scaffold.id}/inspections/${inspection.id}`);
      const report = await downloadFile(page, 'Download report');
      expect(report.fileName).toMatch(/^S-01_report_.*\.pdf$/);
      expect(await readPdfText(report.content)).toContain(
        'Defects and comments Checked at Łódź Road',
      );

      await page.goto(`/scaffolds/${scaffold.id}`);
      await getControl(page, 'Download register').first().click();
      const scaffoldRegister = await downloadFile(page, 'Download PDF');
      expect(scaffoldRegister.fileName).toBe('S-01_register.pdf');
      expect(await readPdfText(scaffoldRegister.content)).toContain('1 inspection: 1 Safe');

      await page.goto(`/projects/${scaffold.projectId}`);
      if (isMobile) await getControl(page, 'More actions').click();
      await getControl(page, /^Download register/).click();
      await expect(page.getByText('2 inspections')).toBeVisible();
      await page.getByRole('radio', { name: 'CSV' }).click();
      const projectRegister = await downloadFile(page, 'Download CSV');
      expect(projectRegister.content.toString().match(/S-0\d/g).sort()).toEqual(['S-01', 'S-02']);
    },
  );
}
