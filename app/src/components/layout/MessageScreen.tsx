import type { ReactNode } from 'react';
import { EmptyState, type EmptyStateProps } from '../ui/EmptyState';
import { Screen } from './Screen';

/** Replaces a screen that cannot be shown, and leads back to the Dashboard. */
export function MessageScreen({
  screenTitle,
  ...stateProps
}: EmptyStateProps & { screenTitle: string }): ReactNode {
  return (
    <Screen title={screenTitle}>
      <EmptyState
        action={{ label: 'Go to Dashboard', to: { screen: 'Dashboard' } }}
        {...stateProps}
      />
    </Screen>
  );
}
