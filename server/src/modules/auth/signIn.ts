import { hash, verify } from '@node-rs/argon2';
import type { SignInRequest } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { USER_COLUMNS } from '../users/columns';
import { createSession, type Session } from './sessions';

function throwInvalidCredentials(): never {
  throw new ApiError('CREDENTIALS_INVALID', 'email and password match no user');
}

export async function signIn(
  { database }: Pick<ServerDependencies, 'database'>,
  { email, password }: SignInRequest,
): Promise<Session> {
  const [credentials] = await database
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  if (!credentials) {
    // Equalises the response time of an unknown `email` and an incorrect `password`.
    await hash(password);
    throwInvalidCredentials();
  }
  if (!(await verify(credentials.passwordHash, password))) throwInvalidCredentials();

  return runInTransaction(database, async (transaction) => {
    // The lock keeps this session from outliving a concurrent password change or deactivation.
    const [user] = await transaction
      .select(USER_COLUMNS)
      .from(users)
      .where(and(eq(users.email, email), eq(users.passwordHash, credentials.passwordHash)))
      .for('share');
    return createSession(transaction, user ?? throwInvalidCredentials());
  });
}
