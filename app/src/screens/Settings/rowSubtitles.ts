import {
  formatCount,
  formatNumber,
  joinPhrases,
  NOTIFICATION_KINDS,
  type NotificationPreferences,
} from '@putlog/domain';
import {
  formatQueuedCount,
  formatRejectedCount,
  selectLastSyncTimeText,
} from '../../components/status/syncText';
import {
  type RootState,
  selectCompany,
  selectIsOnline,
  selectQueueCounts,
  selectUnassignedTagCount,
  selectWriteAccess,
} from '../../store';

export function selectTagSummary(state: RootState): string {
  return joinPhrases([`${formatNumber(selectUnassignedTagCount(state))} spare`, 'print more']);
}

export function selectBillingSummary(state: RootState): string {
  const { isAllowed, remainingDays } = selectWriteAccess(state);
  if (!isAllowed) return 'Subscription needed';
  if (remainingDays === null) return 'Subscription active';
  const label = selectCompany(state)?.subState === 'trial' ? 'Free trial' : 'Payment overdue';
  return `${label}, ${formatCount(remainingDays, 'day')} left`;
}

export function selectSyncSummary(state: RootState): string {
  const { total, rejected, unreadable } = selectQueueCounts(state);
  if (rejected + unreadable > 0) return formatRejectedCount(rejected + unreadable);
  if (total > 0)
    return joinPhrases([!selectIsOnline(state) && 'Offline', formatQueuedCount(total)]);
  return joinPhrases(['Everything sent', selectLastSyncTimeText(state)]);
}

export function describeNotificationPreferences({
  kinds,
  channels,
}: NotificationPreferences): string {
  const enabledKindCount = NOTIFICATION_KINDS.filter((kind) => kinds[kind]).length;
  const channelLabels = [channels.push && 'on device', channels.email && 'by email'].filter(
    Boolean,
  );
  if (enabledKindCount === 0 || channelLabels.length === 0) return 'Off';
  return `${enabledKindCount === NOTIFICATION_KINDS.length ? 'All' : 'Some'} alerts, ${channelLabels.join(' and ')}`;
}
