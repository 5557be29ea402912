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

/** Invites a member to the company of `manager`, accepts the invite and returns the member. */
export async function addMember(
  { url },
  manager,
  { role = 'inspector', name = 'Test Inspector', email = createEmailAddress() } = {},
) {
  const invite = await manager.post('/invites', { email, role });
  assert.equal(invite.status, 201, JSON.stringify(invite.body));
  const response = await createApiClient(url).post('/auth/invite/accept', {
    token: getLinkToken(invite.body.inviteUrl),
    name,
    password: TEST_PASSWORD,
  });
  return createAccount(url, response);
}
