import type { UpdateUserRequest, User } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { getUser } from './getUser';

export async function updateUser(
  { database }: Pick<ServerDependencies, 'database'>,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  if (Object.keys(changes).length > 0) {
    await database.update(users).set(changes).where(eq(users.id, userId));
  }
  return getUser(database, userId);
}
