import axios from 'axios';
import type { PlatformServices } from '../../../app/src/platform/PlatformServices';
import { FakeDateInput } from './FakeDateInput';
import { createFakeNetworkAdapter } from './createFakeNetworkAdapter';
import {
  createFakeConnectivity,
  createFakeDeviceClock,
  createFakeHaptics,
  createFakeLinkHandler,
  createFakeLocationProvider,
  type FakeConnectivity,
  type FakeDeviceClock,
  type FakeHaptics,
  type FakeLinkHandler,
  type FakeLocationProvider,
} from './device';
import { createFakeFileDownloader, type FakeFileDownloader } from './fileDownloader';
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
  fileDownloader: FakeFileDownloader;
  pushGateway: FakePushGateway;
  deviceClock: FakeDeviceClock;
  haptics: FakeHaptics;
  linkHandler: FakeLinkHandler;
  instanceCoordinator: FakeInstanceCoordinator;
}

/**
 * Assembles one fake device. To simulate a restart, pass the previous instance's `keyValueStore`,
 * `photoFileStore` and `tokenStore` in `overrides`.
 */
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
    fileDownloader: createFakeFileDownloader(),
    pushGateway: createFakePushGateway(),
    haptics: createFakeHaptics(),
    linkHandler: createFakeLinkHandler(),
    instanceCoordinator: createFakeInstanceCoordinator(),
    ...overrides,
    httpAdapter: createFakeNetworkAdapter(httpAdapter, connectivity),
  };
}
