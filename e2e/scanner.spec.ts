import { getTagPayload } from '@putlog/domain';
import { signUpCompany } from '@putlog/server/test/accounts';
import { createScaffold } from '@putlog/server/test/scaffolds';
import { expect, test } from './support/fixtures';
import { submitTagCode } from './support/flows';
import { getControl, getField } from './support/locators';
import { signIn } from './support/signIn';

const getScaffoldHeading = (page, name = 'S-01') => page.getByRole('heading', { name });

test('a tag beside a foreign QR code causes one lookup, and scanning resumes after Back', async ({
  page,
  manager,
  camera,
}) => {
  const firstScaffold = await createScaffold(manager);
  const secondScaffold = await createScaffold(manager, {
    ref: 'S-02',
    projectId: firstScaffold.projectId,
  });
  const lookupCodes = [];
  page.on('request', (request) => lookupCodes.push(...request.url().split('/api/tags/').slice(1)));
  await camera.showQrCodes('https://example.com/hire', getTagPayload(firstScaffold.currentTagCode));
  await signIn(page, manager);
  const streams = await page.evaluateHandle(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    const streams = [];
    mediaDevices.getUserMedia = async (constraints) => {
      streams.push(await getUserMedia(constraints));
      return streams.at(-1);
    };
    return streams;
  });

  await getControl(page, 'Scan').click();
  await expect(getScaffoldHeading(page)).toBeVisible();
  await expect
    .poll(() => streams.evaluate((list) => list.map(({ active }) => active)))
    .toEqual([false]);
  await camera.showQrCodes(getTagPayload(secondScaffold.currentTagCode));
  await page.goBack();

  await expect(getScaffoldHeading(page, 'S-02')).toBeVisible();
  await expect
    .poll(() => lookupCodes)
    .toEqual([firstScaffold.currentTagCode, secondScaffold.currentTagCode]);
  await expect(page.getByText('Tag not recognised')).toHaveCount(0);
});

test("another company's tag is not recognised", async ({ page, server, manager, camera }) => {
  const foreignScaffold = await createScaffold(await signUpCompany(server));
  await camera.showQrCodes(getTagPayload(foreignScaffold.currentTagCode));
  await signIn(page, manager);

  await getControl(page, 'Scan').click();

  await expect(page.getByText('Tag not recognised')).toBeVisible();
});

test('the Torch button switches the light of a camera that has one', async ({
  page,
  manager,
  camera,
}) => {
  await camera.showQrCodes();
  await signIn(page, manager);
  // Chromium's fake camera has no torch.
  const torchStates = await page.evaluateHandle(() => {
    const states = [];
    MediaStreamTrack.prototype.getCapabilities = () => ({ torch: true });
    MediaStreamTrack.prototype.applyConstraints = async ({ advanced }) =>
      states.push(advanced[0].torch);
    return states;
  });

  await getControl(page, 'Scan').click();
  await getControl(page, 'Torch').click();
  await getControl(page, 'Torch off').click();

  await expect.poll(() => torchStates.jsonValue()).toEqual([false, true, false]);
});

test('an absent, failing or never ready camera leads to manual entry with the reason', async ({
  page,
  manager,
}) => {
  await page.clock.install();
  await signIn(page, manager);

  for (const [errorName, expectedReason] of [
    ['NotFoundError', 'No camera was found on this device'],
    ['NotReadableError', 'The camera could not be opened'],
    [null, 'The camera is taking too long to start'],
  ]) {
    await page.evaluate((errorName) => {
      navigator.mediaDevices.getUserMedia = async () => {
        if (errorName) throw new DOMException('Simulated failure', errorName);
        // A canvas that is never drawn on yields no frame.
        return document.createElement('canvas').captureStream();
      };
    }, errorName);
    await getControl(page, 'Scan').click();
    await expect(async () => {
      await page.clock.fastForward(10_000);
      expect(await page.getByText(expectedReason).isVisible()).toBe(true);
    }).toPass();
    await expect(getField(page, 'Tag code')).toBeVisible();
    await getControl(page, 'Close scanner').click();
  }
});

test('every spelling of a typed code opens the same scaffold', async ({
  page,
  server,
  manager,
}) => {
  const { currentTagId } = await createScaffold(manager);
  await server.database.$client.query(`update tags set code = '7KQ2M9XD01' where id = $1`, [
    currentTagId,
  ]);
  await signIn(page, manager);
  await getControl(page, 'Scan').click();

  await submitTagCode(page, '7KQ2M');
  await expect(getField(page, 'Tag code')).toHaveAccessibleDescription(
    'Enter the 10 letters and numbers printed on the tag',
  );

  for (const typedCode of [' 7kq2m-9xd01 ', 'TAG:7KQ2M9XD01', '7KQ2M 9XDOl']) {
    await submitTagCode(page, typedCode);
    await expect(getScaffoldHeading(page)).toBeVisible();
    await page.goBack();
  }
});
