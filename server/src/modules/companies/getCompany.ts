import { type Company, companySchema } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';

export async function getCompany(executor: QueryExecutor, companyId: string): Promise<Company> {
  const rows = await executor.select().from(companies).where(eq(companies.id, companyId));
  return companySchema.parse(getOnlyRow(rows));
}
