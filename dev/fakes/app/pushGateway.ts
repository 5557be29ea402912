import { createEmitter } from '../../../app/src/platform/createEmitter';
import type {
  DeviceNotification,
  NotificationPermissionState,
  PushGateway,
  ScheduledNotification,
} from '../../../app/src/platform/notifications';

export interface FakePushGateway extends PushGateway {
  permission: NotificationPermissionState;
  shownNotifications: DeviceNotification[];
  scheduledNotifications: ScheduledNotification[];
  pressNotification(notification: DeviceNotification): void;
}

/** Holds notifications in memory and reports each shown one to the `onMessage` listeners. */
export function createFakePushGateway(): FakePushGateway {
  const messages = createEmitter<DeviceNotification>();
  const presses = createEmitter<string>();
  const gateway: FakePushGateway = {
    permission: 'undetermined',
    shownNotifications: [],
    scheduledNotifications: [],
    onMessage: messages.subscribe,
    onPress: presses.subscribe,
    pressNotification: ({ path }) => presses.emit(path),
    permissionState: () => Promise.resolve(gateway.permission),
    register: () => {
      if (gateway.permission === 'undetermined') gateway.permission = 'granted';
      return Promise.resolve(gateway.permission === 'granted' ? 'poll:fake' : null);
    },
    showNotification: (notification) => {
      gateway.shownNotifications.push(notification);
      messages.emit(notification);
      return Promise.resolve();
    },
    scheduleNotifications: (notifications) => {
      gateway.scheduledNotifications = notifications;
      return Promise.resolve();
    },
    clearNotifications: () => {
      gateway.shownNotifications = [];
      gateway.scheduledNotifications = [];
      return Promise.resolve();
    },
  };
  return gateway;
}
