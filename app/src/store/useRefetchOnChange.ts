import { useEffect, useRef } from 'react';

/**
 * Refetches a query when `revision` changes. A request that is already running may predate the
 * change, so the refetch waits for it to finish.
 */
export function useRefetchOnChange(
  { status, refetch }: { status: string; refetch: () => unknown },
  revision: unknown,
): void {
  const fetchedRevision = useRef(revision);
  const isSettled = status === 'fulfilled' || status === 'rejected';

  useEffect(() => {
    if (!isSettled || fetchedRevision.current === revision) return;
    fetchedRevision.current = revision;
    refetch();
  }, [isSettled, refetch, revision]);
}
