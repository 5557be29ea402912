import { TAG_STATES } from '@putlog/domain';
import { index, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { companies } from './accounts';
import { createTenantForeignKey, instant } from './columns';

export const tagStateEnum = pgEnum('tag_state', TAG_STATES);

export const tagBatches = pgTable(
  'tag_batches',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    createdAt: instant().notNull(),
  },
  (table) => [unique('tag_batches_company_id_unique').on(table.companyId, table.id)],
);

/** A tag's scaffold and its retirement are in `tagLinks`. */
export const tags = pgTable(
  'tags',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    batchId: uuid().notNull(),
    code: text().notNull().unique('tags_code_unique'),
    state: tagStateEnum().notNull().default('unassigned'),
  },
  (table) => [
    unique('tags_company_id_unique').on(table.companyId, table.id),
    createTenantForeignKey('tags_batch_fk', [table.companyId, table.batchId], tagBatches),
    index('tags_batch_index').on(table.batchId, table.companyId),
  ],
);
