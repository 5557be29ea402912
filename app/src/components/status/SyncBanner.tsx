import { joinPhrases } from '@putlog/domain';
import type { ReactNode } from 'react';
import { selectIsOnline, selectQueueCounts, useAppSelector } from '../../store';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';
import {
  formatQueuedCount,
  formatRejectedCount,
  formatUnsentUnsafeWarning,
  selectStaleDataLabel,
} from './syncText';

const VIEW_ACTION: ButtonProps = {
  label: 'View',
  accessibilityLabel: 'View sync',
  to: { screen: 'Sync' },
};

/** Appears while the device is offline or out of date, or holds unsent inspections. */
export function SyncBanner(): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const staleDataLabel = useAppSelector(selectStaleDataLabel);
  const { total, rejected, unsentUnsafe } = useAppSelector(selectQueueCounts);
  const unsafeWarning = formatUnsentUnsafeWarning(unsentUnsafe);
  if (rejected > 0) {
    return (
      <Banner
        tone="danger"
        title={formatRejectedCount(rejected)}
        message={unsafeWarning || 'Choose View to see why and what to do.'}
        action={VIEW_ACTION}
      />
    );
  }
  const title = joinPhrases([
    !isOnline && 'Offline',
    total > 0 ? formatQueuedCount(total) : staleDataLabel,
  ]);
  return (
    title !== '' && (
      <Banner
        icon={isOnline ? 'cloud-upload' : 'cloud-offline'}
        tone={unsafeWarning ? 'danger' : 'primary'}
        title={title}
        message={unsafeWarning || undefined}
        action={VIEW_ACTION}
      />
    )
  );
}
