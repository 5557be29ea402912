import type { ReactNode } from 'react';
import { getErrorMessage, isConnectionFailure } from '../../store';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
  const isOffline = isConnectionFailure(error);
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'warning-outline'}
      tone="neutral"
      title={isOffline ? 'No connection' : 'This could not be loaded'}
      message={getErrorMessage(error)}
      action={{ label: 'Try again', icon: 'refresh', variant: 'outlined', onPress: onRetry }}
    />
  );
}
