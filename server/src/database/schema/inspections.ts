import { type Checklist, MAX_PHOTOS_PER_INSPECTION } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTenantForeignKey, instant } from './columns';
import { projects } from './projects';
import { scaffolds } from './scaffolds';

/** In order of severity, so that `order by inspected_at, result, id` matches `compareInspections`. */
export const inspectionResultEnum = pgEnum('inspection_result', ['safe', 'incomplete', 'unsafe']);

/** The facts that a report needs, as they were when the inspection was received. */
const reportFactColumns = {
  companyName: text().notNull(),
  projectName: text().notNull(),
  client: text(),
  clientAddress: text(),
  siteAddress: text().notNull(),
  scaffoldRef: text().notNull(),
  scaffoldLocation: text().notNull(),
  scaffoldDescription: text(),
  inspectorName: text().notNull(),
  inspectorJobTitle: text(),
};

/** Immutable. The device chooses `id`, so it is unique only within a company. */
export const inspections = pgTable(
  'inspections',
  {
    id: uuid().notNull(),
    companyId: uuid().notNull(),
    projectId: uuid().notNull(),
    scaffoldId: uuid().notNull(),
    inspectorId: uuid().notNull(),
    inspectedAt: instant().notNull(),
    reportedInspectedAt: instant().notNull(),
    receivedAt: instant().notNull(),
    nextDueAt: instant().notNull(),
    intervalDays: integer().notNull(),
    result: inspectionResultEnum().notNull(),
    isTimeAdjusted: boolean().notNull(),
    checklist: json().$type<Checklist>().notNull(),
    comments: text().notNull(),
    actionTaken: text(),
    furtherAction: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    /** The declared photos, in order. Each has a row in `photos` once it has arrived. */
    photoIds: uuid().array().notNull(),
    /** SHA-256 of the request's fields, which distinguishes a retry from a conflicting id. */
    requestHash: text().notNull(),
    ...reportFactColumns,
  },
  (table) => [
    primaryKey({ name: 'inspections_pkey', columns: [table.id, table.companyId] }),
    createTenantForeignKey('inspections_project_fk', [table.companyId, table.projectId], projects),
    createTenantForeignKey(
      'inspections_scaffold_fk',
      [table.companyId, table.scaffoldId],
      scaffolds,
    ),
    createTenantForeignKey('inspections_inspector_fk', [table.companyId, table.inspectorId], users),
    index('inspections_project_index').on(
      table.projectId,
      table.companyId,
      table.inspectedAt,
      table.id,
    ),
    // Covers the history's timeline, which then reads no table rows.
    index('inspections_scaffold_index').on(
      table.scaffoldId,
      table.companyId,
      table.inspectedAt,
      table.result,
      table.id,
      table.nextDueAt,
    ),
    index('inspections_inspector_index').on(table.inspectorId, table.companyId),
    check('inspections_inspected_at_check', sql`${table.inspectedAt} <= ${table.receivedAt}`),
    check(
      'inspections_next_due_at_check',
      sql`${table.nextDueAt} - ${table.inspectedAt} = ${table.intervalDays} * interval '24 hours'`,
    ),
    check(
      'inspections_photo_count_check',
      sql`cardinality(${table.photoIds}) <= ${MAX_PHOTOS_PER_INSPECTION}`.inlineParams(),
    ),
  ],
);

/** A row is inserted only after `PhotoStorage` holds both of its files. */
export const photos = pgTable(
  'photos',
  {
    id: uuid().notNull(),
    companyId: uuid().notNull(),
    inspectionId: uuid().notNull(),
    /** The zero-based index of `id` in the inspection's `photoIds`. */
    photoIndex: integer().notNull(),
    fileKey: text().notNull(),
    thumbnailKey: text().notNull(),
    sizeBytes: integer().notNull(),
    takenAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ name: 'photos_pkey', columns: [table.inspectionId, table.companyId, table.id] }),
    createTenantForeignKey(
      'photos_inspection_fk',
      [table.companyId, table.inspectionId],
      inspections,
    ),
  ],
);
