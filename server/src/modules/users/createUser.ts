import type { User } from '@putlog/domain';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';
import { USER_COLUMNS } from './columns';

export async function createUser(
  transaction: Transaction,
  values: typeof users.$inferInsert,
): Promise<User> {
  return getOnlyRow(await transaction.insert(users).values(values).returning(USER_COLUMNS));
}
