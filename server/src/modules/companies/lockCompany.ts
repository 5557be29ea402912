import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { companies } from '../../database/schema/accounts';

/** Serialises changes to a company's team, without blocking rows that reference the company. */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<void> {
  await transaction
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
}
