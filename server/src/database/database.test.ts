import { createRequire } from 'node:module';
import { createFakeClock } from '@putlog/dev/fakes/server';
import { formatZonedTime } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { signUpCompany } from '../../test/accounts';
import { createScaffold, createTagCodes, recordInspection, replaceTag } from '../../test/scaffolds';
import { createTemporaryDatabase, runAdminQuery } from '../../test/temporaryDatabase';
import { setUpTestServer, startTestServer } from '../../test/testServer';
import { connectDatabase, runInTransaction } from './connection';
import { migrateDatabase } from './migrateDatabase';
import journal from './migrations/meta/_journal.json';
import { tagLinks } from './schema/tagLinks';

const server = setUpTestServer();

describe('migrations', () => {
  it('match the schema', async () => {
    const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
      'drizzle-kit/api',
    );
    const snapshots = Object.values(
      import.meta.glob('./migrations/meta/*_snapshot.json', { eager: true, import: 'default' }),
    );
    const schema = Object.assign(
      {},
      ...Object.values(import.meta.glob('./schema/*.ts', { eager: true })),
    );

    const currentSnapshot = generateDrizzleJson(schema, undefined, undefined, 'snake_case');

    expect(await generateMigration(snapshots.at(-1), currentSnapshot)).toEqual([]);
  });

  it('are applied once when three servers start together', async () => {
    const { url, drop } = await createTemporaryDatabase();
    const databases = [url, url, url].map((databaseUrl) => connectDatabase(databaseUrl));
    onTestFinished(async () => {
      await Promise.all(databases.map(({ $client }) => $client.end()));
      await drop();
    });

    await Promise.all(databases.map(migrateDatabase));

    const { rowCount } = await databases[0].execute(sql`select from drizzle.__drizzle_migrations`);
    expect(rowCount).toBe(journal.entries.length);
  });
});

describe('the schema', () => {
  it('has an index that starts with the columns of each foreign key', async () => {
    const { rows } = await server.database.execute(sql`
      select conname, exists (
        select from pg_index
        where indrelid = conrelid and indpred is null
          and (indkey::smallint[])[0:cardinality(conkey) - 1] @> conkey
      ) as "hasIndex"
      from pg_constraint
      where contype = 'f' and connamespace = 'public'::regnamespace`);
    expect(rows.length).toBeGreaterThan(0);
    expect(rows.filter(({ hasIndex }) => !hasIndex)).toEqual([]);
  });

  it("refuses a second open link, a link of a retired tag and another company's scaffold", async () => {
    const manager = await signUpCompany(server);
    const originalScaffold = await createScaffold(manager);
    const { body: scaffold } = await replaceTag(
      manager,
      originalScaffold,
      (await createTagCodes(manager, 1))[0],
    );
    const { id: untaggedScaffoldId, currentTagId: unassignedTagId } = await createScaffold(manager);
    await manager.post(`/scaffolds/${untaggedScaffoldId}/dismantle`);
    const foreignScaffold = await createScaffold(await signUpCompany(server), { tagCode: null });
    const link = {
      companyId: manager.user.companyId,
      linkedByUserId: manager.user.id,
      linkedAt: scaffold.createdAt,
    };

    for (const [scaffoldId, tagId, constraint] of [
      [scaffold.id, unassignedTagId, 'tag_links_open_scaffold_unique'],
      [untaggedScaffoldId, scaffold.currentTagId, 'tag_links_open_or_retired_tag_unique'],
      [untaggedScaffoldId, originalScaffold.currentTagId, 'tag_links_open_or_retired_tag_unique'],
      [foreignScaffold.id, unassignedTagId, 'tag_links_scaffold_fk'],
    ]) {
      await expect(
        server.database.insert(tagLinks).values({ ...link, scaffoldId, tagId }),
      ).rejects.toMatchObject({ cause: { constraint } });
    }
  });
});

describe('the connection', () => {
  it('is replaced when PostgreSQL drops it during a transaction', async () => {
    const { database } = server;
    await expect(
      runInTransaction(database, (transaction) =>
        transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
      ),
    ).rejects.toThrow();

    expect(database.$client.idleCount).toBe(database.$client.totalCount);
    expect((await server.get('/health')).status).toBe(200);
  });

  it("gives the same due times across daylight saving, whatever the process's and database's zones", async () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    onTestFinished(() => vi.unstubAllEnvs());
    const zonedServer = await startTestServer({
      clock: createFakeClock({ startTime: '2027-10-26' }),
    });
    onTestFinished(zonedServer.close);
    const databaseName = new URL(zonedServer.databaseUrl).pathname.slice(1);
    await runAdminQuery(`alter database ${databaseName} set timezone = 'Europe/Athens'`);
    await runAdminQuery(`alter database ${databaseName} set datestyle = 'SQL, DMY'`);
    const manager = await signUpCompany(zonedServer);

    for (const [inspectedAt, expectedLocalDueTime] of [
      ['2027-03-22T09:00:00+00:00', '03-29 10:00'],
      ['2027-10-25T09:00:00+01:00', '11-01 08:00'],
    ]) {
      const { scaffold } = await recordInspection(
        zonedServer,
        manager,
        await createScaffold(manager),
        { inspectedAt },
      );
      const { nextDueAt } = (await manager.get(`/scaffolds/${scaffold.id}`)).body;
      expect(formatZonedTime(nextDueAt, 'Europe/London', 'MM-dd HH:mm')).toBe(expectedLocalDueTime);
    }
  });
});
