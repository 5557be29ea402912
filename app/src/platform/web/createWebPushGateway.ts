import * as z from 'zod';
import { createEmitter } from '../createEmitter';
import type {
  DeviceNotification,
  NotificationPermissionState,
  PushGateway,
} from '../notifications';

const ENDPOINT = 'poll:web';

/** Posted by the service worker script `notificationClick.js`. */
const pressMessageSchema = z.object({ type: z.literal('notificationPressed'), path: z.string() });

/** The API is missing on insecure origins, and in iOS Safari until the app is installed. */
function isSupported(): boolean {
  return 'Notification' in window && 'serviceWorker' in navigator;
}

function getPermissionState(): NotificationPermissionState {
  if (!isSupported()) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createWebPushGateway(): PushGateway {
  const messages = createEmitter<DeviceNotification>();
  const presses = createEmitter<string>();

  if (isSupported()) {
    navigator.serviceWorker.addEventListener('message', (event) => {
      const { data: message } = pressMessageSchema.safeParse(event.data);
      if (message) presses.emit(message.path);
    });
  }

  return {
    onMessage: messages.subscribe,
    onPress: presses.subscribe,
    scheduleNotifications: null,
    permissionState: () => Promise.resolve(getPermissionState()),

    async register() {
      const isGranted = isSupported() && (await Notification.requestPermission()) === 'granted';
      return isGranted ? ENDPOINT : null;
    },

    async showNotification(notification) {
      const { id, title, body, path } = notification;
      const options = { body, tag: id, icon: '/icon-192.png', data: { path } };
      // Mobile browsers show notifications only through a service worker.
      const registration = await navigator.serviceWorker.getRegistration();
      if (registration?.active) {
        await registration.showNotification(title, options);
      } else {
        new Notification(title, options).addEventListener('click', () => {
          window.focus();
          presses.emit(path);
        });
      }
      messages.emit(notification);
    },

    async clearNotifications() {
      if (!isSupported()) return;
      const registration = await navigator.serviceWorker.getRegistration();
      for (const notification of (await registration?.getNotifications()) ?? []) {
        notification.close();
      }
    },
  };
}
