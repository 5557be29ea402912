import { TAG_ORDER_STATES } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import { check, index, integer, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTenantForeignKey, instant } from './columns';
import { tagBatches } from './tags';

export const tagOrderStateEnum = pgEnum('tag_order_state', TAG_ORDER_STATES);

export const tagOrders = pgTable(
  'tag_orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    batchId: uuid().notNull(),
    requesterId: uuid().notNull(),
    quantity: integer().notNull(),
    deliveryAddress: text().notNull(),
    state: tagOrderStateEnum().notNull().default('requested'),
    requestedAt: instant().notNull(),
    shippedAt: instant(),
  },
  (table) => [
    unique('tag_orders_batch_unique').on(table.companyId, table.batchId),
    createTenantForeignKey('tag_orders_batch_fk', [table.companyId, table.batchId], tagBatches),
    createTenantForeignKey('tag_orders_requester_fk', [table.companyId, table.requesterId], users),
    index('tag_orders_requester_index').on(table.requesterId, table.companyId),
    check(
      'tag_orders_shipped_at_check',
      sql`(${table.state} = 'shipped') = (${table.shippedAt} is not null)`,
    ),
  ],
);
