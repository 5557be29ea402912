import { DEFAULT_TIME_ZONE, isValidTimeZone } from '@putlog/domain';
import type { DeviceClock } from '../device';

/** The polyfill that later replaces this constructor always reports UTC as the device's zone. */
const SystemDateTimeFormat = Intl.DateTimeFormat;

export const nativeDeviceClock: DeviceClock = {
  getTime: () => Date.now(),
  getTimeZone() {
    // A phone that knows only its offset reports a name such as GMT+0100, which is no IANA zone.
    const { timeZone } = new SystemDateTimeFormat().resolvedOptions();
    return isValidTimeZone(timeZone) ? timeZone : DEFAULT_TIME_ZONE;
  },
};
