import type { InvitePage } from '@putlog/domain';
import { desc } from 'drizzle-orm';
import { invites } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { matchOpenInvites, toInvite } from './openInvites';

/** Returns every open invite in one page, newest first. */
export async function listInvites(
  dependencies: ServerDependencies,
  companyId: string,
): Promise<InvitePage> {
  const rows = await dependencies.database
    .select()
    .from(invites)
    .where(matchOpenInvites(companyId))
    .orderBy(desc(invites.createdAt), invites.email);
  return {
    items: rows.map((row) => toInvite(dependencies, row)),
    nextCursor: null,
    isEmailEnabled: dependencies.mailer !== null,
  };
}
