import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { users } from '../../database/schema/accounts';

/** Returns the user's password hash, which nothing else can change until `transaction` ends. */
export async function lockPasswordHash(transaction: Transaction, userId: string): Promise<string> {
  const rows = await transaction
    .select({ passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return getOnlyRow(rows).passwordHash;
}
