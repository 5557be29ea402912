import type { SubscriptionState } from '@putlog/domain';
import { desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { companies } from '../../database/schema/accounts';
import { subscriptionEvents } from '../../database/schema/billing';
import { lockCompany } from '../companies/lockCompany';

type SubscriptionEvent = typeof subscriptionEvents.$inferInsert;

interface Subscription {
  subState?: SubscriptionState;
  pastDueSince?: string | null;
  paymentCustomerId?: string;
}

/** The grace period starts at the first of consecutive `past_due` events. */
function applyEvent(subscription: Subscription, event: SubscriptionEvent): Subscription {
  return {
    subState: event.state,
    pastDueSince:
      event.state === 'past_due' ? (subscription.pastDueSince ?? event.occurredAt) : null,
    paymentCustomerId: event.customerId ?? subscription.paymentCustomerId,
  };
}

/**
 * Stores `event` once and replays the company's events by `occurredAt`, so that the subscription
 * does not depend on arrival order. With equal times, `active` wins, then `past_due`.
 */
export async function recordSubscriptionEvent(
  transaction: Transaction,
  event: SubscriptionEvent,
): Promise<void> {
  await lockCompany(transaction, event.companyId);
  const { rowCount } = await transaction
    .insert(subscriptionEvents)
    .values(event)
    .onConflictDoNothing();
  if (rowCount === 0) return;

  const events = await transaction
    .select()
    .from(subscriptionEvents)
    .where(eq(subscriptionEvents.companyId, event.companyId))
    .orderBy(subscriptionEvents.occurredAt, desc(subscriptionEvents.state), subscriptionEvents.id);
  await transaction
    .update(companies)
    .set(events.reduce(applyEvent, {}))
    .where(eq(companies.id, event.companyId));
}
