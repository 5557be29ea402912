import { DAY_MS, MINUTE_MS } from '@putlog/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  acceptInvite,
  createEmailAddress,
  getLinkToken,
  lookUpInvite,
  signUpCompany,
} from '../../../test/accounts';
import { getReceivedEmails } from '../../../test/emails';
import { raceRequests } from '../../../test/races';
import { getOutcome } from '../../../test/responses';
import { setUpTestServer } from '../../../test/testServer';
import { invites } from '../../database/schema/accounts';
import { getUsableInvite } from './getUsableInvite';
import { listInvites } from './listInvites';

describe('invites', () => {
  const server = setUpTestServer();
  let manager;
  let invite;

  const sendInvite = (email, role = 'inspector') => manager.post('/invites', { email, role });
  const getOpenInvites = async () => (await manager.get('/invites')).body.items;

  beforeEach(async () => {
    manager = await signUpCompany(server, { companyName: '<b>Test</b> & Co' });
    invite = (await sendInvite(createEmailAddress())).body;
  });

  it('emails and lists the same link, and does not store its token', async () => {
    const [email] = await getReceivedEmails(server, invite.email);

    expect(email.subject).toBe('Join <b>Test</b> & Co on Putlog');
    expect(email.text).toContain(invite.inviteUrl);
    expect(email.html).not.toContain('<b>Test');
    expect(await getOpenInvites()).toEqual([invite]);
    expect(JSON.stringify(await server.database.select().from(invites))).not.toContain(
      getLinkToken(invite.inviteUrl),
    );
  });

  it('adds a member with the invited address and role', async () => {
    expect((await lookUpInvite(server, invite)).body).toEqual({
      email: invite.email,
      role: 'inspector',
      companyName: '<b>Test</b> & Co',
      inviterName: 'Test Manager',
    });

    const { body } = await acceptInvite(server, invite);

    expect(body.user).toMatchObject({
      email: invite.email,
      role: 'inspector',
      companyId: manager.user.companyId,
    });
    expect(await getOpenInvites()).toEqual([]);
    expect(getOutcome(await lookUpInvite(server, invite))).toBe('410 LINK_USED');
    expect(getOutcome(await manager.delete(`/invites/${invite.id}`))).toBe('410 LINK_USED');
  });

  it('accepts one of several concurrent uses', async () => {
    const outcomes = await raceRequests(server, { table: 'invites', id: invite.id }, () =>
      Array.from({ length: 3 }, () => acceptInvite(server, invite).then(getOutcome)),
    );

    expect(outcomes.sort()).toEqual(['201', '410 LINK_USED', '410 LINK_USED']);
  });

  it('expires after 7 days, and a resend renews the same link', async () => {
    server.clock.advanceBy(7 * DAY_MS - 5 * MINUTE_MS);
    expect(getOutcome(await lookUpInvite(server, invite))).toBe('200');
    server.clock.advanceBy(5 * MINUTE_MS);
    expect(getOutcome(await acceptInvite(server, invite))).toBe('410 LINK_EXPIRED');
    expect(await getOpenInvites()).toMatchObject([{ isExpired: true }]);

    await sendInvite(invite.email.toUpperCase(), 'manager');

    expect(await getOpenInvites()).toMatchObject([
      { inviteUrl: invite.inviteUrl, isExpired: false },
    ]);
    expect(await getReceivedEmails(server, invite.email)).toHaveLength(2);
    expect((await acceptInvite(server, invite)).body.user.role).toBe('manager');
  });

  it('stays revoked after the address is invited again', async () => {
    expect(getOutcome(await manager.delete(`/invites/${invite.id}`))).toBe('204');
    expect(getOutcome(await manager.delete(`/invites/${invite.id}`))).toBe('204');
    const { body: newInvite } = await sendInvite(invite.email);

    expect(getOutcome(await acceptInvite(server, invite))).toBe('410 LINK_REVOKED');
    expect(await getOpenInvites()).toEqual([newInvite]);
  });

  it('expires when jwtSecret changes', async () => {
    const dependencies = { ...server, settings: { ...server.settings, jwtSecret: 'new-secret' } };

    const { items } = await listInvites(dependencies, manager.user.companyId);

    expect(items).toMatchObject([{ isExpired: true }]);
    await expect(
      getUsableInvite(server.database, dependencies, getLinkToken(invite.inviteUrl)),
    ).rejects.toMatchObject({ code: 'LINK_EXPIRED' });
  });

  it('names the cause when the address already has an account', async () => {
    await signUpCompany(server, { email: invite.email });
    const getFieldMessage = async (email) =>
      (await sendInvite(email)).body.error.details[0].message;

    expect(getOutcome(await acceptInvite(server, invite))).toBe('409 EMAIL_ALREADY_REGISTERED');
    expect(await getFieldMessage(invite.email)).toContain('account with another company');
    expect(await getFieldMessage(manager.user.email)).toContain('account in your team');
  });
});

describe('without a mailer', () => {
  const server = setUpTestServer({ mailer: null });

  it('reports that email is disabled, for invites and for password resets', async () => {
    const manager = await signUpCompany(server);

    const responses = await Promise.all([
      manager.get('/invites'),
      server.post('/auth/password/forgot', { email: manager.user.email }),
    ]);

    expect(responses.map(({ body }) => body.isEmailEnabled)).toEqual([false, false]);
  });
});
