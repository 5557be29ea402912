import type { SubscriptionState } from '@putlog/domain';
import { desc, eq } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { companies } from '../../database/schema/accounts';
import { subscriptionEvents } from '../../database/schema/billing';
import { ApiError } from '../../http/ApiError';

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
  const isEventCompany = eq(companies.id, event.companyId);
  const [company] = await transaction
    .select({ id: companies.id })
    .from(companies)
    .where(isEventCompany)
    .for('no key update');
  if (!company) throw new ApiError('NOT_FOUND', `company ${event.companyId} does not exist`);

  const { rowCount } = await transaction
    .insert(subscriptionEvents)
    .values(event)
    .onConflictDoNothing();
  if (rowCount === 0) return;

  const events = await transaction
    .select()
    .from(subscriptionEvents)
    .where(eq(subscriptionEvents.companyId, company.id))
    .orderBy(subscriptionEvents.occurredAt, desc(subscriptionEvents.state), subscriptionEvents.id);
  await transaction.update(companies).set(events.reduce(applyEvent, {})).where(isEventCompany);
}
