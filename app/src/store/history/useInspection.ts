import type { Inspection } from '@putlog/domain';
import { toFailure } from '../../services/errors';
import type { Failure } from '../../services/failure';
import { getQueuedInspection } from '../../services/sync/queuedInspection';
import type { QueueItem } from '../../services/sync/queueItem';
import { useAppSelector } from '../hooks';
import { selectQueueItems } from '../queue/queueSelectors';
import { useRefetchOnChange } from '../useRefetchOnChange';
import { useGetCachedInspectionQuery, useGetInspectionQuery } from './historyApi';
import { selectLocalItems, selectUploadRevision } from './historySelectors';

interface InspectionQuery {
  inspection: Inspection | undefined;
  /** Set while the inspection or one of its photos is in the upload queue. */
  queueItem: QueueItem | undefined;
  /** Set only when there is no inspection to show. With neither, the inspection is loading. */
  failure: Failure | undefined;
  refetch: () => void;
}

/** Returns the server's copy of an inspection, or else the cached or the queued one. */
export function useInspection(inspectionId: string): InspectionQuery {
  const hasId = ({ request }: QueueItem): boolean => request.id === inspectionId;
  const queueItem = useAppSelector((state) => selectQueueItems(state).find(hasId));
  const localInspection = useAppSelector((state) => {
    const localItem = selectLocalItems(state).find(hasId);
    return localItem && getQueuedInspection(localItem, state.clock);
  });

  const isUnsent = queueItem && queueItem.state !== 'acknowledged';
  const query = useGetInspectionQuery(inspectionId, { skip: isUnsent });
  const cachedInspection = useGetCachedInspectionQuery(inspectionId).currentData;
  const inspection = query.currentData ?? cachedInspection ?? localInspection;

  const revision = useAppSelector((state) =>
    selectUploadRevision(
      state,
      selectLocalItems(state).filter(hasId),
      inspection ? [inspection] : [],
    ),
  );
  useRefetchOnChange(query, revision);

  return {
    inspection,
    queueItem,
    failure: !inspection && query.error ? toFailure(query.error) : undefined,
    refetch: () => {
      if (!isUnsent) void query.refetch();
    },
  };
}
