import { notificationsApi } from '../../services/api/notificationsApi';

const { useInfiniteQueryState } = notificationsApi.endpoints.getNotifications;

/** Reads the count that `useNotifications` keeps current. */
export function useUnreadAlertCount(): number {
  return useInfiniteQueryState(undefined, {
    selectFromResult: ({ data }) => ({ unreadCount: data?.pages[0]?.unreadCount ?? 0 }),
  }).unreadCount;
}
