import type { InviteLookup } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { companies, invites, users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { assertLinkUsable } from '../auth/assertLinkUsable';
import { hashToken } from '../auth/opaqueToken';
import { deriveInviteToken } from './openInvites';

/** Inside a transaction, the invite stays locked, and therefore usable, until that ends. */
export async function getUsableInvite(
  executor: QueryExecutor,
  { clock, settings }: Pick<ServerDependencies, 'clock' | 'settings'>,
  token: string,
): Promise<InviteLookup & { id: string; companyId: string }> {
  const [invite] = await executor
    .select({
      id: invites.id,
      companyId: invites.companyId,
      email: invites.email,
      role: invites.role,
      expiresAt: invites.expiresAt,
      usedAt: invites.acceptedAt,
      revokedAt: invites.revokedAt,
      companyName: companies.name,
      inviterName: users.name,
    })
    .from(invites)
    .innerJoin(companies, eq(companies.id, invites.companyId))
    .innerJoin(users, eq(users.id, invites.inviterId))
    .where(eq(invites.tokenHash, hashToken(token)))
    .for('update', { of: invites });
  assertLinkUsable(invite, clock.now());
  if (token !== deriveInviteToken(invite.id, settings.jwtSecret))
    throw new ApiError('LINK_EXPIRED', 'link was issued before the server secret changed');
  return invite;
}
