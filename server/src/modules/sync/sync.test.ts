import {
  decodeColumnarTable,
  SNAPSHOT_TABLE_NAMES,
  snapshotDeltaSchema,
  snapshotSchema,
} from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { addMember, signUpCompany } from '../../../test/accounts';
import {
  createProject,
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
} from '../../../test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '../../../test/testCompany';
import { runInTransaction } from '../../database/connection';
import { scaffolds } from '../../database/schema/scaffolds';
import { runHourlyJob } from '../../jobs/runHourlyJob';
import { unlinkTag } from '../tags/tagLinks';
import { getPartitionChecksums } from './getPartitionChecksums';

const { server, manager, inspector } = setUpTestCompany();

const getEtag = async () => (await inspector.get('/sync/tags')).headers.get('etag');
const revalidateSnapshot = (etag) => inspector.get('/sync/tags', { 'if-none-match': etag });

/** Returns the delta with its tables decoded, or null for 204. */
async function fetchDelta(checksums = '', member = inspector) {
  const { status, body } = await member.get(`/sync/tags?checksums=${checksums}`);
  if (status === 204) return null;
  const delta = snapshotDeltaSchema.parse(body);
  for (const name of SNAPSHOT_TABLE_NAMES) delta[name] = decodeColumnarTable(delta[name]);
  return delta;
}

