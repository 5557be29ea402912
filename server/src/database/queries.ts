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
