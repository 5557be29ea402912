import type { Unsubscribe } from './device';

export type NotificationPermissionState = 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface DeviceNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The URL path of the screen that a tap opens, such as `/scaffolds/<id>`. */
  path: string;
}

export interface ScheduledNotification extends DeviceNotification {
  /** Uncorrected device time in epoch milliseconds. */
  triggerAt: number;
}

/**
 * Delivers notifications to this device. No push vendor is involved: the app polls the API and
 * passes each new notification to `showNotification`.
 */
export interface PushGateway {
  /** Requests the permission and returns this device's endpoint, or null when refused. */
  register(): Promise<string | null>;
  /** Reports each notification that is shown while the app runs. */
  onMessage(listener: (message: DeviceNotification) => void): Unsubscribe;
  permissionState(): Promise<NotificationPermissionState>;
  /** Reports the `path` of each tapped notification, including the one that launched the app. */
  onPress(listener: (path: string) => void): Unsubscribe;
  showNotification(notification: DeviceNotification): Promise<void>;
  /** Replaces the future scheduled notifications. Null where a closed app cannot show any. */
  scheduleNotifications: ((notifications: ScheduledNotification[]) => Promise<void>) | null;
  /** Removes every shown and scheduled notification. */
  clearNotifications(): Promise<void>;
}
