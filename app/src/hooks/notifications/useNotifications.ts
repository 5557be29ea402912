import { MINUTE_MS } from '@putlog/domain';
import { useEffect } from 'react';
import { useGetNotificationsInfiniteQuery } from '../../services/api/notificationsApi';
import {
  refreshSnapshot,
  selectLastSyncedAt,
  selectUserId,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import {
  announceNewNotifications,
  clearNotificationsIfSignedOut,
  storePushEndpoint,
} from '../../store/notifications/notificationThunks';
import { useGetPushPermissionQuery } from '../../store/notifications/pushPermissionApi';
import { useRefetchOnChange } from '../../store/useRefetchOnChange';
import { usePlatformServices } from '../usePlatformServices';
import { useLocalReminders } from './useLocalReminders';

/** For a hidden browser tab, which does not sync. A visible app refreshes after each sync. */
const POLLING_INTERVAL_MS = MINUTE_MS;

/**
 * Delivers the signed-in user's notifications to the device. Mount it once, when navigation is
 * ready: `openPath` receives the path of each tapped notification.
 */
export function useNotifications(openPath: (path: string) => void): void {
  const dispatch = useAppDispatch();
  const { pushGateway } = usePlatformServices();
  const userId = useAppSelector(selectUserId);
  const lastSyncedAt = useAppSelector(selectLastSyncedAt);
  const permissionQuery = useGetPushPermissionQuery(undefined);
  const notificationsQuery = useGetNotificationsInfiniteQuery(undefined, {
    pollingInterval: POLLING_INTERVAL_MS,
  });
  const latestPage = notificationsQuery.data?.pages[0];
  const permission = permissionQuery.data;
  const isPermitted = permission === 'granted';

  useLocalReminders(isPermitted, latestPage?.items);
  useRefetchOnChange(notificationsQuery, lastSyncedAt);
  // The app syncs on its return from the system settings, where the permission can change.
  useRefetchOnChange(permissionQuery, lastSyncedAt);

  useEffect(() => pushGateway.onPress(openPath), [pushGateway, openPath]);
  useEffect(
    () => pushGateway.onMessage(() => void dispatch(refreshSnapshot())),
    [dispatch, pushGateway],
  );
  useEffect(() => () => dispatch(clearNotificationsIfSignedOut(userId)), [dispatch, userId]);

  useEffect(() => {
    if (isPermitted) dispatch(storePushEndpoint());
  }, [dispatch, isPermitted]);

  useEffect(() => {
    if (latestPage && permission)
      dispatch(announceNewNotifications(latestPage, permission === 'granted'));
  }, [dispatch, latestPage, permission]);
}
