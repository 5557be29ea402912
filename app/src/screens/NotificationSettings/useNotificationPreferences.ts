import { DEFAULT_NOTIFICATION_PREFERENCES, type NotificationPreferences } from '@putlog/domain';
import { useState } from 'react';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { selectUser, updateUser, useAppDispatch, useAppSelector } from '../../store';

/** A change shows at once, is saved after the earlier ones, and reverts if its request fails. */
export function useNotificationPreferences(): [
  NotificationPreferences,
  (preferences: NotificationPreferences) => void,
] {
  const dispatch = useAppDispatch();
  const { instanceCoordinator } = usePlatformServices();
  const savedPreferences = useAppSelector(selectUser)?.notificationPreferences;
  const [pendingPreferences, setPendingPreferences] = useState<NotificationPreferences>();
  const [savePreferences] = useAsyncAction((notificationPreferences: NotificationPreferences) => {
    setPendingPreferences(notificationPreferences);
    return instanceCoordinator
      .runExclusive('notificationPreferences', () =>
        dispatch(updateUser({ notificationPreferences })),
      )
      .finally(() =>
        setPendingPreferences((latest) =>
          latest === notificationPreferences ? undefined : latest,
        ),
      );
  });
  return [
    pendingPreferences ?? savedPreferences ?? DEFAULT_NOTIFICATION_PREFERENCES,
    savePreferences,
  ];
}
