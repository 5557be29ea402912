import type { Connectivity, Haptics, LinkHandler, LocationProvider } from '../device';
import { POSITION_TIME_LIMITS, toLocationResult } from '../geolocation';

const POSITION_OPTIONS = { enableHighAccuracy: true, ...POSITION_TIME_LIMITS };

export const webLocationProvider: LocationProvider = {
  getCurrentPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        (reading) => resolve(toLocationResult(reading)),
        (error) => {
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' });
        },
        POSITION_OPTIONS,
      );
    }),
};

export const webConnectivity: Connectivity = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

/** Safari has no `vibrate`, and Chromium logs an error for a call before the first gesture. */
function vibrateDevice(patternMs: number[]): void {
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
    navigator.vibrate(patternMs);
  }
}

export const webHaptics: Haptics = {
  signalSuccess: () => vibrateDevice([40]),
  signalError: () => vibrateDevice([80, 60, 80]),
};

export const webLinkHandler: LinkHandler = {
  async shareUrl(url) {
    await navigator.clipboard.writeText(url);
    return 'copied';
  },
  // Opens in this tab, because browsers block a new one after an awaited request.
  openUrl(url) {
    window.location.assign(url);
    return Promise.resolve();
  },
  openSystemSettings: null,
};
