import { and, eq } from 'drizzle-orm';
import { tagOrders } from '../../database/schema/tagOrders';
import type { ServerDependencies } from '../../dependencies';
import { getTagOrder, type TagOrderDetails } from './tagOrderQueries';

/** An order that is already shipped keeps its `shippedAt`. */
export async function shipTagOrder(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  orderId: string,
): Promise<TagOrderDetails> {
  await database
    .update(tagOrders)
    .set({ state: 'shipped', shippedAt: clock.now().toISOString() })
    .where(and(eq(tagOrders.id, orderId), eq(tagOrders.state, 'requested')));
  return getTagOrder(database, orderId);
}
