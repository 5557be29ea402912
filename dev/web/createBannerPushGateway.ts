import type { PushGateway } from '../../app/src/platform/notifications';
import { createFakePushGateway } from '../fakes/app';
import './notificationBanner.css';

const BANNER_DURATION_MS = 6000;

function createTextElement(tagName: string, textContent: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent });
}

/** Shows the latest notification as a banner over the app, as a phone does. */
export function createBannerPushGateway(): PushGateway {
  const gateway = createFakePushGateway();
  const banner = Object.assign(document.createElement('button'), {
    className: 'notification-banner',
  });
  let removalTimer: number | undefined;

  gateway.permission = 'granted';
  gateway.onMessage((notification) => {
    banner.replaceChildren(
      createTextElement('strong', notification.title),
      createTextElement('span', notification.body),
    );
    banner.onclick = () => {
      banner.remove();
      gateway.pressNotification(notification);
    };
    document.body.append(banner);
    window.clearTimeout(removalTimer);
    removalTimer = window.setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
  return gateway;
}
