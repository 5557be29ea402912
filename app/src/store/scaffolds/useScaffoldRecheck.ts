import type { Scaffold } from '@putlog/domain';
import { baseApi } from '../../services/api/baseApi';
import { toFailure } from '../../services/errors';
import type { Failure } from '../../services/failure';
import { runQueryThunk } from '../runQueryThunk';
import { recheckScaffold } from '../snapshot/lookups';
import { useRefetchOnChange } from '../useRefetchOnChange';

const { useRecheckScaffoldQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recheckScaffold: build.query<Scaffold, string>({
      queryFn: (scaffoldId, api) => runQueryThunk(api, recheckScaffold(scaffoldId)),
    }),
  }),
});

interface ScaffoldRecheck {
  /** Why the latest request failed, unless another is running. */
  failure: Failure | undefined;
  refetch: () => void;
}

/** Fetches the scaffold on mount, and when it leaves the cache, as a dismantled scaffold does. */
export function useScaffoldRecheck(scaffoldId: string, isCached: boolean): ScaffoldRecheck {
  const query = useRecheckScaffoldQuery(scaffoldId);
  useRefetchOnChange(query, isCached);
  return {
    failure: !query.isFetching && query.error ? toFailure(query.error) : undefined,
    refetch: () => void query.refetch(),
  };
}
