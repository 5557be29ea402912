import { and, type Column, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import type { QueryExecutor } from './connection';

/**
 * Caches the result of `prepare` for each executor, so that a frequent query's SQL is built once:
 * `defineQuery((executor) => executor.select()….prepare('name'))`.
 */
export function defineQuery<Query>(
  prepare: (executor: QueryExecutor) => Query,
): (executor: QueryExecutor) => Query {
  const queryByExecutor = new WeakMap<QueryExecutor, Query>();
  return (executor) => {
    const query = queryByExecutor.get(executor) ?? prepare(executor);
    queryByExecutor.set(executor, query);
    return query;
  };
}

/** Returns the row of a statement that always yields one, such as `insert … returning`. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Error('Expected the statement to return 1 row, received 0');
  return row;
}

/** Maps each key of `columns` to a placeholder of that name, encoded as the column's type. */
export function createPlaceholders<Key extends string>(
  columns: Record<Key, Column>,
): Record<Key, SQL> {
  return Object.fromEntries(
    Object.entries<Column>(columns).map(([key, column]) => [
      key,
      sql`${sql.param(sql.placeholder(key), column)}`,
    ]),
  ) as Record<Key, SQL>;
}

/** Matches the row of `table` with this `id`, unless it belongs to another company. */
export function matchTenantRow(
  table: { companyId: Column; id: Column },
  companyId: string | Placeholder,
  id: string | Placeholder,
): SQL | undefined {
  return and(eq(table.companyId, companyId), eq(table.id, id));
}
