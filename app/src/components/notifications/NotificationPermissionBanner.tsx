import type { ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { selectUser, useAppDispatch, useAppSelector } from '../../store';
import { requestPushPermission } from '../../store/notifications/notificationThunks';
import { useGetPushPermissionQuery } from '../../store/notifications/pushPermissionApi';
import { Banner } from '../ui/Banner';

/** Offers the system's permission prompt until the user has answered it. */
export function NotificationPermissionBanner(): ReactNode {
  const dispatch = useAppDispatch();
  const isChannelOn = useAppSelector(selectUser)?.notificationPreferences.channels.push;
  const { data: permission } = useGetPushPermissionQuery(undefined);
  const [requestPermission, isRunning] = useAsyncAction(() => dispatch(requestPushPermission()));
  if (!isChannelOn || permission !== 'undetermined') return null;
  return (
    <Banner
      icon="notifications"
      title="Get alerts on this device"
      message="Hear about a scaffold before it expires."
      action={{
        label: 'Turn on',
        accessibilityLabel: 'Turn on notifications',
        isLoading: isRunning,
        onPress: requestPermission,
      }}
    />
  );
}
