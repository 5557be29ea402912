import { getAdapter } from 'axios';
import notifyKit from 'react-native-notify-kit';
import type { PlatformServices } from '../PlatformServices';
import { createNativeInstanceCoordinator } from './createNativeInstanceCoordinator';
import { createNativeKeyValueStore } from './createNativeKeyValueStore';
import { createNativePushGateway } from './createNativePushGateway';
import { createNativeTokenStore } from './createNativeTokenStore';
import { NativeDateInput } from './NativeDateInput';
import { createNativeConnectivity, nativeHaptics, nativeLinkHandler } from './nativeDevice';
import { nativeDeviceClock } from './nativeDeviceClock';
import { nativeFileDownloader } from './nativeFileDownloader';
import { nativeLocationProvider } from './nativeLocationProvider';
import { nativePhotoCapture } from './nativePhotoCapture';
import { nativePhotoFileStore } from './nativePhotoFileStore';
import { NativeQrScanner } from './NativeQrScanner';

/**
 * Call this once, while the entry file loads: Android delivers notification events without
 * mounting the app, and can mount it again in the same process. The entry point adds `serverUrl`.
 */
export function createNativeServices(): Omit<PlatformServices, 'serverUrl'> {
  return {
    httpAdapter: getAdapter('xhr'),
    QrScanner: NativeQrScanner,
    DateInput: NativeDateInput,
    photoCapture: nativePhotoCapture,
    photoFileStore: nativePhotoFileStore,
    keyValueStore: createNativeKeyValueStore('putlog'),
    tokenStore: createNativeTokenStore(createNativeKeyValueStore('installation')),
    locationProvider: nativeLocationProvider,
    connectivity: createNativeConnectivity(),
    fileDownloader: nativeFileDownloader,
    pushGateway: createNativePushGateway(notifyKit),
    deviceClock: nativeDeviceClock,
    haptics: nativeHaptics,
    linkHandler: nativeLinkHandler,
    instanceCoordinator: createNativeInstanceCoordinator(),
  };
}
