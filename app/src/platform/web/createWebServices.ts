import axios from 'axios';
import type { PlatformServices } from '../PlatformServices';
import type { TokenStore } from '../storage';
import { createIndexedDbStore } from './createIndexedDbStore';
import { createWebInstanceCoordinator } from './createWebInstanceCoordinator';
import { createWebPhotoCapture } from './createWebPhotoCapture';
import { createWebPhotoFileStore } from './createWebPhotoFileStore';
import { createWebPushGateway } from './createWebPushGateway';
import { WebDateInput } from './WebDateInput';
import { webConnectivity, webHaptics, webLinkHandler, webLocationProvider } from './webDevice';
import { webFileDownloader } from './webFileDownloader';
import { WebQrScanner } from './WebQrScanner';

/** The server sets and clears an HttpOnly cookie, which scripts cannot access. */
const cookieTokenStore: TokenStore = {
  transport: 'cookie',
  readRefreshToken: () => Promise.resolve(null),
  writeRefreshToken: () => Promise.resolve(),
  clearRefreshToken: () => Promise.resolve(),
};

/** Tabs with the same `namespace` share their storage, locks and messages. */
export function createWebServices(namespace = 'putlog'): PlatformServices {
  return {
    serverUrl: window.location.origin,
    httpAdapter: axios.getAdapter('xhr'),
    QrScanner: WebQrScanner,
    DateInput: WebDateInput,
    photoCapture: createWebPhotoCapture(),
    photoFileStore: createWebPhotoFileStore(`${namespace}-photos`),
    keyValueStore: createIndexedDbStore<string>(`${namespace}-values`),
    tokenStore: cookieTokenStore,
    locationProvider: webLocationProvider,
    connectivity: webConnectivity,
    fileDownloader: webFileDownloader,
    pushGateway: createWebPushGateway(),
    deviceClock: {
      getTime: () => Date.now(),
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
    haptics: webHaptics,
    linkHandler: webLinkHandler,
    instanceCoordinator: createWebInstanceCoordinator(namespace),
  };
}
