import { MAX_PHOTO_EDGE_PIXELS } from '@putlog/domain';
import {
  type Asset,
  type ErrorCode,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import type { CameraFailure, PhotoCapture } from '../camera';
import { PlatformError, type PlatformErrorCode } from '../PlatformError';
import { requestCameraAccess } from './cameraPermission';

/** A quality below 1 makes the picker re-encode every photo, which also converts HEIC to JPEG. */
const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_EDGE_PIXELS,
  maxHeight: MAX_PHOTO_EDGE_PIXELS,
  quality: 0.8,
  presentationStyle: 'fullScreen',
};

const ERROR_CODES: Record<CameraFailure | ErrorCode, PlatformErrorCode> = {
  denied: 'PERMISSION_DENIED',
  blocked: 'PERMISSION_BLOCKED',
  absent: 'CAMERA_UNAVAILABLE',
  failed: 'CAMERA_UNAVAILABLE',
  permission: 'PERMISSION_DENIED',
  camera_unavailable: 'CAMERA_UNAVAILABLE',
  others: 'CAMERA_UNAVAILABLE',
};

/** The picker does not request the permission, and fails on Android without it. */
async function takePhoto(): Promise<ImagePickerResponse> {
  const access = await requestCameraAccess();
  if (access !== 'granted') {
    throw new PlatformError(
      ERROR_CODES[access],
      `Camera access must be granted, received ${access}`,
    );
  }
  return launchCamera(PICKER_OPTIONS);
}

/** The picker reports success, with the original file, when it cannot decode or resize an image. */
function getValidatedUri({ uri, fileSize, type, width = 0, height = 0 }: Asset): string {
  if (!uri || !fileSize) throw new PlatformError('FILE_EMPTY', 'The picker returned an empty file');
  const longEdgePixels = Math.max(width, height);
  if (type === 'image/gif' || longEdgePixels <= 0 || longEdgePixels > MAX_PHOTO_EDGE_PIXELS) {
    throw new PlatformError(
      'IMAGE_UNSUPPORTED',
      `The picker did not convert an image of type ${String(type)}, ${width}x${height} px`,
    );
  }
  return uri;
}

/** A PNG stays a PNG, and Android keeps the orientation in EXIF. The server normalises both. */
export const nativePhotoCapture: PhotoCapture = {
  sources: ['camera', 'library'],

  async capturePhotos(source, maxCount) {
    const {
      errorCode,
      errorMessage = '',
      assets = [],
    } = source === 'camera'
      ? await takePhoto()
      : await launchImageLibrary({ ...PICKER_OPTIONS, selectionLimit: maxCount });
    if (errorCode) {
      throw new PlatformError(
        source === 'camera' ? ERROR_CODES[errorCode] : 'IMAGE_UNSUPPORTED',
        `The ${source} picker failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return assets.map((asset) => ({ getUri: () => getValidatedUri(asset) }));
  },
};
