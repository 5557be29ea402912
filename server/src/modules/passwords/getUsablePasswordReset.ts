import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { passwordResets, users } from '../../database/schema/accounts';
import { assertLinkUsable } from '../auth/assertLinkUsable';
import { hashToken } from '../auth/opaqueToken';

export async function getUsablePasswordReset(
  executor: QueryExecutor,
  token: string,
): Promise<{ userId: string; email: string }> {
  const [passwordReset] = await executor
    .select({
      userId: users.id,
      email: users.email,
      expiresAt: passwordResets.expiresAt,
      usedAt: passwordResets.usedAt,
    })
    .from(passwordResets)
    .innerJoin(users, eq(users.id, passwordResets.userId))
    .where(eq(passwordResets.tokenHash, hashToken(token)));
  assertLinkUsable(passwordReset, new Date());
  return passwordReset;
}
