import { toTimestamp } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { invites } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { matchOpenInvites } from './openInvites';

/** A repeat succeeds. An accepted invite is refused, because its member keeps their access. */
export async function revokeInvite(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  companyId: string,
  inviteId: string,
): Promise<void> {
  await database
    .update(invites)
    .set({ revokedAt: toTimestamp(clock.now()) })
    .where(matchOpenInvites(companyId, eq(invites.id, inviteId)));

  const [invite] = await database
    .select({ acceptedAt: invites.acceptedAt })
    .from(invites)
    .where(and(eq(invites.companyId, companyId), eq(invites.id, inviteId)));
  if (!invite) throw new ApiError('NOT_FOUND', `invite ${inviteId} does not exist`);
  if (invite.acceptedAt) {
    throw new ApiError('LINK_USED', `invite ${inviteId} was accepted at ${invite.acceptedAt}`);
  }
}
