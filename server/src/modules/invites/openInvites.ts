import { createHmac } from 'node:crypto';
import { type Invite, toTimestamp } from '@putlog/domain';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { invites } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { hashToken } from '../auth/opaqueToken';

/** Matches the company's invites that are neither accepted nor revoked, expired ones included. */
export function matchOpenInvites(companyId: string, condition?: SQL): SQL | undefined {
  return and(
    eq(invites.companyId, companyId),
    isNull(invites.acceptedAt),
    isNull(invites.revokedAt),
    condition,
  );
}

export async function revokeOpenInvites(
  executor: QueryExecutor,
  companyId: string,
  condition: SQL,
  now: Date,
): Promise<void> {
  await executor
    .update(invites)
    .set({ revokedAt: toTimestamp(now) })
    .where(matchOpenInvites(companyId, condition));
}

/**
 * The token is derived, not random, so that a manager can copy the link that was emailed although
 * the database holds only its hash.
 */
export function deriveInviteToken(inviteId: string, secret: string): string {
  return createHmac('sha256', secret).update(`invite:${inviteId}`).digest('base64url');
}

export function toInvite(
  { clock, settings }: Pick<ServerDependencies, 'clock' | 'settings'>,
  { id, email, role, expiresAt, tokenHash }: typeof invites.$inferSelect,
): Invite {
  const token = deriveInviteToken(id, settings.jwtSecret);
  const hasSecretChanged = hashToken(token) !== tokenHash;
  return {
    id,
    email,
    role,
    inviteUrl: `${settings.publicUrl}/invite/${token}`,
    expiresAt,
    isExpired: hasSecretChanged || new Date(expiresAt) <= clock.now(),
  };
}
