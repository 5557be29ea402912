import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  INVITE_VALIDITY_DAYS,
  toTimestamp,
  type CreateInviteRequest,
  type Invite,
  type InviteLookup,
} from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { invites, users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { hashToken } from '../auth/opaqueToken';
import { lockCompany } from '../companies/lockCompany';
import type { EmailContent } from '../email/EmailContent';
import { enqueueEmail } from '../email/enqueueEmail';
import { isActiveManager } from '../users/conditions';
import { getUsableInvite } from './getUsableInvite';
import { deriveInviteToken, matchOpenInvites, toInvite } from './openInvites';

function createInviteEmail({ companyName, inviterName }: InviteLookup, url: string): EmailContent {
  return {
    subject: `Join ${companyName} on Putlog`,
    heading: `Join ${companyName}`,
    paragraphs: [
      `${inviterName} has invited you to Putlog, where ${companyName} tags its scaffolds and records their inspections.`,
      `The link works once, within ${INVITE_VALIDITY_DAYS} days.`,
    ],
    action: { label: 'Accept invite', url },
    footer: 'If you were not expecting this invite, you can ignore it.',
  };
}

function describeExistingAccount(
  user: { companyId: string; active: boolean },
  companyId: string,
): string {
  if (user.companyId !== companyId) {
    return 'This address already has a Putlog account with another company. Ask them for a different one';
  }
  return user.active
    ? 'This person already has an account in your team'
    : 'This person already has an account. Reactivate them in the list of members';
}

/** A deactivation or demotion can commit while the request waits for the company's lock. */
async function assertActiveManager(transaction: Transaction, userId: string): Promise<void> {
  const condition = and(eq(users.id, userId), isActiveManager);
  if ((await transaction.$count(users, condition)) === 0) {
    throw new ApiError('MANAGER_ROLE_REQUIRED', `user ${userId} is not an active manager`);
  }
}

/** Invites `email`, or renews its open invite, whose link stays the same. Emails the link. */
export function createInvite(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
  { companyId, userId }: Pick<Actor, 'companyId' | 'userId'>,
  { email, role }: CreateInviteRequest,
): Promise<Invite> {
  const { database, clock, settings } = dependencies;
  return runInTransaction(database, async (transaction) => {
    await lockCompany(transaction, companyId);
    await assertActiveManager(transaction, userId);
    const [openInvite] = await transaction
      .select({ id: invites.id })
      .from(invites)
      .where(matchOpenInvites(companyId, eq(invites.email, email)))
      .for('update');
    const [existingUser] = await transaction
      .select({ companyId: users.companyId, active: users.active })
      .from(users)
      .where(eq(users.email, email));
    if (existingUser) {
      throw new ApiError('EMAIL_ALREADY_REGISTERED', 'email belongs to an existing user', [
        { path: 'email', message: describeExistingAccount(existingUser, companyId) },
      ]);
    }

    const now = clock.now();
    const id = openInvite?.id ?? randomUUID();
    const token = deriveInviteToken(id, settings.jwtSecret);
    const renewedValues = {
      inviterId: userId,
      role,
      tokenHash: hashToken(token),
      expiresAt: toTimestamp(now.getTime() + INVITE_VALIDITY_DAYS * DAY_MS),
    };
    const rows = await transaction
      .insert(invites)
      .values({ id, companyId, email, createdAt: toTimestamp(now), ...renewedValues })
      .onConflictDoUpdate({ target: invites.id, set: renewedValues })
      .returning();

    const invite = toInvite(dependencies, getOnlyRow(rows));
    const inviteLookup = await getUsableInvite(transaction, dependencies, token);
    await enqueueEmail(transaction, email, createInviteEmail(inviteLookup, invite.inviteUrl));
    return invite;
  });
}
