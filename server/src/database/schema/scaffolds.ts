import { type InspectionSummary, SCAFFOLD_STATUSES, TAG_RETIREMENT_REASONS } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTenantForeignKey, instant } from './columns';
import { projects } from './projects';
import { tags } from './tags';

export const scaffoldStatusEnum = pgEnum('scaffold_status', SCAFFOLD_STATUSES);
export const tagRetirementReasonEnum = pgEnum('tag_retirement_reason', TAG_RETIREMENT_REASONS);
export const scaffoldEventTypeEnum = pgEnum('scaffold_event_type', [
  'created',
  'tag_linked',
  'tag_replaced',
  'dismantled',
]);

/**
 * `lastInspection` and `currentTagCode` copy immutable values, so that one locked row holds the
 * whole state of a scaffold.
 */
export const scaffolds = pgTable(
  'scaffolds',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    ref: text().notNull(),
    /** `getReferenceKey(ref)`, which does not depend on the database's locale. */
    refKey: text().notNull(),
    location: text().notNull().default(''),
    description: text(),
    notes: text(),
    status: scaffoldStatusEnum().notNull().default('incomplete'),
    nextDueAt: instant(),
    lastInspection: json().$type<InspectionSummary>(),
    currentTagId: uuid(),
    currentTagCode: text(),
    tagLinkedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
    dismantledAt: instant(),
    version: integer()
      .notNull()
      .default(1)
      .$onUpdate(() => sql`scaffolds.version + 1`),
  },
  (table) => [
    unique('scaffolds_company_id_unique').on(table.companyId, table.id),
    unique('scaffolds_reference_unique').on(table.projectId, table.companyId, table.refKey),
    unique('scaffolds_current_tag_unique').on(table.currentTagId, table.companyId),
    createTenantForeignKey('scaffolds_project_fk', [table.companyId, table.projectId], projects),
    createTenantForeignKey('scaffolds_current_tag_fk', [table.companyId, table.currentTagId], tags),
    check(
      'scaffolds_dismantled_at_check',
      sql`(${table.status} = 'dismantled') = (${table.dismantledAt} is not null)`,
    ),
    check(
      'scaffolds_dismantled_untagged_check',
      sql`${table.status} <> 'dismantled' or ${table.currentTagId} is null`,
    ),
    check(
      'scaffolds_safe_has_due_time_check',
      sql`${table.status} <> 'safe' or ${table.nextDueAt} is not null`,
    ),
    check(
      'scaffolds_current_tag_check',
      sql`num_nulls(${table.currentTagId}, ${table.currentTagCode}, ${table.tagLinkedAt}) in (0, 3)`,
    ),
  ],
);

/** Append-only history of everything but inspections and expiries. */
export const scaffoldEvents = pgTable(
  'scaffold_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    scaffoldId: uuid().notNull(),
    type: scaffoldEventTypeEnum().notNull(),
    actorId: uuid().notNull(),
    actorName: text().notNull(),
    tagCode: text(),
    previousTagCode: text(),
    reason: tagRetirementReasonEnum(),
    occurredAt: instant().notNull(),
  },
  (table) => [
    createTenantForeignKey(
      'scaffold_events_scaffold_fk',
      [table.companyId, table.scaffoldId],
      scaffolds,
    ),
    createTenantForeignKey('scaffold_events_actor_fk', [table.companyId, table.actorId], users),
    index('scaffold_events_scaffold_index').on(table.scaffoldId, table.companyId),
    index('scaffold_events_actor_index').on(table.actorId, table.companyId),
    check(
      'scaffold_events_replacement_check',
      sql`${table.type} <> 'tag_replaced' or num_nulls(${table.tagCode}, ${table.previousTagCode}, ${table.reason}) = 0`,
    ),
  ],
);
