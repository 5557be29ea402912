import type { ReactNode } from 'react';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { Banner } from '../../components/ui/Banner';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useGetPushPermissionQuery } from '../../store/notifications/pushPermissionApi';

/** Explains why this device shows no notifications, and how to change that. */
export function PermissionNotice(): ReactNode {
  const { openSystemSettings } = usePlatformServices().linkHandler;
  const { data: permission } = useGetPushPermissionQuery(undefined);
  switch (permission) {
    case 'denied':
      return (
        <Banner
          icon="notifications-off"
          title="Notifications are blocked on this device"
          message={`Allow them for Putlog in your ${openSystemSettings ? 'phone' : 'browser'} settings. The Dashboard still lists what is due.`}
          action={
            openSystemSettings
              ? { label: 'Open settings', onPress: () => void openSystemSettings() }
              : undefined
          }
        />
      );
    case 'unsupported':
      return (
        <Banner
          icon="notifications-off"
          title="This browser cannot show notifications"
          message="On an iPhone or iPad, add Putlog to your Home Screen first."
        />
      );
    default:
      return <NotificationPermissionBanner />;
  }
}
