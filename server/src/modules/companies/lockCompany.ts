import { eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { companies } from '../../database/schema/accounts';
import { requireFound } from '../../http/requireFound';

/** Serialises team and subscription changes, without blocking rows that reference the company. */
export async function lockCompany(transaction: Transaction, companyId: string): Promise<void> {
  const [company] = await transaction
    .select({ id: companies.id })
    .from(companies)
    .where(eq(companies.id, companyId))
    .for('no key update');
  requireFound(company, 'company', companyId);
}
