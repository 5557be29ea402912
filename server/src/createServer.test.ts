import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createTcpServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { DAY_MS } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createEmailAddress, getLinkToken, signUpCompany, TEST_PASSWORD } from '../test/accounts';
import { forceRace } from '../test/races';
import { getOutcome } from '../test/responses';
import { setUpTestServer } from '../test/testServer';
import { createServer } from './createServer';
import { connectDatabase } from './database/connection';
import { createLogger } from './logger';

const INDEX_HTML = '<!doctype html><title>Putlog</title>';
const webDirectory = mkdtempSync(path.join(tmpdir(), 'putlog-web-'));
mkdirSync(path.join(webDirectory, 'assets'));
writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
writeFileSync(path.join(webDirectory, 'assets/main-1a2b.js'), 'export {};');
writeFileSync(path.join(webDirectory, 'assets/main-1a2b.js.br'), brotliCompressSync('export {};'));
afterAll(() => rmSync(webDirectory, { recursive: true }));

const logLines = [];
const server = setUpTestServer({
  settings: { webDirectory },
  logger: createLogger('debug', { write: (line) => logLines.push(line) }),
});

describe('API errors', () => {
  it.each([
    ['truncated JSON', '{"email":', 'application/json', 'VALIDATION_FAILED', 'not valid JSON'],
    ['a null body', 'null', 'application/json', 'VALIDATION_FAILED', 'expected object'],
    ['an XML body', '<a/>', 'application/xml', 'UNSUPPORTED_MEDIA_TYPE', 'Unsupported'],
    [
      'a body over the limit',
      `"${'a'.repeat(2 ** 18)}"`,
      'application/json',
      'BODY_TOO_LARGE',
      '256 KB',
    ],
  ])('refuses %s', async (_description, requestBody, contentType, code, expectedMessage) => {
    const { body } = await server.post('/auth/login', requestBody, { 'content-type': contentType });

    expect(body.error).toMatchObject({ code, message: expect.stringContaining(expectedMessage) });
  });

  it('answers an unknown API route with JSON, not the web app', async () => {
    expect(getOutcome(await server.get('/unknown'))).toBe('404 NOT_FOUND');
    expect(getOutcome(await server.post('/unknown', {}))).toBe('404 NOT_FOUND');
  });
});

it('sends the business time with every API response', async () => {
  server.clock.advanceBy(DAY_MS);
  const startTime = server.clock.now().getTime();
  const manager = await signUpCompany(server);
  const snapshot = await manager.get('/sync/tags');

  const responses = [
    snapshot,
    await manager.get('/sync/tags', { 'if-none-match': snapshot.headers.get('etag') }),
    await manager.get('/tags/%E0%A4%A'),
    await server.get('/me'),
    await server.get('/unknown'),
  ];

  expect(responses.map(({ status }) => status)).toEqual([200, 304, 400, 401, 404]);
  for (const { headers } of responses) {
    expect(Date.parse(headers.get('x-server-time'))).toBeGreaterThanOrEqual(startTime);
  }
});

it('sends the time at which a slow request ends', async () => {
  const manager = await signUpCompany(server);
  const startTime = server.clock.now().getTime();

  const [{ headers }] = await forceRace(
    server,
    { table: 'users', id: manager.user.id },
    async (waitUntilBlocked) => {
      const request = manager.patch('/me', { jobTitle: 'Director' });
      await waitUntilBlocked(1);
      server.clock.advanceBy(DAY_MS);
      return [request];
    },
  );

  expect(Date.parse(headers.get('x-server-time'))).toBeGreaterThanOrEqual(startTime + DAY_MS);
});

it('answers the health check with 503 while the database is unreachable', async () => {
  const listener = createTcpServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close());
  await once(listener, 'listening');
  const database = connectDatabase(`postgresql://putlog@127.0.0.1:${listener.address().port}`);

  const response = await createServer({ ...server, database }).inject('/api/health');

  expect(response.json().error.code).toBe('SERVICE_UNAVAILABLE');
});

it('generates the OpenAPI document from the schemas', async () => {
  const { paths } = (await server.get('/openapi.json')).body;

  const signUp = paths['/api/auth/signup'].post;
  expect(signUp.requestBody.content['application/json'].schema.properties.password).toMatchObject({
    minLength: 8,
    maxLength: 128,
  });
  expect(Object.keys(signUp.responses)).toEqual(['201', '4XX']);
  expect(signUp.security).toEqual([]);
  expect(paths['/api/members/{id}'].patch.security).toEqual([{ accessToken: [] }]);
});

describe('logs', () => {
  it('hold no password, token or signature, even after a failed query', async () => {
    const manager = await signUpCompany(server);
    const invite = await manager.post('/invites', {
      email: createEmailAddress(),
      role: 'inspector',
    });
    const token = getLinkToken(invite.body.inviteUrl);
    await server.runQueuedJobs();
    await fetch(`${server.url}/invite/${token}`);
    await server.get('/unknown?signature=test-signature');
    await server.database.execute(sql`alter table users add check (name <> 'Refused')`);

    const { body } = await server.post('/auth/invite/accept', {
      token,
      name: 'Refused',
      password: TEST_PASSWORD,
    });

    const output = logLines.join('') + body.error.message;
    expect(body.error.code).toBe('INTERNAL_ERROR');
    expect(output).toMatch(/"route":"\/api\/auth\/invite\/accept".*violates check constraint/);
    for (const secret of [
      TEST_PASSWORD,
      '$argon2id',
      manager.accessToken,
      manager.refreshToken,
      token,
      'test-signature',
    ]) {
      expect(output).not.toContain(secret);
    }
  });

  it('ignore X-Forwarded-For from an untrusted peer', async () => {
    await server.get('/me', { 'x-forwarded-for': '192.0.2.7' });

    expect(JSON.parse(logLines.at(-1)).req).toEqual({
      method: 'GET',
      route: '/api/me',
      ip: '127.0.0.1',
    });
  });
});

describe('web app', () => {
  it.each(['/', '/settings/profile', '/invite/abc?from=a.b', '/invite/abc.'])(
    'serves index.html at %s',
    async (url) => {
      const response = await fetch(server.url + url);

      expect(response.status).toBe(200);
      expect(await response.text()).toBe(INDEX_HTML);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  it('serves hashed assets precompressed and immutable, and 404 for a missing one', async () => {
    const { headers } = await fetch(`${server.url}/assets/main-1a2b.js`, {
      headers: { 'accept-encoding': 'br' },
    });

    expect(headers.get('content-encoding')).toBe('br');
    expect(headers.get('content-type')).toContain('javascript');
    expect(headers.get('cache-control')).toContain('immutable');
    expect((await fetch(`${server.url}/assets/missing.js`)).status).toBe(404);
  });

  it('allows only its own scripts and WebAssembly, and no HTTPS upgrade on an HTTP origin', async () => {
    const { headers } = await fetch(`${server.url}/scan`);

    const directives = headers.get('content-security-policy').split(';');
    expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(directives).not.toContain('upgrade-insecure-requests');
    expect(headers.get('referrer-policy')).toBe('no-referrer');
  });
});

describe('web app on an HTTPS origin', () => {
  const httpsServer = setUpTestServer({
    settings: { webDirectory, publicUrl: 'https://putlog.example.com' },
  });

  it('sends HSTS, and lets a page opened over HTTP load the script that asks for HTTPS', async () => {
    const { headers } = await fetch(httpsServer.url);

    expect(headers.get('strict-transport-security')).toContain('max-age');
    expect(headers.get('content-security-policy')).not.toContain('upgrade-insecure-requests');
  });
});
