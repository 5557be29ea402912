import type { HistoryEntry, HistoryFilter, HistoryPage } from '@putlog/domain';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { toFailure } from '../../services/errors';
import type { Failure } from '../../services/failure';
import { getQueuedInspection, mergeInspections } from '../../services/sync/queuedInspection';
import type { QueueItem } from '../../services/sync/queueItem';
import { useAppSelector } from '../hooks';
import { selectScaffoldQueueItems } from '../queue/queueSelectors';
import type { RootState } from '../rootReducer';
import { selectConfirmedScaffold } from '../snapshot/snapshotSelectors';
import { useRefetchOnChange } from '../useRefetchOnChange';
import { useGetCachedHistoryQuery, useGetHistoryInfiniteQuery } from './historyApi';
import { selectLocalItems, selectUploadRevision } from './historySelectors';

/** `queueItem` is set on an inspection that is still in the upload queue. */
export type ScaffoldHistoryEntry = HistoryEntry & { queueItem?: QueueItem };

interface ScaffoldHistory {
  entries: ScaffoldHistoryEntry[];
  counts: HistoryPage['counts'] | undefined;
  isLoading: boolean;
  /** Why the latest request failed. `entries` then holds the cached and queued entries. */
  failure: Failure | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
  refetch: () => void;
}

const EMPTY_PAGE: HistoryPage = {
  items: [],
  nextCursor: null,
  counts: { all: 0, inspections: 0, tags: 0 },
};

const ENTRY_FILTERS: Record<HistoryFilter, (entry: HistoryEntry) => boolean> = {
  all: () => true,
  inspections: ({ type }) => type === 'inspection',
  tags: (entry) => 'tagCode' in entry && entry.tagCode !== null,
};

function selectScaffoldLocalItems(state: RootState, scaffoldId: string): QueueItem[] {
  return selectLocalItems(state).filter(({ request }) => request.scaffoldId === scaffoldId);
}

/** Pages of tag entries list no inspections, and their counts include the acknowledged ones. */
function selectMergedItems(
  state: RootState,
  scaffoldId: string,
  filter: HistoryFilter,
): QueueItem[] {
  return filter === 'tags'
    ? selectScaffoldQueueItems(state, scaffoldId).filter((item) => item.state !== 'acknowledged')
    : selectScaffoldLocalItems(state, scaffoldId);
}

/** The fetched pages or, until there are any, the cached page, with this device's inspections. */
export function useScaffoldHistory(scaffoldId: string, filter: HistoryFilter): ScaffoldHistory {
  const query = useGetHistoryInfiniteQuery({ scaffoldId, filter });
  const pages = query.currentData?.pages;
  const cachedPage = useGetCachedHistoryQuery({ scaffoldId, filter }).currentData;
  const knownPage = useMemo(
    () => (pages?.[0] ? { ...pages[0], items: pages.flatMap(({ items }) => items) } : cachedPage),
    [pages, cachedPage],
  );

  const revision = useAppSelector((state) => {
    const inspections = knownPage?.items.filter((entry) => entry.type === 'inspection') ?? [];
    return [
      selectConfirmedScaffold(state, scaffoldId)?.version,
      selectUploadRevision(state, selectScaffoldLocalItems(state, scaffoldId), inspections),
    ].join();
  });
  useRefetchOnChange(query, revision);

  const queueItems = useAppSelector(
    (state) => selectScaffoldQueueItems(state, scaffoldId),
    shallowEqual,
  );
  const localInspections = useAppSelector(
    (state) =>
      selectMergedItems(state, scaffoldId, filter).map((item) =>
        getQueuedInspection(item, state.clock),
      ),
    shallowEqual,
  );
  const { entries, counts } = useMemo(() => {
    const page = mergeInspections(knownPage ?? EMPTY_PAGE, localInspections);
    return {
      counts: knownPage ? page.counts : undefined,
      entries: page.items.filter(ENTRY_FILTERS[filter]).map((entry) => {
        const queueItem = queueItems.find(({ request }) => request.id === entry.id);
        return queueItem ? { ...entry, queueItem } : entry;
      }),
    };
  }, [knownPage, localInspections, filter, queueItems]);

  return {
    entries,
    counts,
    isLoading: !knownPage && !query.error,
    failure: query.error && toFailure(query.error),
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => void query.fetchNextPage(),
    refetch: () => void query.refetch(),
  };
}
