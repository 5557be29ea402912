import type { PhotoCapture } from '../../../app/src/platform/camera';

/** A valid JPEG of 16 by 12 pixels. */
const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAMABADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AK4BYr//2Q==';

export interface FakePhotoCapture extends PhotoCapture {
  /** The number of photos that each capture returns; 0 is a cancellation. */
  photoCount: number;
}

export function createFakePhotoCapture(
  createPhotoUri: () => Promise<string> = () => Promise.resolve(SAMPLE_PHOTO_URI),
): FakePhotoCapture {
  const capture: FakePhotoCapture = {
    photoCount: 1,
    sources: ['camera', 'library'],
    capturePhotos: () =>
      Promise.resolve(
        Array.from({ length: capture.photoCount }, () => ({ getUri: createPhotoUri })),
      ),
  };
  return capture;
}
