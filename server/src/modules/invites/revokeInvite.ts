import { eq } from 'drizzle-orm';
import { matchTenantRow } from '../../database/queries';
import { invites } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { requireFound } from '../../http/requireFound';
import { revokeOpenInvites } from './openInvites';

/** A repeat succeeds. An accepted invite is refused, because its member keeps their access. */
export async function revokeInvite(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  companyId: string,
  inviteId: string,
): Promise<void> {
  await revokeOpenInvites(database, companyId, eq(invites.id, inviteId), clock.now());

  const [invite] = await database
    .select({ acceptedAt: invites.acceptedAt })
    .from(invites)
    .where(matchTenantRow(invites, companyId, inviteId));
  const { acceptedAt } = requireFound(invite, 'invite', inviteId);
  if (acceptedAt) {
    throw new ApiError('LINK_USED', `invite ${inviteId} was accepted at ${acceptedAt}`);
  }
}
