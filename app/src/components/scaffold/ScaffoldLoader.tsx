import type { ReactNode } from 'react';
import { type ScaffoldItem, useScaffoldItem } from '../../store';
import { PendingScreen } from '../layout/PendingScreen';

interface ScaffoldLoaderProps {
  scaffoldId: string;
  children: (item: ScaffoldItem) => ReactNode;
}

export function ScaffoldLoader({ scaffoldId, children }: ScaffoldLoaderProps): ReactNode {
  const { item, failure, refetch } = useScaffoldItem(scaffoldId);
  return item ? (
    children(item)
  ) : (
    <PendingScreen title="Scaffold" failure={failure} onRetry={refetch} />
  );
}
