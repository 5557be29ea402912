import { DAY_MS, toTimestamp, type User } from '@putlog/domain';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { refreshTokens, users } from '../../database/schema/accounts';
import { assertUserActive } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { USER_COLUMNS } from '../users/columns';
import { generateToken, hashToken } from './opaqueToken';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface Session {
  user: User;
  refreshToken: string;
}

function getSessionExpiry(): string {
  return toTimestamp(Date.now() + SESSION_IDLE_TIMEOUT_MS);
}

/** Also deletes the user's expired sessions. */
export async function createSession(executor: QueryExecutor, user: User): Promise<Session> {
  assertUserActive(user);
  const refreshToken = generateToken();
  await executor
    .delete(refreshTokens)
    .where(
      and(eq(refreshTokens.userId, user.id), lte(refreshTokens.expiresAt, toTimestamp(Date.now()))),
    );
  await executor.insert(refreshTokens).values({
    tokenHash: hashToken(refreshToken),
    companyId: user.companyId,
    userId: user.id,
    expiresAt: getSessionExpiry(),
  });
  return { user, refreshToken };
}

/**
 * Restarts the idle timeout. The token does not rotate, because a lost rotation response
 * would sign the user out.
 */
export async function refreshSession(
  executor: QueryExecutor,
  refreshToken: string,
): Promise<Session> {
  const matchesToken = eq(refreshTokens.tokenHash, hashToken(refreshToken));
  const [user] = await executor
    .select(USER_COLUMNS)
    .from(refreshTokens)
    .innerJoin(users, eq(users.id, refreshTokens.userId))
    .where(matchesToken);
  if (user) assertUserActive(user);

  const { rowCount } = await executor
    .update(refreshTokens)
    .set({ expiresAt: getSessionExpiry() })
    .where(and(matchesToken, gt(refreshTokens.expiresAt, toTimestamp(Date.now()))));
  if (!user || !rowCount) {
    throw new ApiError('REFRESH_TOKEN_INVALID', 'refreshToken is missing, revoked or expired');
  }
  return { user, refreshToken };
}

export async function deleteSession(executor: QueryExecutor, refreshToken: string): Promise<void> {
  await executor.delete(refreshTokens).where(eq(refreshTokens.tokenHash, hashToken(refreshToken)));
}

/** Expires the rows instead of deleting them, so that a refresh can report a deactivation. */
export async function revokeUserSessions(executor: QueryExecutor, userId: string): Promise<void> {
  await executor
    .update(refreshTokens)
    .set({ expiresAt: toTimestamp(0) })
    .where(eq(refreshTokens.userId, userId));
}
