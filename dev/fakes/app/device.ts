import { DEFAULT_TIME_ZONE } from '@putlog/domain';
import { createEmitter } from '../../../app/src/platform/createEmitter';
import type {
  Connectivity,
  DeviceClock,
  Haptics,
  LocationProvider,
  LocationResult,
} from '../../../app/src/platform/device';

export interface FakeConnectivity extends Connectivity {
  isConnected: () => boolean;
  /** With `shouldNotify` false, the change emits no connectivity event. */
  setConnected: (isConnected: boolean, options?: { shouldNotify: boolean }) => void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const emitter = createEmitter<boolean>();
  let isConnected = true;
  return {
    subscribe: (listener) => {
      listener(isConnected);
      return emitter.subscribe(listener);
    },
    isConnected: () => isConnected,
    setConnected: (value, { shouldNotify } = { shouldNotify: true }) => {
      isConnected = value;
      if (shouldNotify) emitter.emit(value);
    },
  };
}

/** Runs at the speed of the system clock, `offsetMs` ahead of it. */
export interface FakeDeviceClock extends DeviceClock {
  offsetMs: number;
}

export function createFakeDeviceClock(): FakeDeviceClock {
  const clock: FakeDeviceClock = {
    offsetMs: 0,
    getTime: () => Date.now() + clock.offsetMs,
    getTimeZone: () => DEFAULT_TIME_ZONE,
  };
  return clock;
}

export interface FakeLocationProvider extends LocationProvider {
  /** With `pending`, a request never settles. */
  status: LocationResult['status'] | 'pending';
}

export function createFakeLocationProvider(deviceClock: DeviceClock): FakeLocationProvider {
  const provider: FakeLocationProvider = {
    status: 'found',
    getCurrentPosition: () =>
      new Promise((resolve) => {
        const { status } = provider;
        const measuredAt = deviceClock.getTime();
        const position = { lat: 53.79391, lng: -1.53872, accuracyMetres: 8, measuredAt };
        if (status !== 'pending') resolve(status === 'found' ? { status, position } : { status });
      }),
  };
  return provider;
}

export interface FakeHaptics extends Haptics {
  readonly signals: ('success' | 'error')[];
}

export function createFakeHaptics(): FakeHaptics {
  const signals: FakeHaptics['signals'] = [];
  return {
    signals,
    signalSuccess: () => signals.push('success'),
    signalError: () => signals.push('error'),
  };
}
