import type { Company, UpdateCompanyRequest } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { companies } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { getCompany } from './getCompany';

export async function updateCompany(
  { database }: Pick<ServerDependencies, 'database'>,
  companyId: string,
  changes: UpdateCompanyRequest,
): Promise<Company> {
  if (Object.keys(changes).length > 0) {
    await database.update(companies).set(changes).where(eq(companies.id, companyId));
  }
  return getCompany(database, companyId);
}
