import { hash } from '@node-rs/argon2';
import { toTimestamp } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { passwordResets, users } from '../../database/schema/accounts';
import { createSession, revokeUserSessions, type Session } from '../auth/sessions';
import { USER_COLUMNS } from '../users/columns';

/** Ends every session and reset link of the user, and returns a new session. */
export async function replacePassword(
  transaction: Transaction,
  userId: string,
  password: string,
): Promise<Session> {
  const user = getOnlyRow(
    await transaction
      .update(users)
      .set({ passwordHash: await hash(password) })
      .where(eq(users.id, userId))
      .returning(USER_COLUMNS),
  );
  await transaction
    .update(passwordResets)
    .set({ expiresAt: toTimestamp(Date.now()) })
    .where(eq(passwordResets.userId, userId));
  await revokeUserSessions(transaction, userId);
  return createSession(transaction, user);
}
