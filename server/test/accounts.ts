import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createApiClient } from './apiClient';

export const TEST_PASSWORD = 'test-password-1';

export function createEmailAddress() {
  return `${randomUUID()}@example.com`;
}

export function getLinkToken(linkUrl) {
  return linkUrl.split('/').at(-1);
}

function createAccount(serverUrl, { status, body }) {
  assert.equal(status, 201, JSON.stringify(body));
  return { ...body, ...createApiClient(serverUrl, body.accessToken) };
}

/** Returns the manager: `{ user, accessToken, refreshToken }` and a signed-in API client. */
export async function signUpCompany({ url }, fields = {}) {
  const response = await createApiClient(url).post('/auth/signup', {
    name: 'Test Manager',
    companyName: 'Test Scaffolding',
    email: createEmailAddress(),
    password: TEST_PASSWORD,
    ...fields,
  });
  return createAccount(url, response);
}

export function lookUpInvite({ url }, { inviteUrl }) {
  return createApiClient(url).post('/auth/invite/lookup', { token: getLinkToken(inviteUrl) });
}

export function acceptInvite({ url }, { inviteUrl }, name = 'Test Inspector') {
  const request = { token: getLinkToken(inviteUrl), name, password: TEST_PASSWORD };
  return createApiClient(url).post('/auth/invite/accept', request);
}

/** Invites a member to the company of `manager`, accepts the invite and returns the member. */
export async function addMember(
  { url },
  manager,
  { role = 'inspector', name, email = createEmailAddress() } = {},
) {
  const invite = await manager.post('/invites', { email, role });
  assert.equal(invite.status, 201, JSON.stringify(invite.body));
  return createAccount(url, await acceptInvite({ url }, invite.body, name));
}

export function signIn({ url }, email, password = TEST_PASSWORD, headers = {}) {
  return createApiClient(url).post('/auth/login', { email, password }, headers);
}

export function refreshSession({ url }, { refreshToken }) {
  return createApiClient(url).post('/auth/refresh', { refreshToken });
}
