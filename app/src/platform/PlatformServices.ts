import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';
import type { PhotoCapture, QrScannerProps } from './camera';
import type { DateInputProps } from './dateInput';
import type {
  Connectivity,
  DeviceClock,
  Haptics,
  InstanceCoordinator,
  LinkHandler,
  LocationProvider,
} from './device';
import type { FileDownloader } from './download';
import type { PushGateway } from './notifications';
import type { KeyValueStore, PhotoFileStore, TokenStore } from './storage';

/** Everything that differs between phone and browser. The entry point passes it to `<App>`. */
export interface PlatformServices {
  /** The API server's origin, without a trailing slash. */
  serverUrl: string;
  httpAdapter: AxiosAdapter;
  QrScanner: ComponentType<QrScannerProps>;
  DateInput: ComponentType<DateInputProps>;
  photoCapture: PhotoCapture;
  photoFileStore: PhotoFileStore;
  keyValueStore: KeyValueStore;
  tokenStore: TokenStore;
  locationProvider: LocationProvider;
  connectivity: Connectivity;
  fileDownloader: FileDownloader;
  pushGateway: PushGateway;
  deviceClock: DeviceClock;
  haptics: Haptics;
  linkHandler: LinkHandler;
  instanceCoordinator: InstanceCoordinator;
}