const BLOCKED_PIDS = sql`select distinct pid from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;

/** Requests a snapshot, and commits `interrupt` after it has read the scaffolds but not the tags. */
async function interruptSnapshot(interrupt, sendRequest = () => inspector.get('/sync/tags')) {
  let request;
  await runInTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`lock table tag_links`);
    request = sendRequest();
    // The caller handles a rejection, but only after the commit.
    request.catch(() => undefined);
    await vi.waitUntil(async () => (await transaction.execute(BLOCKED_PIDS)).rowCount, 30_000);
    await interrupt(transaction);
  });
  return request;
}

describe('the snapshot', () => {
  it('holds the user, the projects, every tag and the scaffolds in service', async () => {
    const { scaffold: inspectedScaffold } = await recordInspection(
      server,
      inspector,
      await createScaffold(manager),
    );
    const [newTagCode] = await createTagCodes(manager, 1);
    const { body: scaffold } = await replaceTag(inspector, inspectedScaffold, newTagCode);
    const dismantledScaffold = await createScaffold(manager);
    await manager.post(`/scaffolds/${dismantledScaffold.id}/dismantle`);

    const { body, headers } = await inspector.get('/sync/tags');

    expect(headers.get('content-encoding')).toBe('gzip');
    expect(snapshotSchema.parse(body)).toEqual(body);
    expect(body.user).toEqual(inspector.user);
    expect(body.projects).toContainEqual(
      (await manager.get(`/projects/${scaffold.projectId}`)).body,
    );
    expect(body.scaffolds).toContainEqual(scaffold);
    expect(body.scaffolds.map(({ id }) => id)).not.toContain(dismantledScaffold.id);
    expect(body.tags).toEqual(
      expect.arrayContaining([
        { code: newTagCode, state: 'linked', scaffoldId: scaffold.id, retirement: null },
        {
          code: dismantledScaffold.currentTagCode,
          state: 'unassigned',
          scaffoldId: null,
          retirement: null,
        },
        {
          code: inspectedScaffold.currentTagCode,
          state: 'retired',
          scaffoldId: scaffold.id,
          retirement: { reason: 'lost', retiredAt: '2027-01-04T09:00:00.000Z' },
        },
      ]),
    );
  });

  it('is one consistent read when a write commits between its queries', async () => {
    const scaffold = await createScaffold(manager);
    const closure = { unlinkedAt: scaffold.createdAt, retirementReason: 'lost' };

    const { body } = await interruptSnapshot((transaction) =>
      unlinkTag(transaction, scaffold.currentTagId, closure),
    );

    expect(body.scaffolds).toContainEqual(scaffold);
    expect(body.tags.find(({ code }) => code === scaffold.currentTagCode).state).toBe('linked');
  });

  it('fails instead of ending early when the database connection is lost', async () => {
    const outcome = await interruptSnapshot((transaction) =>
      transaction.execute(sql`select pg_terminate_backend(pid) from (${BLOCKED_PIDS}) as blocked`),
    ).then(
      ({ status }) => status,
      (error) => error.message,
    );

    expect(outcome).toBeOneOf([503, 'terminated']);
    expect((await inspector.get('/sync/tags')).status).toBe(200);
  });
});

describe('a snapshot delta', () => {
  it('holds, for empty checksums, the snapshot without its linked tags', async () => {
    const { id: projectId } = await createProject(manager, {
      lat: 51.5,
      lng: -0.1,
      inspectorIds: [inspector.user.id],
    });
    await createScaffold(manager, { projectId, tagCode: null, notes: '"語"\n\\' });
    const scaffold = await createScaffold(manager);
    server.clock.setTime('2027-01-05T10:11:12.999Z');
    await replaceTag(manager, scaffold, (await createTagCodes(manager, 1))[0]);
    await recordInspection(server, inspector, scaffold, {
      result: 'unsafe',
      comments: '🚧'.repeat(200),
    });
    await recordInspection(server, inspector, await createScaffold(manager), {
      inspectedAt: '1969-12-31T23:59:59.001Z',
    });
    const { body: snapshot } = await inspector.get('/sync/tags');

    expect(await fetchDelta()).toEqual({
      ...snapshot,
      tags: snapshot.tags.filter(({ state }) => state !== 'linked'),
      checksums: expect.stringMatching(/^[\w.-]+$/),
      unchangedPartitions: [],
    });
  });

  it('is 204 while nothing changes, and then holds only the changed partition', async () => {
    const scaffold = await createScaffold(manager);
    const { checksums } = await fetchDelta();
    expect(await fetchDelta(checksums)).toBeNull();

    await recordInspection(server, inspector, scaffold);

    const fullDelta = await fetchDelta();
    const isInChangedPartition = ({ id }) => id.startsWith(scaffold.id.slice(0, 2));
    expect(await fetchDelta(checksums)).toEqual({
      ...fullDelta,
      projects: fullDelta.projects.filter(isInChangedPartition),
      scaffolds: fullDelta.scaffolds.filter(isInChangedPartition),
      tags: [],
      unchangedPartitions: expect.objectContaining({ length: checksums.split('.').length - 1 }),
    });
  });

  it('shares no checksum with one from an earlier start of PostgreSQL', async () => {
    await createScaffold(manager);
    const actor = { companyId: inspector.user.companyId, userId: inspector.user.id };
    const previousChecksums = await getPartitionChecksums(server.database, actor);

    const checksums = await runInTransaction(server.database, async (transaction) => {
      await transaction.execute(sql`
        create function pg_postmaster_start_time() returns timestamptz return now();
        set local search_path = public, pg_catalog`);
      return getPartitionChecksums(transaction, actor);
    });

    expect(checksums).toEqual(
      previousChecksums.map((row) => ({
        ...row,
        checksum: expect.not.stringContaining(row.checksum),
      })),
    );
  });

  it('leaves connections for other requests while many large ones are requested', async () => {
    await createTagCodes(manager, 1000);
    const expectedDelta = await fetchDelta();
    const fetchDeltas = () => Promise.all(Array.from({ length: 20 }, () => fetchDelta()));

    const deltas = await interruptSnapshot(async (transaction) => {
      expect(await fetchDelta(expectedDelta.checksums)).toBeNull();
      expect((await transaction.execute(BLOCKED_PIDS)).rowCount).toBeLessThanOrEqual(2);
    }, fetchDeltas);

    expect(deltas).toEqual(Array(20).fill(expectedDelta));
  });

  it('has the rows of its checksums when a write commits between its queries', async () => {
    const scaffold = await createScaffold(manager);
    const closure = { unlinkedAt: scaffold.createdAt, retirementReason: 'lost' };
    const expectedDelta = await fetchDelta();

    const delta = await interruptSnapshot(
      (transaction) => unlinkTag(transaction, scaffold.currentTagId, closure),
      fetchDelta,
    );

    expect(delta).toEqual(expectedDelta);
    expect((await fetchDelta(delta.checksums)).tags).toContainEqual(
      expect.objectContaining({ code: scaffold.currentTagCode, state: 'retired' }),
    );
  });

  it('holds a write that commits after a later one and does not raise the version', async () => {
    const scaffold = await createScaffold(manager);
    const changes = { location: 'North', version: scaffold.version };
    const { checksums } = await runInTransaction(server.database, async (transaction) => {
      await transaction.update(scaffolds).set(changes).where(eq(scaffolds.id, scaffold.id));
      await createScaffold(manager);
      return fetchDelta();
    });
    expect((await fetchDelta(checksums)).scaffolds).toContainEqual({ ...scaffold, ...changes });
  });

  it.each(['...', '00', '%00', '%E0%A4%A', "'{,}"])(
    'is complete for the malformed checksums %s',
    async (checksums) => {
      expect(await fetchDelta(checksums)).toEqual(await fetchDelta());
    },
  );

  it('is 400 for a repeated checksums parameter', async () => {
    expect((await inspector.get('/sync/tags?checksums=a&checksums=b')).status).toBe(400);
  });

  it("holds none of another company's rows, even for that company's checksums", async () => {
    await createScaffold(manager);
    const foreignManager = await signUpCompany(server);

    expect(await fetchDelta((await fetchDelta()).checksums, foreignManager)).toMatchObject({
      projects: [],
      scaffolds: [],
      tags: { length: 24 },
      unchangedPartitions: [],
    });
  });
});

describe("the snapshot's ETag", () => {
  it('returns 304 with the server time when only time has passed', async () => {
    await recordInspection(server, inspector, await createScaffold(manager));
    const { body, headers } = await inspector.get('/sync/tags');
    server.clock.setTime('2027-03-01T09:00:00.000Z');

    const response = await revalidateSnapshot(headers.get('etag'));

    expect(response).toMatchObject({ status: 304, body: Buffer.alloc(0) });
    expect(response.headers.get('x-server-time')).toBe('2027-03-01T09:00:00.000Z');
    expect((await inspector.get('/sync/tags')).body).toEqual(body);
  });

  it("does not match another user's snapshot", async () => {
    expect((await manager.get('/sync/tags', { 'if-none-match': await getEtag() })).status).toBe(
      200,
    );
  });

  it.each(
    Object.entries({
      'a profile edit': () => inspector.patch('/me', { phone: '0123' }),
      'a subscription change': () => setSubscriptionState(server, manager, 'expired'),
      'a new project': () => createProject(manager),
      'a choice of inspectors': ({ projectId }) =>
        manager.patch(`/projects/${projectId}`, { inspectorIds: [inspector.user.id] }),
      'a tag batch': () => createTagCodes(manager, 1),
      'an inspection': (scaffold) =>
        recordInspection(server, manager, scaffold, { result: 'unsafe' }),
      'a dismantling': ({ id }) => manager.post(`/scaffolds/${id}/dismantle`),
      'an expiry stored by the job': () => {
        server.clock.setTime('2027-03-01T09:00:00Z');
        return runHourlyJob(server);
      },
    }),
  )('changes with %s', async (_description, applyChange) => {
    const { scaffold } = await recordInspection(server, inspector, await createScaffold(manager));
    const etag = await getEtag();
    await applyChange(scaffold);
    expect((await revalidateSnapshot(etag)).status).toBe(200);
  });

  it.each([{ active: false }, { role: 'manager' }])(
    'changes with inspectorIds when a chosen inspector becomes %j, and back',
    async (changes) => {
      const { user } = await addMember(server, manager);
      const project = await createProject(manager, { inspectorIds: [user.id] });

      for (const [memberChanges, inspectorIds] of [
        [changes, []],
        [{ active: true, role: 'inspector' }, [user.id]],
      ]) {
        const etag = await getEtag();
        await manager.patch(`/members/${user.id}`, memberChanges);
        const { status, body } = await revalidateSnapshot(etag);
        expect(status).toBe(200);
        expect(body.projects).toContainEqual({ ...project, inspectorIds });
      }
    },
  );

  it('changes when an earlier write commits after a later one', async () => {
    const { id } = await createScaffold(manager);
    const etag = await runInTransaction(server.database, async (transaction) => {
      await transaction.update(scaffolds).set({ location: 'North' }).where(eq(scaffolds.id, id));
      await createScaffold(manager);
      return getEtag();
    });
    expect((await revalidateSnapshot(etag)).status).toBe(200);
  });
});
