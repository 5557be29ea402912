import { DAY_MS, DEFAULT_NOTIFICATION_PREFERENCES } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  addMember,
  createEmailAddress,
  getLinkToken,
  signUpCompany,
  TEST_PASSWORD,
} from '../../../test/accounts';
import { forceRace } from '../../../test/races';
import { getOutcome } from '../../../test/responses';
import { setUpTestServer } from '../../../test/testServer';
import { users } from '../../database/schema/accounts';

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
    const signIn = () =>
      server
        .post('/auth/login', { email: inspector.user.email, password: TEST_PASSWORD })
        .then(getOutcome);
    const refreshSession = () =>
      server.post('/auth/refresh', { refreshToken: inspector.refreshToken }).then(getOutcome);

    await updateMember(manager, inspector, { active: false });
    expect(getOutcome(await inspector.get('/me'))).toBe('403 USER_DEACTIVATED');
    expect(await refreshSession()).toBe('403 USER_DEACTIVATED');
    expect(await signIn()).toBe('403 USER_DEACTIVATED');

    await updateMember(manager, inspector, { active: true });
    expect(await refreshSession()).toBe('401 REFRESH_TOKEN_INVALID');
    expect(await signIn()).toBe('200');
  });

  it.each([
    [{ role: 'inspector' }, '410 LINK_REVOKED'],
    [{ active: false }, '410 LINK_REVOKED'],
    [{ role: 'manager', active: true }, '200'],
  ])("after %j, answers a manager's open invite with %s", async (changes, expectedOutcome) => {
    const lookUpInvite = ({ body }) =>
      server.post('/auth/invite/lookup', { token: getLinkToken(body.inviteUrl) }).then(getOutcome);
    const inviter = await addMember(server, manager, { role: 'manager' });
    const invite = await inviteManager(inviter);
    const unrelatedInvite = await inviteManager(manager);

    await updateMember(manager, inviter, changes);

    expect(await lookUpInvite(invite)).toBe(expectedOutcome);
    expect(await lookUpInvite(unrelatedInvite)).toBe('200');
  });

  it("refuses an invite that overlaps with its sender's deactivation", async () => {
    const inviter = await addMember(server, manager, { role: 'manager' });

    const outcomes = await forceRace(
      server,
      { table: 'companies', id: manager.user.companyId },
      async (waitUntilBlocked) => {
        const deactivation = updateMember(manager, inviter, { active: false });
        await waitUntilBlocked(1);
        const invitation = inviteManager(inviter).then(getOutcome);
        await waitUntilBlocked(2);
        return [deactivation, invitation];
      },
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
    'leaves one manager when two apply %j to each other at once',
    async (changes) => {
      const otherManager = await addMember(server, manager, { role: 'manager' });

      const outcomes = await forceRace(
        server,
        { table: 'companies', id: manager.user.companyId },
        async (waitUntilBlocked) => {
          const requests = [
            updateMember(manager, otherManager, changes),
            updateMember(otherManager, manager, changes),
          ];
          await waitUntilBlocked(requests.length);
          return requests;
        },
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

describe('PATCH /me', () => {
  it('changes only the given profile fields, and never the role', async () => {
    const notificationPreferences = {
      ...DEFAULT_NOTIFICATION_PREFERENCES,
      channels: { email: false, push: true },
    };
    await inspector.patch('/me', { phone: '020 7946 0000', jobTitle: ' Scaffolder ' });
    await inspector.patch('/me', { notificationPreferences, pushEndpoint: 'test-endpoint' });
    await inspector.patch('/me', { phone: ' ' });

    const { body } = await inspector.patch('/me', { role: 'manager' });

    expect(body).toEqual({
      ...inspector.user,
      phone: null,
      jobTitle: 'Scaffolder',
      notificationPreferences,
    });
    expect(await server.database.$count(users, eq(users.pushEndpoint, 'test-endpoint'))).toBe(1);
  });
});

describe('PATCH /company', () => {
  it('changes the settings, and never the subscription', async () => {
    const settings = {
      name: 'Renamed Scaffolding',
      timeZone: 'Australia/Perth',
      reminderHours: 48,
    };
    await manager.patch('/company', settings);

    const { body } = await manager.patch('/company', { subState: 'active' });

    expect(body).toMatchObject({ ...settings, subState: 'trial' });
    expect(body).not.toHaveProperty('paymentCustomerId');
  });
});
