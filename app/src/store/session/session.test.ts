import { HOUR_MS } from '@putlog/domain';
import { addMember, createEmailAddress, TEST_PASSWORD } from '@putlog/server/test/accounts';
import { createScaffold } from '@putlog/server/test/scaffolds';
import { setUpTestCompany } from '@putlog/server/test/testCompany';
import { beforeEach, expect, it } from 'vitest';
import {
  createProject,
  lookUpTag,
  markJobTitleAsked,
  restoreSession,
  selectAppearance,
  selectCompany,
  selectSession,
  selectWasJobTitleAsked,
  setAppearance,
  signIn,
  signOut,
  signUp,
  syncNow,
} from '..';
import { createDevice } from '../../../test/device';
import { createErrorResponse, delayNextResponse, timeOutRequest } from '../../../test/network';
import { advanceTime, getInspections } from '../../../test/serverState';

const UNKNOWN_TAG_CODE = '0000000000';

const { server, manager, inspector } = setUpTestCompany();
let device;

beforeEach(async () => {
  device = await createDevice(server, inspector);
});

function getSessionStatus(instance = device) {
  return instance.select(selectSession).status;
}

/** Answers 401 to every request that precedes the first refresh. */
function expireAccessToken() {
  device.interceptRequest = () =>
    device.countRequests('/auth/refresh') === 0
      ? createErrorResponse(server, 'ACCESS_TOKEN_INVALID')
      : null;
}

it('signs up in the time zone of the device, and revokes the refresh token on sign-out', async () => {
  device = await createDevice(server);
  await device.dispatch(syncNow());
  expect(device.requests).toEqual([]);

  const credentials = { email: createEmailAddress(), password: TEST_PASSWORD };
  await device.dispatch(signUp({ ...credentials, name: 'Test Manager', companyName: 'Test' }));
  await device.dispatch(syncNow());
  expect(device.select(selectCompany).timeZone).toBe('Europe/Warsaw');

  const refreshToken = await device.services.tokenStore.readRefreshToken();
  const logoutHandled = delayNextResponse(device, '/auth/logout');
  await device.dispatch(signOut());
  await logoutHandled;
  expect((await server.post('/auth/refresh', { refreshToken })).status).toBe(401);
});

it('refreshes once for five simultaneous 401s', async () => {
  expireAccessToken();

  const results = await Promise.all(
    Array.from({ length: 5 }, () => device.dispatch(lookUpTag(UNKNOWN_TAG_CODE))),
  );

  expect(results).toEqual(Array(5).fill({ outcome: 'notRecognised' }));
  expect(device.countRequests(UNKNOWN_TAG_CODE)).toBe(10);
  expect(device.countRequests('/auth/refresh')).toBe(1);
});

it('stays signed in after a refresh timeout, a keychain error and a 403 for the role', async () => {
  advanceTime(server, HOUR_MS);
  device.interceptRequest = timeOutRequest;
  await device.dispatch(syncNow());
  expect(device.requests.at(-1)).toMatchObject({ url: '/auth/refresh', timeout: 15_000 });

  const { tokenStore } = device.services;
  const { readRefreshToken } = tokenStore;
  tokenStore.readRefreshToken = () => Promise.reject(new Error('keystore is locked'));
  await device.restoreConnection();
  tokenStore.readRefreshToken = readRefreshToken;

  await expect(device.dispatch(createProject({ name: 'Refused' }))).rejects.toMatchObject({
    code: 'MANAGER_ROLE_REQUIRED',
  });
  // Waits for the storage lock, which a sign-out in progress would hold.
  await device.dispatch(restoreSession());
  expect(getSessionStatus()).toBe('signedIn');
});

it('signs out on a second 401 after the refresh', async () => {
  device.interceptRequest = ({ url }) =>
    url === '/auth/refresh' ? null : createErrorResponse(server, 'ACCESS_TOKEN_INVALID');

  await device.dispatch(syncNow());

  await expect.poll(() => device.select(selectSession).notice?.reason).toBe('expired');
  expect(device.countRequests('/auth/refresh')).toBe(1);
});

