import { DAY_MS, formatTagCode, getTagPayload, MINUTE_MS, toTimestamp } from '@putlog/domain';
import { signUpCompany } from '@putlog/server/test/accounts';
import { createScaffold, createTagCodes, recordInspection } from '@putlog/server/test/scaffolds';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { createErrorResponse } from '../../test/network';
import {
  advanceTimers,
  createPhone,
  fillField,
  findStatusText,
  pressControl,
  renderApp,
  scanTag,
  server,
  setConnected,
} from '../../test/renderApp';
import { getInspections } from '../../test/serverState';

let manager, scaffold, phone;

beforeEach(async () => {
  manager = await signUpCompany(server);
  scaffold = await createScaffold(manager);
  phone = await createPhone(manager);
});

async function openScaffold() {
  await pressControl('Scan');
  await scanTag(phone, scaffold.currentTagCode);
}

async function saveInspection(result, photoCount = 0) {
  await pressControl('New inspection');
  await pressControl(result);
  await pressControl('Tick all');
  if (photoCount > 0) {
    phone.photoCapture.photoCount = photoCount;
    await pressControl('Take photo');
  }
  await pressControl('Save inspection');
}

describe('scanning', () => {
  it('records a Safe inspection in four taps and returns to the camera', async () => {
    await renderApp(phone);
    await openScaffold();
    await findStatusText('Incomplete');

    await saveInspection('Safe');

    await findStatusText('Safe');
    await screen.findByText('Sent to the office');
    expect(await getInspections(manager, scaffold)).toMatchObject([
      { result: 'safe', lat: expect.any(Number) },
    ]);
    expect(phone.qrScanner.isActive()).toBe(false);
    await pressControl('Scan next tag');
    expect(phone.qrScanner.isActive()).toBe(true);
  });

  it('saves without coordinates, and says so, when the position is 2 hours old', async () => {
    const measuredAt = phone.deviceClock.getTime() - 120 * MINUTE_MS;
    const position = { lat: 53.8, lng: -1.5, accuracyMetres: 8, measuredAt };
    phone.locationProvider.getCurrentPosition = () =>
      Promise.resolve({ status: 'found', position });
    await renderApp(phone);
    await openScaffold();
    await pressControl('New inspection');
    await screen.findByText(/will save without coordinates/);

    await pressControl('Unsafe');
    await pressControl('Save inspection');

    await screen.findByText('Saved without coordinates');
    await screen.findByText('Sent to the office');
    expect(await getInspections(manager, scaffold)).toMatchObject([{ lat: null, lng: null }]);
  });

  it('warns on the scaffold when an Unsafe result was left as a draft', async () => {
    await renderApp(phone);
    await openScaffold();
    await pressControl('New inspection');
    await pressControl('Unsafe');
    await pressControl('Close');

    expect(
      await screen.findByText('Your Unsafe inspection of S-01 is not saved yet'),
    ).toBeOnTheScreen();
  });

  it('looks up and navigates once for 30 frames, and scans again after Back', async () => {
    const tagCode = scaffold.currentTagCode;
    await renderApp(phone);
    await pressControl('Scan');

    for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
      await act(async () => {
        for (let frameIndex = 0; frameIndex < 10; frameIndex++) {
          phone.qrScanner.emitFrame(['https://example.com', getTagPayload(tagCode)]);
        }
      });
    }

    await screen.findByText('Scaffold added and tag linked');
    expect(phone.countRequests(`/tags/${tagCode}`)).toBe(1);
    expect(phone.haptics.signals).toEqual(['success']);
    await pressControl('Back');
    expect(screen.getByText('Point at a tag')).toBeOnTheScreen();
    await scanTag(phone, tagCode);
    await findStatusText('Incomplete');
  });

  it.each([
    ['absent', 'No camera was found on this device'],
    ['denied', 'Putlog is not allowed to use the camera'],
    ['failed', 'The camera could not be opened'],
    ['pending', 'The camera is taking too long to start'],
  ])(
    'offers manual entry with the reason when the camera is %s',
    async (outcome, expectedReason) => {
      phone.qrScanner.startupOutcome = outcome;
      await renderApp(phone);
      await pressControl('Scan');
      await advanceTimers(outcome === 'pending' ? 8000 : 0);
      expect(screen.getByText(expectedReason)).toBeOnTheScreen();

      const typedCode = ` ${formatTagCode(scaffold.currentTagCode).toLowerCase()} `;
      await fillField('Tag code', typedCode);
      await pressControl('Look up tag');

      await findStatusText('Incomplete');
    },
  );

  it('shows all three inspections under a replacement tag, and the old tag as retired', async () => {
    for (let index = 0; index < 3; index++) await recordInspection(server, manager, scaffold);
    const [newTagCode] = await createTagCodes(manager, 1);
    await renderApp(phone);
    await openScaffold();

    await pressControl('Replace tag');
    await pressControl(/^Lost/);
    await pressControl('Scan new tag');
    await scanTag(phone, newTagCode);
    await pressControl('Continue');
    await pressControl('Replace tag');
    await screen.findByText('Tag replaced: lost');

    await pressControl('Back');
    await scanTag(phone, newTagCode);
    expect(await screen.findAllByText('Inspected: Safe')).toHaveLength(3);
    await pressControl('Back');
    await scanTag(phone, scaffold.currentTagCode);
    await screen.findByText('This tag was retired');
  });
});

