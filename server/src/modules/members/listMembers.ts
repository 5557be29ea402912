import type { Member, Page } from '@putlog/domain';
import { desc, eq, sql } from 'drizzle-orm';
import { users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { MEMBER_COLUMNS } from '../users/columns';

/** Returns every member in one page: active members first, then by name. */
export async function listMembers(
  { database }: Pick<ServerDependencies, 'database'>,
  companyId: string,
): Promise<Page<Member>> {
  const items = await database
    .select(MEMBER_COLUMNS)
    .from(users)
    .where(eq(users.companyId, companyId))
    .orderBy(desc(users.active), sql`lower(${users.name})`, users.email);
  return { items, nextCursor: null };
}
