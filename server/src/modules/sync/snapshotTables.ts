import {
  PARTITION_PREFIX_LENGTHS,
  type SnapshotRowKey,
  type SnapshotTableName,
} from '@putlog/domain';
import { and, type Column, eq, ne, type Placeholder, type SQL, sql, type Table } from 'drizzle-orm';
import type { ColumnarFields } from '../../database/columnarTable';
import type { JsonFields } from '../../database/json';
import { projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import { tags } from '../../database/schema/tags';
import { PROJECT_COLUMNS } from '../projects/projectQueries';
import { isScaffoldInService, SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';
import { isOpenOrRetiredLink, TAG_COLUMNS } from '../tags/tagQueries';

interface SnapshotTable {
  table: Table & { companyId: Column };
  key: SnapshotRowKey;
  fields: JsonFields;
  join?: SQL;
  condition?: SQL;
  /** Puts similar rows together, which compresses best. */
  order: SQL;
  /** In a delta, these replace or extend `fields`. */
  deltaFields?: ColumnarFields;
  /** In a delta, this applies as well as `condition`. */
  deltaCondition?: SQL;
}

export const SNAPSHOT_TABLES: Record<SnapshotTableName, SnapshotTable> = {
  projects: { table: projects, key: 'id', fields: PROJECT_COLUMNS, order: sql`id` },
  scaffolds: {
    table: scaffolds,
    key: 'id',
    fields: SCAFFOLD_COLUMNS,
    condition: isScaffoldInService,
    order: sql`project_id, ref_key`,
    // Each of these two times is usually a fixed distance from its origin.
    deltaFields: {
      tagLinkedAt: {
        expression: scaffolds.tagLinkedAt,
        encoding: 'timestamp',
        origin: 'createdAt',
      },
      lastInspection: sql`last_inspection::jsonb - '{id,inspectedAt}'::text[]`,
      'lastInspection.id': { expression: sql`last_inspection ->> 'id'`, encoding: 'uuid' },
      'lastInspection.inspectedAt': {
        expression: sql`last_inspection ->> 'inspectedAt'`,
        encoding: 'timestamp',
        origin: 'nextDueAt',
      },
    },
  },
  tags: {
    table: tags,
    key: 'code',
    fields: TAG_COLUMNS,
    join: sql`left join tag_links on ${isOpenOrRetiredLink}`,
    order: sql`state, code collate "C"`,
    deltaCondition: ne(tags.state, 'linked'),
  },
};

/** Selects the partition of the row whose `key` is in `columnName`. */
export function selectPartition(key: SnapshotRowKey, columnName: string = key): SQL {
  return sql`left(${sql.identifier(columnName)}::text, ${PARTITION_PREFIX_LENGTHS[key]})`;
}

export function matchSnapshotRows(
  { table, condition }: SnapshotTable,
  companyId: string | Placeholder,
  extraCondition?: SQL,
): SQL | undefined {
  return and(eq(table.companyId, companyId), condition, extraCondition);
}

/** Returns the clauses after `from` that read the company's rows of `definition`. */
export function getRowSource(
  definition: SnapshotTable,
  companyId: string,
  extraCondition?: SQL,
): SQL {
  const { table, join, order } = definition;
  const condition = matchSnapshotRows(definition, companyId, extraCondition);
  return sql`${table} ${join} where ${condition} order by ${order}`;
}
