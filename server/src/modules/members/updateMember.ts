import type { Member, UpdateMemberRequest } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { invites, users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { assertWriteAccess, type Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { requireFound } from '../../http/requireFound';
import { revokeUserSessions } from '../auth/sessions';
import { lockCompany } from '../companies/lockCompany';
import { revokeOpenInvites } from '../invites/openInvites';
import { MEMBER_COLUMNS } from '../users/columns';
import { isActiveManager } from '../users/conditions';

/** A read-only company can still deactivate a member. One active manager always remains. */
export async function updateMember(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  memberId: string,
  { role, active }: UpdateMemberRequest,
): Promise<Member> {
  const isDeactivationOnly = active === false && role === undefined;
  if (!isDeactivationOnly) assertWriteAccess(actor);
  const isInCompany = eq(users.companyId, actor.companyId);

  return runInTransaction(database, async (transaction) => {
    await lockCompany(transaction, actor.companyId);
    const [updatedRow] = await transaction
      .update(users)
      .set({ role: role ?? users.role, active: active ?? users.active })
      .where(and(isInCompany, eq(users.id, memberId)))
      .returning(MEMBER_COLUMNS);
    const member = requireFound(updatedRow, 'member', memberId);

    const activeManagerCount = await transaction.$count(users, and(isInCompany, isActiveManager));
    if (activeManagerCount === 0) {
      throw new ApiError('LAST_MANAGER', `member ${memberId} is the last active manager`);
    }
    if (!member.active) await revokeUserSessions(transaction, memberId);
    // A former manager could otherwise regain access by accepting an invite of their own.
    if (!member.active || member.role !== 'manager') {
      const isSentByMember = eq(invites.inviterId, memberId);
      await revokeOpenInvites(transaction, actor.companyId, isSentByMember, clock.now());
    }
    return member;
  });
}
