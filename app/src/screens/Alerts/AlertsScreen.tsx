import { formatNumber } from '@putlog/domain';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import type { HeaderAction } from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { Row } from '../../components/ui/Flex';
import { Skeleton } from '../../components/ui/Skeleton';
import { Text } from '../../components/ui/Text';
import { useUnreadAlertCount } from '../../hooks/notifications/useUnreadAlertCount';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  useGetNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '../../services/api/notificationsApi';
import { AlertRow } from './AlertRow';

const HEADER_ACTIONS: HeaderAction[] = [
  {
    label: 'Notification settings',
    icon: 'options-outline',
    to: { screen: 'NotificationSettings' },
  },
];

export default function AlertsScreen(): ReactNode {
  const { data, error, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    useGetNotificationsInfiniteQuery(undefined);
  const [markRead] = useMarkNotificationsReadMutation();
  const notifications = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);
  const unreadCount = useUnreadAlertCount();
  const [markAllRead, isMarkingAllRead] = useAsyncAction(() =>
    markRead({ newestId: notifications[0]?.id }).unwrap(),
  );
  const loadNextPage = (): void => void fetchNextPage();

  function renderEmptyContent(): ReactElement {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />;
    return (
      <EmptyState
        icon="notifications-outline"
        title="No alerts yet"
        message="Putlog tells you here when a scaffold is nearly due, expires or is marked Unsafe."
        action={{ label: 'See what is due', variant: 'outlined', to: { screen: 'Dashboard' } }}
      />
    );
  }

  return (
    <ListScreen
      title="Alerts"
      caption="Due, expired and unsafe"
      leading="logo"
      isFullWidth
      actions={HEADER_ACTIONS}
      items={notifications}
      getKey={({ id }) => id}
      renderItem={(notification) => <AlertRow notification={notification} onMarkRead={markRead} />}
      emptyContent={renderEmptyContent()}
      endContent={
        hasNextPage && (
          <Button
            label="Show older alerts"
            variant="outlined"
            isLoading={isFetchingNextPage}
            onPress={loadNextPage}
          />
        )
      }
      onEndReached={hasNextPage && !error ? loadNextPage : undefined}
      onRefresh={refetch}
    >
      <SyncBanner />
      <NotificationPermissionBanner />
      {unreadCount > 0 && (
        <Row justify="space-between" isWrapping>
          <Text variant="heading" headingLevel={2}>{`${formatNumber(unreadCount)} unread`}</Text>
          <Button
            label="Mark all as read"
            icon="checkmark-done"
            variant="text"
            isLoading={isMarkingAllRead}
            onPress={markAllRead}
          />
        </Row>
      )}
    </ListScreen>
  );
}
