import { ApiError } from './ApiError';

/** Returns `row`, or throws NOT_FOUND when the query for `id` returned none. */
export function requireFound<Row>(row: Row | undefined, resourceName: string, id: string): Row {
  if (row === undefined) throw new ApiError('NOT_FOUND', `${resourceName} ${id} does not exist`);
  return row;
}
