import { getTagPayload } from '@putlog/domain';
import { PlatformError } from '../../../app/src/platform/PlatformError';
import type { PlatformServices } from '../../../app/src/platform/PlatformServices';
import { createWebServices } from '../../../app/src/platform/web/createWebServices';
import {
  createFakeConnectivity,
  createFakeLocationProvider,
  createFakeNetworkAdapter,
  createFakePhotoCapture,
  createFakeQrScanner,
} from '../../fakes/app';
import { closeOpenSheet, navigateToPath, submitSignInForm, waitForValue } from './automation';
import {
  createFrameTokenStore,
  FRAME_NAME,
  FRAME_READY_EVENT,
  type FrameControls,
} from './frameControls';
import { createSamplePhotoUri, getSvgDataUri } from './samplePhotos';

const SCANNER_PATH = '/scan';
const PREVIEW_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

/** The services of the app in the console's phone frame, which the console controls. */
export function createFrameServices(): PlatformServices {
  const webServices = createWebServices(FRAME_NAME);
  const connectivity = createFakeConnectivity();
  const qrScanner = createFakeQrScanner(
    <img src={getSvgDataUri(1)} alt="" style={PREVIEW_STYLE} />,
  );

  const controls: FrameControls = {
    scanTag: async (code) => {
      if (window.location.pathname === SCANNER_PATH) closeOpenSheet();
      else if (!qrScanner.isActive()) navigateToPath(SCANNER_PATH);
      await waitForValue(qrScanner.isActive);
      qrScanner.emitFrame([getTagPayload(code)]);
    },
    signIn: submitSignInForm,
    setConnected: connectivity.setConnected,
    triggerSync: () => connectivity.setConnected(connectivity.isConnected()),
  };
  window.frameElement?.dispatchEvent(new CustomEvent(FRAME_READY_EVENT, { detail: controls }));

  return {
    ...webServices,
    connectivity,
    httpAdapter: createFakeNetworkAdapter(webServices.httpAdapter, connectivity),
    QrScanner: qrScanner.Component,
    photoCapture: createFakePhotoCapture(createSamplePhotoUri),
    tokenStore: createFrameTokenStore(),
    locationProvider: createFakeLocationProvider(webServices.deviceClock),
    fileDownloader: {
      downloadFile: (request) =>
        connectivity.isConnected()
          ? webServices.fileDownloader.downloadFile(request)
          : Promise.reject(new PlatformError('DOWNLOAD_FAILED', 'The frame is offline')),
    },
  };
}
