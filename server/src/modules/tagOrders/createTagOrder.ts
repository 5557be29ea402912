import { type CreateTagOrderRequest, formatCount, type TagOrder } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { tagOrders } from '../../database/schema/tagOrders';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import type { EmailContent } from '../email/EmailContent';
import { enqueueEmail } from '../email/enqueueEmail';
import { createTagBatch } from '../tags/createTagBatch';
import { getTagOrder, type TagOrderDetails } from './tagOrderQueries';

function createSupportEmail(order: TagOrderDetails): EmailContent {
  const heading = `${order.companyName} ordered ${formatCount(order.quantity, 'tag')}`;
  return {
    subject: heading,
    heading,
    paragraphs: [
      `Ordered by ${order.requesterName} (${order.requesterEmail}).`,
      `Deliver to:\n${order.deliveryAddress}`,
      `To write the print file:\nnpm run operator -- print-tag-order ${order.id} tags.pdf`,
      `Once it is posted:\nnpm run operator -- ship-tag-order ${order.id}`,
    ],
  };
}

/** Generates the order's batch of tags and emails the support address, if one is set. */
export function createTagOrder(
  { database, clock, settings }: ServerDependencies,
  { companyId, userId }: Pick<Actor, 'companyId' | 'userId'>,
  { quantity, deliveryAddress }: CreateTagOrderRequest,
): Promise<TagOrder> {
  return runInTransaction(database, async (transaction) => {
    const requestedAt = clock.now().toISOString();
    const batch = await createTagBatch(transaction, {
      companyId,
      quantity,
      createdAt: requestedAt,
    });
    const { id } = getOnlyRow(
      await transaction
        .insert(tagOrders)
        .values({
          companyId,
          batchId: batch.id,
          requesterId: userId,
          quantity,
          deliveryAddress,
          requestedAt,
        })
        .returning({ id: tagOrders.id }),
    );
    const order = await getTagOrder(transaction, id);
    if (settings.supportEmail)
      await enqueueEmail(transaction, settings.supportEmail, createSupportEmail(order));
    return order;
  });
}
