import type { Scaffold } from '@putlog/domain';
import { baseApi } from '../../services/api/baseApi';
import { toFailure } from '../../services/errors';
import type { Failure } from '../../services/failure';
import { useAppSelector } from '../hooks';
import { runQueryThunk } from '../runQueryThunk';
import { recheckScaffold } from '../snapshot/lookups';
import { useRefetchOnChange } from '../useRefetchOnChange';
import { type ScaffoldItem, selectScaffoldItem } from './scaffoldItemSelectors';

const { useRecheckScaffoldQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recheckScaffold: build.query<Scaffold, string>({
      queryFn: (scaffoldId, api) => runQueryThunk(api, recheckScaffold(scaffoldId)),
    }),
  }),
});

interface ScaffoldItemQuery {
  item: ScaffoldItem | undefined;
  /** Set only when there is no item to show. With neither, the scaffold is loading. */
  failure: Failure | undefined;
  refetch: () => void;
}

/**
 * Returns the cached scaffold at once and rechecks it with the server: on mount, and when it leaves
 * the snapshot, as a dismantled scaffold does.
 */
export function useScaffoldItem(scaffoldId: string): ScaffoldItemQuery {
  const item = useAppSelector((state) => selectScaffoldItem(state, scaffoldId));
  const query = useRecheckScaffoldQuery(scaffoldId);
  useRefetchOnChange(query, !item);
  const hasFailed = !item && !query.isFetching && query.error;
  return {
    item,
    failure: hasFailed ? toFailure(query.error) : undefined,
    refetch: () => void query.refetch(),
  };
}
