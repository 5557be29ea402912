import type { Unsubscribe } from './device';

export type NotificationPermissionState = 'undetermined' | 'granted' | 'denied' | 'unsupported';

export interface DeviceNotification {
  /** Showing the same id again replaces the notification. */
  id: string;
  title: string;
  body: string;
  /** The scaffold that a tap opens; null opens the Dashboard. */
  scaffoldId: string | null;
}

export interface PushGateway {
  /** Requests the permission and returns this installation's endpoint, or null when refused. */
  register(): Promise<string | null>;
  onMessage(listener: (message: DeviceNotification) => void): Unsubscribe;
  permissionState(): Promise<NotificationPermissionState>;
}
