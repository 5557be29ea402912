import { sql } from 'drizzle-orm';
import { check, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTenantForeignKey, instant } from './columns';
import { scaffolds, tagRetirementReasonEnum } from './scaffolds';
import { tags } from './tags';

export const tagLinks = pgTable(
  'tag_links',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    tagId: uuid().notNull(),
    scaffoldId: uuid().notNull(),
    linkedByUserId: uuid().notNull(),
    linkedAt: instant().notNull(),
    unlinkedAt: instant(),
    /** Set when a replacement closes the link; null when dismantling does. */
    retirementReason: tagRetirementReasonEnum(),
  },
  (table) => [
    uniqueIndex('tag_links_open_scaffold_unique')
      .on(table.scaffoldId)
      .where(sql`${table.unlinkedAt} is null`),
    // One scaffold per tag, and no new link for a retired tag.
    uniqueIndex('tag_links_open_or_retired_tag_unique')
      .on(table.tagId)
      .where(sql`${table.unlinkedAt} is null or ${table.retirementReason} is not null`),
    createTenantForeignKey('tag_links_tag_fk', [table.companyId, table.tagId], tags),
    createTenantForeignKey('tag_links_scaffold_fk', [table.companyId, table.scaffoldId], scaffolds),
    createTenantForeignKey('tag_links_user_fk', [table.companyId, table.linkedByUserId], users),
    index('tag_links_tag_index').on(table.tagId, table.companyId),
    index('tag_links_scaffold_index').on(table.scaffoldId, table.companyId),
    index('tag_links_user_index').on(table.companyId, table.linkedByUserId),
    check(
      'tag_links_retirement_check',
      sql`${table.retirementReason} is null or ${table.unlinkedAt} is not null`,
    ),
  ],
);
