import { type ReactNode, useMemo } from 'react';
import { type ScaffoldItem, useScaffoldItem } from '../../store';
import { PendingScreen } from '../layout/PendingScreen';

interface ScaffoldLoaderProps {
  scaffoldId: string;
  children: (item: ScaffoldItem) => ReactNode;
}

export function ScaffoldLoader({ scaffoldId, children }: ScaffoldLoaderProps): ReactNode {
  const { item, failure, refetch } = useScaffoldItem(scaffoldId);
  // The recheck's own state changes do not render the screen again.
  const content = useMemo(() => item && children(item), [item, children]);
  return item ? content : <PendingScreen title="Scaffold" failure={failure} onRetry={refetch} />;
}
