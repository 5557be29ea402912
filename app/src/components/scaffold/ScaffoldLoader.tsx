import type { ReactNode } from 'react';
import {
  type ScaffoldItem,
  selectScaffoldItem,
  useAppSelector,
  useScaffoldRecheck,
} from '../../store';
import { Deferred } from '../layout/Deferred';
import { PendingScreen } from '../layout/PendingScreen';

interface ScaffoldLoaderProps {
  scaffoldId: string;
  children: (item: ScaffoldItem) => ReactNode;
}

function ScaffoldRecheck({
  scaffoldId,
  isCached,
}: {
  scaffoldId: string;
  isCached: boolean;
}): ReactNode {
  const { failure, refetch } = useScaffoldRecheck(scaffoldId, isCached);
  return !isCached && <PendingScreen title="Scaffold" failure={failure} onRetry={refetch} />;
}

/** Shows the cached scaffold at once, and rechecks it with the server. */
export function ScaffoldLoader({ scaffoldId, children }: ScaffoldLoaderProps): ReactNode {
  const item = useAppSelector((state) => selectScaffoldItem(state, scaffoldId));
  const isCached = item !== undefined;
  return (
    <>
      {isCached && children(item)}
      <Deferred isImmediate={!isCached}>
        <ScaffoldRecheck scaffoldId={scaffoldId} isCached={isCached} />
      </Deferred>
    </>
  );
}
