import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies, subscriptionStateEnum } from './accounts';
import { instant } from './columns';

/** Every change from the webhook or an operator. A company's subscription is derived from these. */
export const subscriptionEvents = pgTable(
  'subscription_events',
  {
    /** The `webhook-id` header, so that a repeated delivery changes nothing. */
    id: text().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    state: subscriptionStateEnum().notNull(),
    customerId: text(),
    occurredAt: instant().notNull(),
  },
  (table) => [index('subscription_events_company_index').on(table.companyId)],
);
