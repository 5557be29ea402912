import type { User } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { USER_COLUMNS } from './columns';

export async function getUser(executor: QueryExecutor, userId: string): Promise<User> {
  return getOnlyRow(await executor.select(USER_COLUMNS).from(users).where(eq(users.id, userId)));
}
