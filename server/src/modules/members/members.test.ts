import { DAY_MS } from '@putlog/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addMember,
  createEmailAddress,
  lookUpInvite,
  refreshSession,
  signIn,
  signUpCompany,
} from '../../../test/accounts';
import { raceRequests, raceRequestsInOrder } from '../../../test/races';
import { getOutcome } from '../../../test/responses';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
let manager;
let inspector;

const updateMember = (actor, { user }, changes) =>
  actor.patch(`/members/${user.id}`, changes).then(getOutcome);

const inviteManager = (inviter) =>
  inviter.post('/invites', { email: createEmailAddress(), role: 'manager' });

beforeEach(async () => {
  manager = await signUpCompany(server);
  inspector = await addMember(server, manager);
});

describe('PATCH /members/:id', () => {
  it('applies a role change to access tokens that are already issued', async () => {
    expect(getOutcome(await inspector.get('/members'))).toBe('403 MANAGER_ROLE_REQUIRED');

    await updateMember(manager, inspector, { role: 'manager' });
    await updateMember(manager, manager, { role: 'inspector' });

    expect(getOutcome(await manager.get('/members'))).toBe('403 MANAGER_ROLE_REQUIRED');
    expect((await inspector.get('/members')).body.items).toMatchObject([
      { name: 'Test Inspector', role: 'manager' },
      { name: 'Test Manager', role: 'inspector' },
    ]);
  });

  it('refuses a deactivated member everywhere, and needs a new sign-in after reactivation', async () => {
    await updateMember(manager, inspector, { active: false });
    expect(getOutcome(await inspector.get('/me'))).toBe('403 USER_DEACTIVATED');
    expect(getOutcome(await refreshSession(server, inspector))).toBe('403 USER_DEACTIVATED');
    expect(getOutcome(await signIn(server, inspector.user.email))).toBe('403 USER_DEACTIVATED');

    await updateMember(manager, inspector, { active: true });
    expect(getOutcome(await refreshSession(server, inspector))).toBe('401 REFRESH_TOKEN_INVALID');
    expect(getOutcome(await signIn(server, inspector.user.email))).toBe('200');
  });

  it.each([
    [{ role: 'inspector' }, '410 LINK_REVOKED'],
    [{ active: false }, '410 LINK_REVOKED'],
    [{ role: 'manager', active: true }, '200'],
  ])("after %j, answers a manager's open invite with %s", async (changes, expectedOutcome) => {
    const inviter = await addMember(server, manager, { role: 'manager' });
    const invite = await inviteManager(inviter);
    const unrelatedInvite = await inviteManager(manager);

    await updateMember(manager, inviter, changes);

    expect(getOutcome(await lookUpInvite(server, invite.body))).toBe(expectedOutcome);
    expect(getOutcome(await lookUpInvite(server, unrelatedInvite.body))).toBe('200');
  });

  it("refuses an invite that overlaps with its sender's deactivation", async () => {
    const inviter = await addMember(server, manager, { role: 'manager' });

    const outcomes = await raceRequestsInOrder(
      server,
      { table: 'companies', id: manager.user.companyId },
      () => updateMember(manager, inviter, { active: false }),
      () => inviteManager(inviter).then(getOutcome),
    );

    expect(outcomes).toEqual(['200', '403 MANAGER_ROLE_REQUIRED']);
  });

  it('refuses to demote or deactivate the last active manager', async () => {
    await updateMember(manager, inspector, { role: 'manager', active: false });

    expect(await updateMember(manager, manager, { role: 'inspector' })).toBe('409 LAST_MANAGER');
    expect(await updateMember(manager, manager, { active: false })).toBe('409 LAST_MANAGER');
    expect(await updateMember(manager, manager, {})).toBe('200');
  });

  it.each([{ role: 'inspector' }, { active: false }])(
    'leaves one manager when two apply %j to each other concurrently',
    async (changes) => {
      const otherManager = await addMember(server, manager, { role: 'manager' });

      const outcomes = await raceRequests(
        server,
        { table: 'companies', id: manager.user.companyId },
        () => [
          updateMember(manager, otherManager, changes),
          updateMember(otherManager, manager, changes),
        ],
      );

      expect(outcomes.sort()).toEqual(['200', '409 LAST_MANAGER']);
    },
  );

  it('allows only deactivation while the company is read-only', async () => {
    server.clock.advanceBy(14 * DAY_MS);

    expect(await updateMember(manager, inspector, { role: 'manager', active: false })).toBe(
      '402 SUBSCRIPTION_REQUIRED',
    );
    expect(await updateMember(manager, inspector, { active: false })).toBe('200');
    expect(await updateMember(manager, inspector, { active: true })).toBe(
      '402 SUBSCRIPTION_REQUIRED',
    );
  });
});
