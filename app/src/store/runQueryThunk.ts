import { toQueryResult } from '../services/api/baseApi';
import type { Failure } from '../services/failure';
import type { AppDispatch, AsyncAppThunk } from './AppThunk';

/** Adapts a thunk to the `queryFn` of an RTK Query endpoint. */
export function runQueryThunk<Data>(
  { dispatch }: { dispatch: AppDispatch },
  thunk: AsyncAppThunk<Data>,
): Promise<{ data: Data } | { error: Failure }> {
  return toQueryResult(dispatch(thunk));
}
