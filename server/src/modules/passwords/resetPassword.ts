import { toTimestamp, type ResetPasswordRequest } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { passwordResets } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { hashToken } from '../auth/opaqueToken';
import type { Session } from '../auth/sessions';
import { getUsablePasswordReset } from './getUsablePasswordReset';
import { lockPasswordHash } from './lockPasswordHash';
import { replacePassword } from './replacePassword';

export async function resetPassword(
  { database }: Pick<ServerDependencies, 'database'>,
  { token, password }: ResetPasswordRequest,
): Promise<Session> {
  const { userId } = await getUsablePasswordReset(database, token);
  return runInTransaction(database, async (transaction) => {
    await lockPasswordHash(transaction, userId);
    // A concurrent request may have used the link before the lock was granted.
    await getUsablePasswordReset(transaction, token);
    await transaction
      .update(passwordResets)
      .set({ usedAt: toTimestamp(Date.now()) })
      .where(eq(passwordResets.tokenHash, hashToken(token)));
    return replacePassword(transaction, userId, password);
  });
}
