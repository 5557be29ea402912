import { DEFAULT_INTERVAL_DAYS, MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS } from '@putlog/domain';
import { between } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { companies, users } from './accounts';
import { createTenantForeignKey, instant } from './columns';

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey().defaultRandom(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    name: text().notNull(),
    client: text(),
    clientAddress: text(),
    address: text().notNull().default(''),
    lat: doublePrecision(),
    lng: doublePrecision(),
    intervalDays: integer().notNull().default(DEFAULT_INTERVAL_DAYS),
    archived: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    unique('projects_company_id_unique').on(table.companyId, table.id),
    check(
      'projects_interval_days_check',
      between(table.intervalDays, MIN_INTERVAL_DAYS, MAX_INTERVAL_DAYS).inlineParams(),
    ),
  ],
);

/** One row per edit of a project's interval, holding the value in force until `changedAt`. */
export const projectIntervalChanges = pgTable(
  'project_interval_changes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    previousIntervalDays: integer().notNull(),
    changedAt: instant().notNull(),
  },
  (table) => [
    createTenantForeignKey(
      'project_interval_changes_project_fk',
      [table.companyId, table.projectId],
      projects,
    ),
    index('project_interval_changes_project_index').on(table.projectId, table.companyId),
  ],
);

export const projectInspectors = pgTable(
  'project_inspectors',
  {
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    userId: uuid().notNull(),
  },
  (table) => [
    primaryKey({
      name: 'project_inspectors_pkey',
      columns: [table.projectId, table.companyId, table.userId],
    }),
    createTenantForeignKey(
      'project_inspectors_project_fk',
      [table.companyId, table.projectId],
      projects,
    ),
    createTenantForeignKey('project_inspectors_user_fk', [table.companyId, table.userId], users),
    index('project_inspectors_user_index').on(table.companyId, table.userId),
  ],
);
