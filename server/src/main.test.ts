import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, toTimestamp } from '@putlog/domain';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { DEMO_CREDENTIALS } from '../../dev/demo/logins';
import { signUpCompany } from '../test/accounts';
import { createApiClient } from '../test/apiClient';
import { forceRace } from '../test/races';
import { getOutcome } from '../test/responses';
import { createScaffold, recordInspection, uploadPhoto } from '../test/scaffolds';
import {
  createServerEnvironment,
  SERVER_BUILD_DIRECTORY,
  startServerProcess,
} from '../test/serverProcess';
import { startSmtpServer } from '../test/smtpServer';
import { systemClock } from './adapters/clock';
import { connectDatabase } from './database/connection';
import { HOURLY_TASK } from './jobs/runHourlyJob';

const WAIT_OPTIONS = { timeout: 30_000 };
let environment;
let smtpServer;
let pool;
let servers = [];
let manager;

beforeAll(async () => {
  environment = await createServerEnvironment();
  smtpServer = await startSmtpServer();
  pool = connectDatabase(environment.variables.DATABASE_URL).$client;
  const variables = {
    ...environment.variables,
    SMTP_URL: smtpServer.url,
    EMAIL_FROM: 'putlog@example.com',
    PGAPPNAME: 'server',
  };
  // Both processes migrate the empty database at the same time.
  servers = await Promise.all([startServerProcess(variables), startServerProcess(variables)]);
  manager = await signUpCompany(servers[0]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await Promise.all([pool.end(), smtpServer.close()]);
  await environment.remove();
});

/** Runs `interrupt` while a write to the first server waits for a lock, and returns its outcome. */
async function interruptWrite(interrupt) {
  const row = { table: 'companies', id: manager.user.companyId };
  const [response] = await forceRace(
    { databaseUrl: environment.variables.DATABASE_URL },
    row,
    async (waitUntilBlocked) => {
      const request = manager.patch(`/members/${manager.user.id}`, { active: true });
      await waitUntilBlocked(1);
      await interrupt();
      return [request];
    },
  );
  return getOutcome(response);
}

describe('two processes on one database and photo directory', () => {
  it('serve one user interchangeably', async () => {
    const scaffold = await createScaffold(manager);
    const session = await createApiClient(servers[1].url).post('/auth/refresh', {
      refreshToken: manager.refreshToken,
    });
    const secondClient = createApiClient(servers[1].url, session.body.accessToken);
    const photoIds = [randomUUID()];
    const { id } = await recordInspection({ clock: systemClock }, secondClient, scaffold, {
      photoIds,
    });
    await uploadPhoto(manager, id, photoIds[0]);

    const { photos } = (await manager.get(`/inspections/${id}`)).body;
    const photoResponse = await fetch(servers[1].url + photos[0].url);

    expect(photoResponse.headers.get('content-type')).toBe('image/jpeg');
    expect((await photoResponse.arrayBuffer()).byteLength).toBeGreaterThan(0);
  });

  it('send each notification once, and report the job run', async () => {
    const inspectedAt = toTimestamp(Date.now() - 6.5 * DAY_MS);
    await recordInspection({ clock: systemClock }, manager, await createScaffold(manager), {
      inspectedAt,
    });
    const startTime = Date.now();

    await pool.query('select graphile_worker.add_job($1) from generate_series(1, 6)', [
      HOURLY_TASK,
    ]);
    await vi.waitUntil(
      async () => (await pool.query('select from graphile_worker.jobs')).rowCount === 0,
      WAIT_OPTIONS,
    );

    expect((await manager.get('/notifications')).body.items).toMatchObject([{ kind: 'upcoming' }]);
    expect(smtpServer.messages).toHaveLength(1);
    const health = (await manager.get('/health')).body;
    expect(health.database).toBe('ok');
    expect(Date.parse(health.lastJobRunAt)).toBeGreaterThanOrEqual(startTime);
  });
});

it('answers 503 when PostgreSQL drops its connections, then serves requests and jobs again', async () => {
  const outcome = await interruptWrite(() =>
    pool.query(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'server'`),
  );

  expect(outcome).toBe('503 SERVICE_UNAVAILABLE');
  await expect.poll(() => manager.get('/health').then(getOutcome), WAIT_OPTIONS).toBe('200');
  await manager.post('/auth/password/forgot', { email: manager.user.email });
  await expect
    .poll(() => smtpServer.messages.at(-1)?.subject, WAIT_OPTIONS)
    .toBe('Reset your Putlog password');
});

it('finishes a request in progress on SIGTERM, then exits with code 0', async () => {
  const [server] = servers;
  let exitCode;

  const outcome = await interruptWrite(async () => {
    exitCode = server.stop();
    await vi.waitUntil(() => server.logLines.join().includes('shutting down'), WAIT_OPTIONS);
  });

  expect(outcome).toBe('200');
  expect(await exitCode).toBe(0);
});

it('refuses to start without a required setting, and names it', async () => {
  await expect(
    startServerProcess({ ...environment.variables, JWT_SECRET: undefined }),
  ).rejects.toThrow(/code 1: .*\n +JWT_SECRET is required/);
});

it.each(['main.js', 'cli.js'])('bundles no fake or demo login into %s', async (fileName) => {
  const bundle = await readFile(path.join(SERVER_BUILD_DIRECTORY, fileName), 'utf8');

  expect(bundle).toContain('// ../domain/src/');
  expect(bundle).not.toMatch(/\.\.\/dev\/|@putlog\/dev|createFake/);
  expect(DEMO_CREDENTIALS.filter((credential) => bundle.includes(credential))).toEqual([]);
});
