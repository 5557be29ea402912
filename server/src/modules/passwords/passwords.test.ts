import { DAY_MS, toTimestamp } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  addMember,
  createEmailAddress,
  refreshSession,
  signIn,
  signUpCompany,
  TEST_PASSWORD,
} from '../../../test/accounts';
import { getReceivedEmails } from '../../../test/emails';
import { raceRequests } from '../../../test/races';
import { getOutcome } from '../../../test/responses';
import { setUpTestServer } from '../../../test/testServer';
import { passwordResets } from '../../database/schema/accounts';

const NEW_PASSWORD = 'test-password-2';
const server = setUpTestServer();

const resetPassword = (token, password = NEW_PASSWORD) =>
  server.post('/auth/password/reset', { token, password });

async function requestResetToken({ email }) {
  await server.post('/auth/password/forgot', { email: ` ${email.toUpperCase()} ` });
  const { text } = (await getReceivedEmails(server, email)).at(-1);
  return /http:\/\/putlog\.example\.com\/reset-password\/([\w-]+)/.exec(text)[1];
}

describe('password reset', () => {
  it('replaces the password, signs in and revokes the other sessions', async () => {
    const manager = await signUpCompany(server);
    const token = await requestResetToken(manager.user);
    expect((await server.post('/auth/password/lookup', { token })).body).toEqual({
      email: manager.user.email,
    });
    expect(getOutcome(await resetPassword(token, 'short'))).toBe('400 VALIDATION_FAILED');

    const { body: session } = await resetPassword(token);

    expect(getOutcome(await refreshSession(server, session))).toBe('200');
    expect(getOutcome(await refreshSession(server, manager))).toBe('401 REFRESH_TOKEN_INVALID');
    expect(getOutcome(await signIn(server, manager.user.email, TEST_PASSWORD))).toBe(
      '401 CREDENTIALS_INVALID',
    );
    expect(getOutcome(await signIn(server, manager.user.email, NEW_PASSWORD))).toBe('200');
  });

  it('accepts one of several concurrent uses of a link', async () => {
    const { user } = await signUpCompany(server);
    const token = await requestResetToken(user);

    const outcomes = await raceRequests(server, { table: 'users', id: user.id }, () =>
      Array.from({ length: 3 }, () => resetPassword(token).then(getOutcome)),
    );

    expect(outcomes.sort()).toEqual(['200', '410 LINK_USED', '410 LINK_USED']);
  });

  it('refuses an unknown link, an expired one and one older than the password', async () => {
    const { user } = await signUpCompany(server);
    const expiredToken = await requestResetToken(user);
    await server.database
      .update(passwordResets)
      .set({ expiresAt: toTimestamp(Date.now()) })
      .where(eq(passwordResets.userId, user.id));
    expect(getOutcome(await resetPassword(expiredToken))).toBe('410 LINK_EXPIRED');
    expect(getOutcome(await resetPassword('unknown'))).toBe('404 LINK_INVALID');

    const olderToken = await requestResetToken(user);
    await resetPassword(await requestResetToken(user));
    expect(getOutcome(await resetPassword(olderToken))).toBe('410 LINK_EXPIRED');
  });

  it('sends nothing to an unknown or deactivated address, with the same response', async () => {
    const manager = await signUpCompany(server);
    const { user } = await addMember(server, manager);
    const token = await requestResetToken(user);
    await manager.patch(`/members/${user.id}`, { active: false });
    const emailCount = server.mailer.sentEmails.length;

    for (const email of [user.email, createEmailAddress()]) {
      const { body } = await server.post('/auth/password/forgot', { email });
      expect(body).toEqual({ isEmailEnabled: true, supportEmail: 'support@example.com' });
    }
    await server.runQueuedJobs();
    expect(server.mailer.sentEmails).toHaveLength(emailCount);
    expect(getOutcome(await resetPassword(token))).toBe('403 USER_DEACTIVATED');
  });

  it('limits requests for one address', async () => {
    const email = createEmailAddress();

    const outcomes = await Promise.all(
      Array.from({ length: 11 }, () =>
        server.post('/auth/password/forgot', { email }).then(getOutcome),
      ),
    );

    expect(outcomes.filter((outcome) => outcome !== '200')).toEqual(['429 RATE_LIMITED']);
  });
});

describe('POST /auth/password/change', () => {
  it('keeps the session when currentPassword is incorrect', async () => {
    const manager = await signUpCompany(server);

    const { status, body } = await manager.post('/auth/password/change', {
      currentPassword: 'wrong-password',
      newPassword: NEW_PASSWORD,
    });

    expect(status).toBe(400);
    expect(body.error.details).toMatchObject([{ path: 'currentPassword' }]);
    expect(getOutcome(await refreshSession(server, manager))).toBe('200');
  });

  it('replaces every session with a new one, also while read-only', async () => {
    const manager = await signUpCompany(server);
    server.clock.advanceBy(15 * DAY_MS);

    const { body: session } = await manager.post('/auth/password/change', {
      currentPassword: TEST_PASSWORD,
      newPassword: NEW_PASSWORD,
    });

    expect(getOutcome(await refreshSession(server, manager))).toBe('401 REFRESH_TOKEN_INVALID');
    expect(getOutcome(await refreshSession(server, session))).toBe('200');
    expect(getOutcome(await signIn(server, manager.user.email, NEW_PASSWORD))).toBe('200');
  });
});
