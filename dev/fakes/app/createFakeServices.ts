import axios from 'axios';
import type { PlatformServices } from '../../../app/src/platform/PlatformServices';
import { createFakeNetworkAdapter } from './createFakeNetworkAdapter';
import {
  createFakeConnectivity,
  createFakeDeviceClock,
  createFakeHaptics,
  createFakeLocationProvider,
  type FakeConnectivity,
  type FakeDeviceClock,
  type FakeHaptics,
  type FakeLocationProvider,
} from './device';
import { FakeDateInput } from './FakeDateInput';
import { createFakeInstanceCoordinator, type FakeInstanceCoordinator } from './instanceCoordinator';
import { createFakePhotoCapture, type FakePhotoCapture } from './photoCapture';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeQrScanner, type FakeQrScanner } from './qrScanner';
import {
  createFakeKeyValueStore,
  createFakePhotoFileStore,
  createFakeTokenStore,
  type FakeKeyValueStore,
  type FakePhotoFileStore,
} from './storage';

export interface FakeServices extends PlatformServices {
  qrScanner: FakeQrScanner;
  photoCapture: FakePhotoCapture;
  photoFileStore: FakePhotoFileStore;
  keyValueStore: FakeKeyValueStore;
  locationProvider: FakeLocationProvider;
  connectivity: FakeConnectivity;
  pushGateway: FakePushGateway;
  deviceClock: FakeDeviceClock;
  haptics: FakeHaptics;
  instanceCoordinator: FakeInstanceCoordinator;
}

export function createFakeServices(
  overrides: Pick<PlatformServices, 'serverUrl'> & Partial<FakeServices>,
): FakeServices {
  const {
    httpAdapter = axios.getAdapter('fetch'),
    connectivity = createFakeConnectivity(),
    deviceClock = createFakeDeviceClock(),
    qrScanner = createFakeQrScanner(),
  } = overrides;
  return {
    connectivity,
    deviceClock,
    qrScanner,
    QrScanner: qrScanner.Component,
    DateInput: FakeDateInput,
    photoCapture: createFakePhotoCapture(),
    photoFileStore: createFakePhotoFileStore(),
    keyValueStore: createFakeKeyValueStore(),
    tokenStore: createFakeTokenStore(),
    locationProvider: createFakeLocationProvider(deviceClock),
    fileDownloader: { downloadFile: () => Promise.resolve({ outcome: 'cancelled' }) },
    pushGateway: createFakePushGateway(),
    haptics: createFakeHaptics(),
    linkHandler: {
      shareUrl: () => Promise.resolve('cancelled'),
      openUrl: () => Promise.resolve(),
      openSystemSettings: null,
    },
    instanceCoordinator: createFakeInstanceCoordinator(),
    ...overrides,
    httpAdapter: createFakeNetworkAdapter(httpAdapter, connectivity),
  };
}
