import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { companies } from './accounts';
import { instant } from './columns';

/** The `webhook-id` of each processed event, so that a repeat changes nothing. */
export const billingWebhookEvents = pgTable(
  'billing_webhook_events',
  {
    id: text().primaryKey(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    receivedAt: instant().notNull(),
  },
  (table) => [index('billing_webhook_events_company_index').on(table.companyId)],
);