describe('offline', () => {
  it('keeps an inspection with two photos across a restart, and sends it on reconnection', async () => {
    phone.locationProvider.status = 'pending';
    await renderApp(phone);
    await openScaffold();
    await screen.findByText('Scaffold added and tag linked');
    await setConnected(phone, false);
    await saveInspection('Unsafe', 2);
    await screen.findByText('Saved without coordinates');

    screen.unmount();
    await renderApp(phone);
    await openScaffold();
    await findStatusText('Pending sync');
    await screen.findByText('Scaffold added and tag linked');
    expect(screen.getByText('The office has not been told yet')).toBeOnTheScreen();
    expect(phone.instanceCoordinator.closeGuardCount).toBe(1);
    const historyRow = screen.getByText('Inspected: Unsafe');

    await setConnected(phone, true);

    await waitFor(() => expect(screen.queryAllByText(/Pending sync|of 2 photos/).length).toBe(0));
    expect((await getInspections(manager, scaffold))[0].photos).toHaveLength(2);
    expect(phone.instanceCoordinator.closeGuardCount).toBe(0);
    // The same element, so the entry was never absent between the queue and the fetched history.
    expect(historyRow).toBeOnTheScreen();
  });

  it('uploads on the backoff timer when the server returns without a connectivity event', async () => {
    await renderApp(phone);
    await setConnected(phone, false, { shouldNotify: false });
    await openScaffold();
    await saveInspection('Safe');
    await findStatusText('Pending sync');
    phone.blockedUrls.add('/sync/tags');

    await setConnected(phone, true, { shouldNotify: false });
    await advanceTimers(60_000);

    await screen.findByText('Sent to the office');
    expect(await getInspections(manager, scaffold)).toHaveLength(1);
  });

  it('reports a missing photo file on the Sync screen until the user skips it', async () => {
    await renderApp(phone);
    await openScaffold();
    await setConnected(phone, false);
    await saveInspection('Safe', 3);
    await pressControl(/^Saved on this device/);
    await phone.photoFileStore.deleteFile([...phone.photoFileStore.dataUrisByPhotoId.keys()][0]);
    await setConnected(phone, true, { shouldNotify: false });

    await pressControl('Sync now');

    await screen.findByText('Inspection sent · 2 of 3 photos');
    expect(screen.getByText(/A photo is no longer on this device/)).toBeOnTheScreen();
    await pressControl('Skip unsent photos of S-01');
    await pressControl('Skip photos');
    await screen.findByText('Everything sent');
  });

  it('shows a rejected Safe as a record, not a status, and says what to do next', async () => {
    const sendRequest = phone.httpAdapter;
    phone.httpAdapter = (config) =>
      config.url === '/inspections'
        ? createErrorResponse(server, 'NOT_FOUND')
        : sendRequest(config);
    await renderApp(phone);
    await openScaffold();
    await saveInspection('Safe');
    await screen.findByText('Kept on this device');
    screen.unmount();
    await renderApp(phone);

    await screen.findByText('Choose View to see why and what to do.');
    await pressControl('View sync');

    await screen.findByText(/Choose Retry\. If that fails, record a new inspection/);
    const cardLink = screen.getByRole('link', { name: /Recorded: Safe/ });
    expect(within(cardLink).queryByText('Safe')).toBeNull();
  });

  it('turns an open scaffold to Expired on the clock tick', async () => {
    const dueAt = Date.now() + 5 * MINUTE_MS;
    await recordInspection(server, manager, scaffold, {
      inspectedAt: toTimestamp(dueAt - 7 * DAY_MS),
    });
    await renderApp(phone);
    await openScaffold();
    await screen.findByText('Inspected: Safe');
    await setConnected(phone, false);
    await findStatusText('Safe');

    phone.deviceClock.offsetMs += 6 * MINUTE_MS;
    await advanceTimers(10_000);

    expect(screen.getByText('Expired')).toBeOnTheScreen();
  });
});

it.each([
  ['incomplete', 'Do not use. It is now Incomplete.'],
  ['safe', /^Inspected again/],
])('describes an Unsafe alert after a later %s result as %s', async (result, expectedText) => {
  await recordInspection(server, manager, scaffold, { result: 'unsafe' });
  await recordInspection(server, manager, scaffold, { result });
  await renderApp(phone);

  await pressControl(/^Alerts/);

  await screen.findByText('S-01 was marked Unsafe');
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('replaces the warning of an alert whose scaffold was dismantled', async () => {
  await recordInspection(server, manager, scaffold, { result: 'unsafe' });
  await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
  await renderApp(phone);

  await pressControl(/^Alerts/);

  await screen.findByText('It has since been dismantled.');
  expect(screen.queryByText(/Do not use until/)).toBeNull();
});
