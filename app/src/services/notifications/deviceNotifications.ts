import {
  describeNotification,
  formatCount,
  type NotificationPage,
  type ScaffoldNotification,
  type TimeContext,
} from '@putlog/domain';
import type { DeviceNotification } from '../../platform/notifications';
import type { PlatformServices } from '../../platform/PlatformServices';
import { EMPTY_ANNOUNCEMENT_LOG, updateAnnouncementLog } from './announcementLog';
import { getDueKey, MAX_REMINDER_COUNT, planReminders, type ReminderSource } from './planReminders';

const MAX_SEPARATE_NOTIFICATION_COUNT = 3;
const MAX_LOGGED_ID_COUNT = 200;

function toDeviceNotifications(
  notifications: ScaffoldNotification[],
  unreadCount: number,
  timeContext: TimeContext,
): DeviceNotification[] {
  const messages = notifications.map((notification) => {
    const { title, body } = describeNotification(notification, timeContext);
    return { id: notification.id, title, body, path: `/scaffolds/${notification.scaffoldId}` };
  });
  if (messages.length <= MAX_SEPARATE_NOTIFICATION_COUNT) return messages;
  const titles = messages.slice(0, MAX_SEPARATE_NOTIFICATION_COUNT).map(({ title }) => title);
  return [
    {
      id: 'summary',
      title: formatCount(unreadCount, 'unread alert'),
      body: `${titles.join(', ')} and more.`,
      path: '/alerts',
    },
  ];
}

/**
 * Shows the unread notifications of `page` that are new to this device, except those that a local
 * reminder has announced. The first page after sign-in is only recorded.
 */
export function announceNotifications(
  services: PlatformServices,
  { items, unreadCount }: NotificationPage,
  { isEnabled, ...timeContext }: TimeContext & { isEnabled: boolean },
): Promise<void> {
  return updateAnnouncementLog(services, async ({ notificationIds, reminders }) => {
    if (isEnabled && notificationIds) {
      const deviceTime = services.deviceClock.getTime();
      const remindedKeys = new Set(
        reminders.flatMap(({ triggerAt, dueKeys }) => (triggerAt <= deviceTime ? dueKeys : [])),
      );
      const newItems = items.filter(
        ({ id, kind, dueAt, readAt }) =>
          readAt === null &&
          !notificationIds.includes(id) &&
          !remindedKeys.has(getDueKey(kind, dueAt)),
      );
      for (const message of toDeviceNotifications(newItems, unreadCount, timeContext)) {
        await services.pushGateway.showNotification(message);
      }
    }
    const processedIds = new Set([...items.map(({ id }) => id), ...(notificationIds ?? [])]);
    return { notificationIds: [...processedIds].slice(0, MAX_LOGGED_ID_COUNT) };
  });
}

/** Replaces the scheduled reminders, where the device supports them. `now` is server time. */
export async function scheduleReminders(
  services: PlatformServices,
  source: ReminderSource,
  now: number,
): Promise<void> {
  const { scheduleNotifications } = services.pushGateway;
  if (!scheduleNotifications) return;
  const deviceTime = services.deviceClock.getTime();
  const plannedReminders = planReminders(source, now).map((reminder) => ({
    ...reminder,
    triggerAt: reminder.remindAt - now + deviceTime,
  }));
  await updateAnnouncementLog(services, async ({ reminders }) => {
    await scheduleNotifications(
      plannedReminders.map(({ notification, triggerAt }) => ({ ...notification, triggerAt })),
    );
    return {
      reminders: [
        ...reminders.filter(({ triggerAt }) => triggerAt <= deviceTime).slice(-MAX_REMINDER_COUNT),
        ...plannedReminders.map(({ triggerAt, dueKeys }) => ({ triggerAt, dueKeys })),
      ],
    };
  });
}

export function clearDeviceNotifications(services: PlatformServices): Promise<void> {
  return updateAnnouncementLog(services, async () => {
    await services.pushGateway.clearNotifications();
    return EMPTY_ANNOUNCEMENT_LOG;
  });
}
