import { formatCount, formatRelativeDateTime, joinPhrases } from '@putlog/domain';
import type { ReactNode } from 'react';
import {
  type RootState,
  selectIsDataStale,
  selectIsOnline,
  selectLastSyncedAt,
  selectQueueCounts,
  selectTimeContext,
  useAppSelector,
} from '../../store';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

const VIEW_ACTION: ButtonProps = {
  label: 'View',
  accessibilityLabel: 'View sync',
  to: { screen: 'Sync' },
};

/** Returns "As of today, 08:15" while the cached data may be out of date, and otherwise null. */
export function selectStaleDataLabel(state: RootState): string | null {
  const lastSyncedAt = selectLastSyncedAt(state);
  return lastSyncedAt !== null && selectIsDataStale(state)
    ? `As of ${formatRelativeDateTime(lastSyncedAt, selectTimeContext(state))}`
    : null;
}

/** Appears while the device is offline or out of date, or holds unsent inspections. */
export function SyncBanner(): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const staleDataLabel = useAppSelector(selectStaleDataLabel);
  const { total, rejected } = useAppSelector(selectQueueCounts);
  if (rejected > 0) {
    return (
      <Banner
        tone="danger"
        title={`${formatCount(rejected, 'inspection')} could not be sent in full`}
        message="Choose View to see why and what to do."
        action={VIEW_ACTION}
      />
    );
  }
  const title = joinPhrases([
    !isOnline && 'Offline',
    total > 0 ? `${total} waiting to sync` : staleDataLabel,
  ]);
  return (
    title !== '' && (
      <Banner
        icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
        title={title}
        action={VIEW_ACTION}
      />
    )
  );
}
