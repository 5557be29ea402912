import { MINUTE_MS, PASSWORD_RESET_VALIDITY_MINUTES, toTimestamp } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { passwordResets, users } from '../../database/schema/accounts';
import { generateToken, hashToken } from '../auth/opaqueToken';

/** Returns a single-use link, or null when no active user has the lower-case address `email`. */
export async function createPasswordResetUrl(
  executor: QueryExecutor,
  { email, publicUrl }: { email: string; publicUrl: string },
): Promise<string | null> {
  const [user] = await executor
    .select({ userId: users.id, companyId: users.companyId })
    .from(users)
    .where(and(eq(users.email, email), eq(users.active, true)));
  if (!user) return null;

  const token = generateToken();
  await executor.insert(passwordResets).values({
    ...user,
    tokenHash: hashToken(token),
    expiresAt: toTimestamp(Date.now() + PASSWORD_RESET_VALIDITY_MINUTES * MINUTE_MS),
  });
  return `${publicUrl}/reset-password/${token}`;
}
