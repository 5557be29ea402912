import type { TagOrder } from '@putlog/domain';
import { and, desc, eq, getTableColumns } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { companies, users } from '../../database/schema/accounts';
import { tagOrders } from '../../database/schema/tagOrders';
import { requireFound } from '../../http/requireFound';

export interface TagOrderDetails extends TagOrder {
  companyId: string;
  batchId: string;
  companyName: string;
  requesterName: string;
  requesterEmail: string;
}

/** Returns the orders that match every given field, newest first. */
export function listTagOrders(
  executor: QueryExecutor,
  {
    id,
    companyId,
    state,
  }: Partial<Pick<typeof tagOrders.$inferSelect, 'id' | 'companyId' | 'state'>>,
): Promise<TagOrderDetails[]> {
  return executor
    .select({
      ...getTableColumns(tagOrders),
      companyName: companies.name,
      requesterName: users.name,
      requesterEmail: users.email,
    })
    .from(tagOrders)
    .innerJoin(companies, eq(companies.id, tagOrders.companyId))
    .innerJoin(users, eq(users.id, tagOrders.requesterId))
    .where(
      and(
        id === undefined ? undefined : eq(tagOrders.id, id),
        companyId === undefined ? undefined : eq(tagOrders.companyId, companyId),
        state && eq(tagOrders.state, state),
      ),
    )
    .orderBy(desc(tagOrders.requestedAt), tagOrders.id);
}

export async function getTagOrder(executor: QueryExecutor, id: string): Promise<TagOrderDetails> {
  const [order] = await listTagOrders(executor, { id });
  return requireFound(order, 'tag order', id);
}
