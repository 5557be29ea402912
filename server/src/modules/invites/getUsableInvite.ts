import type { InviteLookup } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { companies, invites, users } from '../../database/schema/accounts';
import { assertLinkUsable } from '../auth/assertLinkUsable';
import { hashToken } from '../auth/opaqueToken';

/** Inside a transaction, the invite stays locked, and therefore usable, until that ends. */
export async function getUsableInvite(
  executor: QueryExecutor,
  token: string,
  now: Date,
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
  assertLinkUsable(invite, now);
  return invite;
}
