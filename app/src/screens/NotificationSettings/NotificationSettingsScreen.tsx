import { formatCount, NOTIFICATION_KINDS, type NotificationKind } from '@putlog/domain';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/form/SwitchRow';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { Screen } from '../../components/layout/Screen';
import { NOTIFICATION_KIND_ICONS } from '../../components/notifications/notificationKindIcons';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { RowGroup } from '../../components/ui/RowGroup';
import { Text } from '../../components/ui/Text';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useGetNotificationsInfiniteQuery } from '../../services/api/notificationsApi';
import { selectAssessmentContext, selectUser, useAppSelector } from '../../store';
import { PermissionNotice } from './PermissionNotice';
import { useNotificationPreferences } from './useNotificationPreferences';

function getKindLabels(
  reminderHours: number,
): Record<NotificationKind, { title: string; subtitle: string }> {
  return {
    upcoming: {
      title: 'Upcoming inspections',
      subtitle: `${formatCount(reminderHours, 'hour')} before one is due`,
    },
    expired: { title: 'Expired scaffolds', subtitle: 'When an inspection is missed' },
    unsafe: { title: 'Unsafe results', subtitle: 'As soon as one is recorded' },
    conflict: { title: 'Tags to scan again', subtitle: 'When a dismantled scaffold is inspected' },
  };
}

export default function NotificationSettingsScreen(): ReactNode {
  const email = useAppSelector(selectUser)?.email;
  const kindLabels = getKindLabels(useAppSelector(selectAssessmentContext).reminderHours);
  const canSchedule = usePlatformServices().pushGateway.scheduleNotifications !== null;
  const isEmailEnabled =
    useGetNotificationsInfiniteQuery(undefined).data?.pages[0]?.isEmailEnabled ?? true;
  const [{ kinds, channels }, savePreferences] = useNotificationPreferences();

  return (
    <Screen title="Notifications" caption="Settings" breadcrumbs={SETTINGS_BREADCRUMBS}>
      <ReadOnlyBanner />
      {channels.push && <PermissionNotice />}
      <RowGroup title="Tell me about">
        {NOTIFICATION_KINDS.map((kind) => (
          <SwitchRow
            key={kind}
            {...kindLabels[kind]}
            icon={NOTIFICATION_KIND_ICONS[kind]}
            isOn={kinds[kind]}
            onChange={(isOn) => savePreferences({ channels, kinds: { ...kinds, [kind]: isOn } })}
          />
        ))}
      </RowGroup>
      <RowGroup title="Tell me by">
        <SwitchRow
          icon="notifications"
          title="Device notification"
          subtitle={
            canSchedule
              ? 'Due times warn you even with no signal. Other alerts arrive while Putlog is open.'
              : 'While Putlog is open in a tab'
          }
          isOn={channels.push}
          onChange={(isOn) => savePreferences({ kinds, channels: { ...channels, push: isOn } })}
        />
        <SwitchRow
          icon="mail"
          title="Email"
          subtitle={isEmailEnabled ? email : 'Email is off on this Putlog server'}
          isOn={channels.email}
          onChange={(isOn) => savePreferences({ kinds, channels: { ...channels, email: isOn } })}
        />
      </RowGroup>
      <Text variant="detail" tone="neutral" isCentered>
        Whatever you switch off is still listed under Alerts.
      </Text>
    </Screen>
  );
}
