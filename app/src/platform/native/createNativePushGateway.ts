import { BRAND_COLORS } from '@putlog/domain';
import { Platform } from 'react-native';
import {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type ModuleWithStatics,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from 'react-native-notify-kit';
import * as z from 'zod';
import { createEmitter } from '../createEmitter';
import type {
  DeviceNotification,
  NotificationPermissionState,
  PushGateway,
} from '../notifications';

const CHANNEL = {
  id: 'scaffold-alerts',
  name: 'Scaffold alerts',
  importance: AndroidImportance.HIGH,
};

/** `createTriggerNotification` throws unless the timestamp is in the future. */
const MIN_TRIGGER_DELAY_MS = 5000;

const nativeNotificationSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.object({ path: z.string() }),
  })
  .transform(({ data, ...content }): DeviceNotification => ({ ...content, ...data }));

/** Android parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function toNativeNotification({ id, title, body, path }: DeviceNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'ic_notification',
      color: BRAND_COLORS.blue,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
  };
}

function toPermissionState({
  authorizationStatus,
}: NotificationSettings): NotificationPermissionState {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

function filterEvents(
  eventType: EventType,
  listener: (notification: DeviceNotification) => void,
): (event: Event) => void {
  return ({ type, detail }) => {
    const { data: notification } = nativeNotificationSchema.safeParse(detail.notification);
    if (type === eventType && notification) listener(notification);
  };
}

/**
 * Call this while the entry file loads: it registers the handler of background events, which
 * Android delivers without mounting the app. `notifyKit` is the library's default export.
 */
export function createNativePushGateway(notifyKit: ModuleWithStatics): PushGateway {
  const backgroundPresses = createEmitter<Event>();
  const pressedIds = new Set<string>();
  let pendingPress: Event | null = null;

  // Every other method resolves the native module, which may not exist yet at this point.
  notifyKit.onBackgroundEvent((event) => {
    if (event.type === EventType.PRESS) {
      pendingPress = backgroundPresses.getListenerCount() === 0 ? event : null;
      backgroundPresses.emit(event);
    }
    return Promise.resolve();
  });

  return {
    onMessage: (listener) =>
      notifyKit.onForegroundEvent(filterEvents(EventType.DELIVERED, listener)),

    onPress(listener) {
      const handlePress = filterEvents(EventType.PRESS, ({ id, path }) => {
        pressedIds.add(id);
        listener(path);
      });
      if (pendingPress) handlePress(pendingPress);
      pendingPress = null;
      // iOS reports the press that launched the app as an event. Android keeps it in the
      // activity's intent and returns it on every call.
      if (Platform.OS === 'android') {
        void notifyKit.getInitialNotification().then((detail) => {
          if (detail?.notification.id && !pressedIds.has(detail.notification.id)) {
            handlePress({ type: EventType.PRESS, detail });
          }
        });
      }
      const subscriptions = [
        notifyKit.onForegroundEvent(handlePress),
        backgroundPresses.subscribe(handlePress),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },

    permissionState: async () => toPermissionState(await notifyKit.getNotificationSettings()),

    async register() {
      const state = toPermissionState(await notifyKit.requestPermission());
      return state === 'granted' ? `poll:${Platform.OS}` : null;
    },

    async showNotification(notification) {
      await notifyKit.createChannel(CHANNEL);
      await notifyKit.displayNotification(toNativeNotification(notification));
    },

    async scheduleNotifications(notifications) {
      await notifyKit.createChannel(CHANNEL);
      // An inexact alarm fires late, so a trigger whose time has passed is left to fire.
      for (const { notification, trigger } of await notifyKit.getTriggerNotifications()) {
        const isPast = 'timestamp' in trigger && trigger.timestamp <= Date.now();
        if (notification.id && !isPast && !notifications.some(({ id }) => id === notification.id)) {
          await notifyKit.cancelTriggerNotification(notification.id);
        }
      }
      for (const notification of notifications) {
        await notifyKit.createTriggerNotification(toNativeNotification(notification), {
          type: TriggerType.TIMESTAMP,
          timestamp: Math.max(notification.triggerAt, Date.now() + MIN_TRIGGER_DELAY_MS),
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        });
      }
    },

    clearNotifications: () => notifyKit.cancelAllNotifications(),
  };
}
