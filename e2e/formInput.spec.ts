import { createImage, createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { addPhotos, submitForm } from './support/flows';
import { getControl, getField } from './support/locators';
import { signIn, submitSignInForm } from './support/signIn';

/** Submits each `[value, expectedMessage?]`, and expects the messages inline and the values kept. */
async function expectInlineErrors(page, fieldsByLabel, submitLabel) {
  const fields = Object.entries(fieldsByLabel);
  await submitForm(
    page,
    Object.fromEntries(fields.map(([label, [value]]) => [label, value])),
    submitLabel,
  );
  for (const [label, [value, expectedMessage]] of fields) {
    if (expectedMessage)
      await expect(getField(page, label)).toHaveAccessibleDescription(expectedMessage);
    await expect(getField(page, label)).toHaveValue(value);
  }
}

test('sign-in times out after 15 s, and a retry accepts the email in any case', async ({
  page,
  manager,
}) => {
  await page.route('**/api/auth/login', () => undefined, { times: 1 });
  await page.goto('/sign-in');

  const submittedAt = Date.now();
  await submitSignInForm(page, ` ${manager.user.email.toUpperCase()} `);
  await expect(page.getByRole('alert')).toHaveText(
    'Putlog took too long to answer. Check your connection and try again.',
    { timeout: 25_000 },
  );
  expect(Date.now() - submittedAt).toBeGreaterThanOrEqual(15_000);

  await getControl(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('the sign-up form shows errors inline and keeps its content', async ({ page, manager }) => {
  await page.goto('/sign-up');
  await expectInlineErrors(
    page,
    {
      'Your name': ['  ', 'Enter your name'],
      'Company name': ['Test Scaffolding'],
      Email: ['name@', 'Enter an email address like name@company.com'],
      Password: ['short', 'Use at least 8 characters'],
    },
    'Start free trial',
  );
  await expectInlineErrors(
    page,
    {
      'Your name': ['Test Manager'],
      Email: [manager.user.email.toUpperCase(), /already has a Putlog account/],
      Password: ['long-enough-password'],
    },
    'Start free trial',
  );
});

test('the project form shows errors inline, and special characters stay text', async ({
  page,
  manager,
}) => {
  const name = '=1+1 <b>Gerüst</b> 100%_ 🏗';
  await createScaffold(manager);
  await signIn(page, manager, '/projects/new');
  await expectInlineErrors(
    page,
    {
      'Project name': ['x'.repeat(121), 'Use 120 characters or fewer'],
      'Inspection interval (days)': ['45', 'Enter a number of days from 1 to 30'],
      Client: ['Example\0Construction', /hidden character/],
      Pin: ['by the river', /Enter coordinates like/],
    },
    'Save project',
  );

  await submitForm(
    page,
    { 'Project name': name, 'Inspection interval (days)': ' 14 ', Client: '', Pin: '' },
    'Save project',
  );
  await expect(page.getByRole('heading', { name })).toBeVisible();

  await page.goto('/projects');
  await expect(getControl(page, /Riverside Block A/)).toBeVisible();
  for (const query of ['%', '_', '<b>', 'GERUST', '🏗']) {
    await page.getByLabel('Search name, client or site').fill(query);
    await expect(getControl(page, /Riverside Block A/)).toBeHidden();
    await expect(page.getByText(name)).toBeVisible();
  }
});

test('the scaffold form shows a duplicate reference and an unknown tag inline', async ({
  page,
  manager,
}) => {
  await createScaffold(manager);
  await signIn(page, manager, '/scaffolds/new');
  await expectInlineErrors(
    page,
    {
      Reference: ['s-01 ', /^This project already has a scaffold with that reference\. Dismantled/],
      Location: ['East elevation'],
    },
    'Save scaffold',
  );
  await expectInlineErrors(
    page,
    { Reference: ['S-02'], 'Tag code': ['00000-00000', /Tag not recognised/] },
    'Save scaffold',
  );
});

test(
  'the inspection form keeps its content on an error, and resizes a photo before queueing',
  { tag: '@desktop' },
  async ({ page, manager }) => {
    const scaffold = await createScaffold(manager);

    await signIn(page, manager, `/scaffolds/${scaffold.id}/inspect`);

    await submitForm(page, { Comments: 'Two ties loose' }, 'Save inspection');
    await expect(page.getByText('Choose Safe, Unsafe or Incomplete')).toBeVisible();
    await addPhotos(page, [Buffer.from('plain text')]);
    await expect(page.getByText('That file could not be read as a photo')).toBeVisible();
    await addPhotos(page, [await createImage({ width: 2400, height: 3200 }).jpeg().toBuffer()]);

    const storedPhoto = page.locator('img[src^="blob:"]');
    await expect(storedPhoto).toHaveJSProperty('naturalHeight', 1600);
    await expect(storedPhoto).toHaveJSProperty('naturalWidth', 1200);
    await expect(getField(page, 'Comments')).toHaveValue('Two ties loose');
  },
);
