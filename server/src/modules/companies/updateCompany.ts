import type { Company, UpdateCompanyRequest } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';

export async function updateCompany(
  { database }: Pick<ServerDependencies, 'database'>,
  companyId: string,
  changes: UpdateCompanyRequest,
): Promise<Company> {
  if (Object.keys(changes).length > 0) {
    await database.update(companies).set(changes).where(eq(companies.id, companyId));
  }
  return getOnlyRow(await database.select().from(companies).where(eq(companies.id, companyId)));
}
