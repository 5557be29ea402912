import { snapshotSchema } from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { addMember } from '../../../test/accounts';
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

const { server, manager, inspector } = setUpTestCompany();

const getEtag = async () => (await inspector.get('/sync/tags')).headers.get('etag');
const revalidateSnapshot = (etag) => inspector.get('/sync/tags', { 'if-none-match': etag });

const BLOCKED_PIDS = sql`select pid from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))`;

/** Requests a snapshot, and commits `interrupt` after it has read the scaffolds but not the tags. */
async function interruptSnapshot(interrupt) {
  let request;
  await runInTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`lock table tag_links`);
    request = inspector.get('/sync/tags');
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
