import { DAY_MS, MINUTE_MS, toTimestamp } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import {
  createEmailAddress,
  refreshSession,
  signIn,
  signUpCompany,
  TEST_PASSWORD,
} from '../../../test/accounts';
import { createApiClient } from '../../../test/apiClient';
import { getOutcome } from '../../../test/responses';
import { setUpTestServer } from '../../../test/testServer';
import { companies, refreshTokens, users } from '../../database/schema/accounts';
import { tags } from '../../database/schema/tags';

const server = setUpTestServer({
  settings: { publicUrl: 'https://putlog.example.com', trustedProxies: ['127.0.0.1'] },
});

const decodeClaims = (token) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

describe('POST /auth/signup', () => {
  it('creates a manager, a 14-day trial and 24 tags', async () => {
    const { user } = await signUpCompany(server, {
      companyName: ' Gerüst 100% ',
      timeZone: 'Europe/Berlin',
    });

    const [company] = await server.database
      .select()
      .from(companies)
      .where(eq(companies.id, user.companyId));
    expect(user).toMatchObject({ role: 'manager', active: true });
    expect(company).toMatchObject({
      name: 'Gerüst 100%',
      subState: 'trial',
      timeZone: 'Europe/Berlin',
    });
    expect(Date.parse(company.trialEndsAt) - Date.parse(company.createdAt)).toBe(14 * DAY_MS);
    expect(await server.database.$count(tags, eq(tags.companyId, company.id))).toBe(24);
  });

  it('stores the password as Argon2id and the refresh token as a hash', async () => {
    const { user, refreshToken } = await signUpCompany(server);

    const [row] = await server.database
      .select()
      .from(users)
      .innerJoin(refreshTokens, eq(refreshTokens.userId, users.id))
      .where(eq(users.id, user.id));
    expect(row.users.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
    expect(JSON.stringify(row)).not.toContain(refreshToken);
    expect(user).not.toHaveProperty('passwordHash');
  });

  it('creates one company for concurrent requests with one address in any case', async () => {
    const email = createEmailAddress();
    const outcomes = await Promise.all(
      [email, ` ${email.toUpperCase()} `, email].map((typedEmail) =>
        server
          .post('/auth/signup', {
            email: typedEmail,
            password: TEST_PASSWORD,
            name: 'Test Manager',
            companyName: email,
          })
          .then(getOutcome),
      ),
    );

    expect(outcomes.sort()).toEqual([
      '201',
      '409 EMAIL_ALREADY_REGISTERED',
      '409 EMAIL_ALREADY_REGISTERED',
    ]);
    expect(await server.database.$count(companies, eq(companies.name, email))).toBe(1);
  });

  it('names each invalid field', async () => {
    const { status, body } = await server.post('/auth/signup', {
      name: 'Test\0Manager',
      companyName: '  ',
      email: 'name@',
      password: 'short',
      timeZone: 'Mars/Base',
    });

    expect(status).toBe(400);
    expect(body.error.details).toEqual([
      { path: 'name', message: 'This has a hidden character. Type it again' },
      { path: 'companyName', message: 'Enter your company name' },
      { path: 'email', message: 'Enter an email address like name@company.com' },
      { path: 'password', message: 'Use at least 8 characters' },
      { path: 'timeZone', message: 'Choose a time zone, such as Europe/London' },
    ]);
  });
});

describe('POST /auth/login', () => {
  it('ignores case and outer spaces in the address, and Unicode form in the password', async () => {
    const { user } = await signUpCompany(server, {
      email: 'name@example.com',
      password: 'Gerüst 🏗 2027'.normalize('NFC'),
    });

    const { body } = await signIn(server, ' Name@Example.COM ', 'Gerüst 🏗 2027'.normalize('NFD'));

    expect(body.user).toEqual(user);
    expect((await createApiClient(server.url, body.accessToken).get('/me')).body).toEqual(user);
  });

  it('returns the same error for an incorrect password and an unknown email', async () => {
    const { user } = await signUpCompany(server);

    const { body } = await signIn(server, user.email, 'wrong-password');

    expect(body.error.code).toBe('CREDENTIALS_INVALID');
    expect((await signIn(server, createEmailAddress())).body).toEqual(body);
  });

  it('limits failures for one account from one IP address only', async () => {
    const [{ user }, otherAccount] = await Promise.all([
      signUpCompany(server),
      signUpCompany(server),
    ]);
    const outcomes = await Promise.all(
      Array.from({ length: 12 }, () =>
        signIn(server, user.email, 'wrong-password').then(getOutcome),
      ),
    );

    const limitedResponse = await signIn(server, user.email.toUpperCase());
    expect(outcomes.filter((outcome) => outcome === '401 CREDENTIALS_INVALID')).toHaveLength(10);
    expect(limitedResponse.body.error.code).toBe('RATE_LIMITED');
    expect(Number(limitedResponse.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(getOutcome(await signIn(server, otherAccount.user.email))).toBe('200');
    expect(
      getOutcome(
        await signIn(server, user.email, TEST_PASSWORD, { 'x-forwarded-for': '192.0.2.7' }),
      ),
    ).toBe('200');
  });

  it('does not count successful attempts', async () => {
    const { user } = await signUpCompany(server);

    for (let attemptIndex = 0; attemptIndex < 11; attemptIndex++) {
      expect(getOutcome(await signIn(server, user.email))).toBe('200');
    }
  });

  it('limits one IP address to 300 requests', async () => {
    const sendAttempt = () =>
      signIn(server, '', '', { 'x-forwarded-for': '192.0.2.8' }).then(getOutcome);

    for (let attemptIndex = 0; attemptIndex < 300; attemptIndex++) {
      expect(await sendAttempt()).toBe('400 VALIDATION_FAILED');
    }
    expect(await sendAttempt()).toBe('429 RATE_LIMITED');
  });
});

describe('access token', () => {
  it('expires after 15 minutes of system time, also once verified', async () => {
    const manager = await signUpCompany(server);
    server.clock.advanceBy(DAY_MS);
    expect(getOutcome(await manager.get('/me'))).toBe('200');
    const { iat, exp } = decodeClaims(manager.accessToken);
    const systemTime = vi.spyOn(Date, 'now');

    expect((exp - iat) * 1000).toBe(15 * MINUTE_MS);
    systemTime.mockReturnValue(exp * 1000 - 1000);
    expect(getOutcome(await manager.get('/me'))).toBe('200');
    systemTime.mockReturnValue(exp * 1000 + 1000);
    expect(getOutcome(await manager.get('/me'))).toBe('401 ACCESS_TOKEN_INVALID');
  });

  it('is refused with another signature or with none', async () => {
    const accounts = await Promise.all([signUpCompany(server), signUpCompany(server)]);
    const [[header, payload], [, , otherSignature]] = accounts.map(({ accessToken }) =>
      accessToken.split('.'),
    );
    const unsignedHeader = Buffer.from('{"alg":"none","typ":"JWT"}').toString('base64url');

    for (const token of [
      `${header}.${payload}.${otherSignature}`,
      `${unsignedHeader}.${payload}.`,
      'text',
    ]) {
      expect(getOutcome(await createApiClient(server.url, token).get('/me'))).toBe(
        '401 ACCESS_TOKEN_INVALID',
      );
    }
  });
});

describe('refresh token', () => {
  it('does not rotate, and sign-out revokes only its own session', async () => {
    const manager = await signUpCompany(server);
    const otherSession = (await signIn(server, manager.user.email)).body;

    await refreshSession(server, manager);
    const { body } = await refreshSession(server, manager);
    expect(Object.keys(body)).toEqual(['accessToken']);
    expect(decodeClaims(body.accessToken)).toMatchObject({ sub: manager.user.id, role: 'manager' });

    expect(
      getOutcome(await server.post('/auth/logout', { refreshToken: manager.refreshToken })),
    ).toBe('204');
    expect(getOutcome(await refreshSession(server, manager))).toBe('401 REFRESH_TOKEN_INVALID');
    expect(getOutcome(await refreshSession(server, otherSession))).toBe('200');
  });

  it('expires 90 days after its last use', async () => {
    const manager = await signUpCompany(server);
    const isOwnToken = eq(refreshTokens.userId, manager.user.id);
    const setExpiry = (time) =>
      server.database
        .update(refreshTokens)
        .set({ expiresAt: toTimestamp(time) })
        .where(isOwnToken);

    await setExpiry(Date.now() + DAY_MS);
    await refreshSession(server, manager);
    const [{ expiresAt }] = await server.database.select().from(refreshTokens).where(isOwnToken);
    expect((Date.parse(expiresAt) - Date.now()) / DAY_MS).toBeCloseTo(90);

    await setExpiry(Date.now() - 1);
    expect(getOutcome(await refreshSession(server, manager))).toBe('401 REFRESH_TOKEN_INVALID');
  });

  it('is sent only in an HttpOnly cookie with cookie transport', async () => {
    const { user } = await signUpCompany(server);
    const transport = { 'x-token-transport': 'cookie' };

    const { body, headers } = await signIn(server, user.email, TEST_PASSWORD, transport);
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');
    expect(body).not.toHaveProperty('refreshToken');
    expect(attributes.sort()).toEqual([
      'HttpOnly',
      'Max-Age=7776000',
      'Path=/api/auth',
      'SameSite=Strict',
      'Secure',
    ]);

    const sendWithCookie = (path) => server.post(path, undefined, { ...transport, cookie });
    expect((await sendWithCookie('/auth/refresh')).headers.get('set-cookie')).toContain(cookie);
    expect(getOutcome(await server.post('/auth/refresh', {}, { cookie }))).toBe(
      '401 REFRESH_TOKEN_INVALID',
    );
    expect((await sendWithCookie('/auth/logout')).headers.get('set-cookie')).toContain('Max-Age=0');
    expect(getOutcome(await sendWithCookie('/auth/refresh'))).toBe('401 REFRESH_TOKEN_INVALID');
  });
});
