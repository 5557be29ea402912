import type { ReactNode } from 'react';
import type { Failure } from '../../store';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';
import { NotFoundScreen } from './NotFoundScreen';
import { Screen } from './Screen';

interface PendingScreenProps {
  title: string;
  failure: Failure | undefined;
  onRetry: () => void;
}

/** Replaces a screen whose record is loading or could not be loaded. */
export function PendingScreen({ title, failure, onRetry }: PendingScreenProps): ReactNode {
  if (failure?.code === 'NOT_FOUND' || failure?.code === 'VALIDATION_FAILED')
    return <NotFoundScreen />;
  return (
    <Screen title={title} isFullWidth>
      {failure ? <ErrorState error={failure} onRetry={onRetry} /> : <Skeleton />}
    </Screen>
  );
}
