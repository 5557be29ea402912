import { signUpCompany, TEST_PASSWORD } from '@putlog/server/test/accounts';
import { screen } from '@testing-library/react-native';
import { createPhone, fillField, pressControl, renderApp, server } from '../../../test/renderApp';

it('stores the new refresh token after a password change, and keeps saving', async () => {
  const manager = await signUpCompany(server);
  const phone = await createPhone(manager);
  await renderApp(phone);
  await pressControl('Settings');

  await pressControl(/Change password/);
  await fillField('Current password', TEST_PASSWORD);
  await fillField('New password', 'test-password-2');
  await pressControl('Save password');
  await screen.findByText('Password changed');
  const refreshToken = await phone.tokenStore.readRefreshToken();
  expect(refreshToken).not.toBe(manager.refreshToken);
  expect((await manager.post('/auth/refresh', { refreshToken })).status).toBe(200);

  await pressControl(/Company settings/);
  await fillField('Search city or country', 'dublin');
  await pressControl(/Dublin, Ireland/);
  await pressControl('Save settings');
  await screen.findByText('Company settings saved');
  expect((await manager.get('/sync/tags')).body.company.timeZone).toBe('Europe/Dublin');
});
