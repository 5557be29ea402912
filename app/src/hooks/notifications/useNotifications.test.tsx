import { addMember, signUpCompany } from '@putlog/server/test/accounts';
import { createScaffold, recordInspection } from '@putlog/server/test/scaffolds';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  createPhone,
  findStatusText,
  pressControl,
  renderApp,
  server,
  setConnected,
} from '../../../test/renderApp';

let manager, inspector, scaffold, phone;

beforeEach(async () => {
  manager = await signUpCompany(server);
  scaffold = await createScaffold(manager);
  inspector = await addMember(server, manager);
  phone = await createPhone(inspector);
});

it('asks for the permission from Alerts, then delivers a notification that opens the scaffold', async () => {
  const { pushGateway } = phone;
  await renderApp(phone);
  await pressControl('Alerts');
  await screen.findByText('No alerts yet');
  expect(pushGateway.permission).toBe('undetermined');
  await pressControl('Turn on notifications');
  await waitFor(() => expect(screen.queryByText('Get alerts on this device')).toBeNull());

  await recordInspection(server, manager, scaffold, { result: 'unsafe' });
  await setConnected(phone, true);
  await waitFor(() =>
    expect(pushGateway.shownNotifications).toMatchObject([{ title: 'S-01 was marked Unsafe' }]),
  );

  await act(async () => pushGateway.pressNotification(pushGateway.shownNotifications[0]));
  await findStatusText('Unsafe');
});

it('keeps the scheduled reminders when the app closes, and clears them at sign-out', async () => {
  const { pushGateway } = phone;
  pushGateway.permission = 'granted';
  await recordInspection(server, manager, scaffold);
  await renderApp(phone);
  await waitFor(() => expect(pushGateway.scheduledNotifications).toHaveLength(2));

  await act(async () => screen.unmount());
  expect(pushGateway.scheduledNotifications).toHaveLength(2);

  await renderApp(phone);
  await manager.patch(`/members/${inspector.user.id}`, { active: false });
  await setConnected(phone, true);
  await waitFor(() => expect(pushGateway.scheduledNotifications).toEqual([]));
});