it.each([
  ['is refused', () => 'revoked-token'],
  ['belongs to another user', () => manager.refreshToken],
])('signs out and sends nothing when the refresh token %s', async (_title, getRefreshToken) => {
  const scaffold = await createScaffold(manager);
  await device.dispatch(syncNow());
  device.setConnected(false);
  await device.inspectScaffold(scaffold);
  await device.services.tokenStore.writeRefreshToken(getRefreshToken());
  await device.restartApp();

  await device.restoreConnection();

  await expect.poll(() => device.select(selectSession).notice?.reason).toBe('expired');
  expect(await getInspections(manager, scaffold)).toEqual([]);
  expect(device.getStoredKeys('queue/')).toHaveLength(1);
});

it('tells a deactivated user how many inspections are unsent, until the next sign-in', async () => {
  const member = await addMember(server, manager);
  const scaffold = await createScaffold(manager);
  device = await createDevice(server, member);
  await manager.patch(`/members/${member.user.id}`, { active: false });

  await device.inspectScaffold(scaffold, { result: 'unsafe' });
  await device.dispatch(syncNow());

  const notice = { reason: 'deactivated', unsentCount: 1, unsentUnsafeCount: 1 };
  await expect.poll(() => device.select(selectSession)).toEqual({ status: 'signedOut', notice });
  await device.restartApp();
  expect(device.select(selectSession).notice).toEqual(notice);

  await device.dispatch(signIn({ email: manager.user.email, password: TEST_PASSWORD }));
  await device.dispatch(signOut());
  await device.restartApp();
  expect(device.select(selectSession).notice).toBeNull();
});

it('signs every tab out offline, clears the cache and ignores a late response', async () => {
  const tab = await device.openTab();
  await createScaffold(manager);
  const sync = device.dispatch(syncNow());
  const deliverResponse = await delayNextResponse(device, '/sync/tags');
  device.setConnected(false);

  await device.dispatch(signOut());
  deliverResponse();
  await sync;

  await expect.poll(() => getSessionStatus(tab)).toBe('signedOut');
  expect(device.select(selectCompany)).toBeNull();
  expect(device.getStoredKeys('cache/')).toEqual([]);
  // A browser keeps its cookie after an offline sign-out.
  await device.services.tokenStore.writeRefreshToken(inspector.refreshToken);
  await device.restartApp();
  expect(getSessionStatus()).toBe('signedOut');
});

it('stays signed in until the stored session is removed', async () => {
  const statuses = [];
  device.beforeOperation = (name, key) => {
    if (name === 'removeItem' && key === 'session') statuses.push(getSessionStatus());
  };

  await device.dispatch(signOut());

  expect([...statuses, getSessionStatus()]).toEqual(['signedIn', 'signedOut']);
});

it('clears the cache and keeps the queue at the start after a kill during sign-out', async () => {
  const scaffold = await createScaffold(manager);
  await device.dispatch(syncNow());
  device.setConnected(false);
  await device.inspectScaffold(scaffold);
  device.beforeOperation = (name, key) => {
    if (name === 'removeItem' && key.startsWith('cache/')) device.killApp();
  };
  await device.dispatch(signOut());
  expect(device.getStoredKeys('cache/')).not.toEqual([]);

  await device.restartApp();

  expect(getSessionStatus()).toBe('signedOut');
  expect(device.getStoredKeys('cache/')).toEqual([]);
  expect(device.getStoredKeys('queue/')).toHaveLength(1);
});

it('does not start the session while the stored queue cannot be read', async () => {
  device.beforeOperation = (name) =>
    name === 'getAllKeys' && Promise.reject(new Error('I/O error'));
  const tab = await device.openTab();
  expect(getSessionStatus(tab)).toBe('restoreFailed');

  device.beforeOperation = null;
  await tab.dispatch(restoreSession());
  expect(getSessionStatus(tab)).toBe('signedIn');
});

it('shares the preferences between tabs and keeps them across a restart', async () => {
  const tab = await device.openTab();
  await device.dispatch(markJobTitleAsked());
  await device.dispatch(setAppearance('dark'));
  await expect.poll(() => tab.select(selectAppearance)).toBe('dark');

  await device.restartApp();

  expect(device.select(selectAppearance)).toBe('dark');
  expect(device.select(selectWasJobTitleAsked)).toBe(true);
});
