import { act, render, screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { check, request } from 'react-native-permissions';
import { useCameraDevice } from 'react-native-vision-camera';
import { nativePhotoCapture } from './nativePhotoCapture';
import { NativeQrScanner } from './NativeQrScanner';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  useCameraDevice: jest.fn(),
  useCodeScanner: (options) => options,
}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  request.mockResolvedValue('granted');
  useCameraDevice.mockReturnValue({ hasTorch: true });
});

describe('NativeQrScanner', () => {
  const flushPromises = () => act(() => Promise.resolve());
  const getCameraProps = () => screen.toJSON()?.props;

  async function renderScanner(overrides = {}) {
    const props = {
      isActive: true,
      isTorchOn: false,
      onStarting: jest.fn(),
      onReady: jest.fn(),
      onDetect: jest.fn(),
      onFailure: jest.fn(),
      ...overrides,
    };
    render(<NativeQrScanner {...props} />);
    await flushPromises();
    return props;
  }

  it('reports start-up, readiness and the text of each decoded code', async () => {
    const { onStarting, onReady, onDetect, onFailure } = await renderScanner();
    expect(onStarting).toHaveBeenCalledTimes(1);
    expect(onReady).not.toHaveBeenCalled();

    const { onStarted, codeScanner } = getCameraProps();
    onStarted();
    codeScanner.onCodeScanned([{ value: undefined }]);
    codeScanner.onCodeScanned([{ value: 'https://example.com' }, {}, { value: 'tag:7KQ2M9XD4T' }]);

    expect(onReady).toHaveBeenCalledWith({ hasTorch: true });
    expect(onDetect.mock.calls).toEqual([[['https://example.com', 'tag:7KQ2M9XD4T']]]);
    expect(onFailure).not.toHaveBeenCalled();
  });

  it('requests nothing and holds no camera while inactive', async () => {
    const props = await renderScanner({ isActive: false });
    expect(request).not.toHaveBeenCalled();
    screen.rerender(<NativeQrScanner {...props} isActive />);
    await flushPromises();
    expect(getCameraProps()).toBeDefined();
    screen.rerender(<NativeQrScanner {...props} />);
    expect(getCameraProps()).toBeUndefined();
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'blocked'],
    ['unavailable', 'absent'],
  ])('reports permission status %s as %s', async (status, expectedFailure) => {
    request.mockResolvedValue(status);
    const { onStarting, onFailure } = await renderScanner();
    expect(onFailure.mock.calls).toEqual([[expectedFailure]]);
    expect(onStarting).not.toHaveBeenCalled();
    expect(getCameraProps()).toBeUndefined();
  });

  it('starts without another prompt after a grant in the system settings', async () => {
    request.mockResolvedValue('blocked');
    const { onStarting } = await renderScanner();
    check.mockResolvedValue('granted');
    AppState.addEventListener.mock.lastCall[1]('active');
    await flushPromises();
    expect(onStarting).toHaveBeenCalledTimes(1);
    expect(request).toHaveBeenCalledTimes(1);
  });

  it('reports a device without a back camera as absent', async () => {
    useCameraDevice.mockReturnValue(undefined);
    const { onFailure } = await renderScanner();
    expect(onFailure.mock.calls).toEqual([['absent']]);
  });

  it('reports a camera error as failed', async () => {
    const { onFailure } = await renderScanner();
    getCameraProps().onError({ code: 'device/camera-already-in-use' });
    expect(onFailure).toHaveBeenCalledWith('failed');
  });

  it.each([
    [true, 'on'],
    [false, 'off'],
  ])('with hasTorch %s, sets the requested torch to %s', async (hasTorch, expectedTorch) => {
    useCameraDevice.mockReturnValue({ hasTorch });
    await renderScanner({ isTorchOn: true });
    expect(getCameraProps().torch).toBe(expectedTorch);
  });
});

describe('nativePhotoCapture', () => {
  const asset = {
    uri: 'file:///tmp/1.jpg',
    type: 'image/jpg',
    fileSize: 300_000,
    width: 1200,
    height: 1600,
  };

  async function captureUris(source, maxCount) {
    const photos = await nativePhotoCapture.capturePhotos(source, maxCount);
    return photos.map((photo) => photo.getUri());
  }

  it.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('on %s, requests %s and limits the photo to 1600 px', async (platform, expectedPermission) => {
    jest.replaceProperty(Platform, 'OS', platform);
    launchCamera.mockResolvedValue({ assets: [asset] });
    expect(await captureUris('camera', 10)).toEqual([asset.uri]);
    expect(request).toHaveBeenCalledWith(expectedPermission);
    expect(launchCamera.mock.lastCall[0]).toMatchObject({ maxWidth: 1600, maxHeight: 1600 });
  });

  it('returns no photo when the user cancels', async () => {
    launchCamera.mockResolvedValue({ didCancel: true });
    expect(await nativePhotoCapture.capturePhotos('camera', 10)).toEqual([]);
  });

  it('validates each library photo separately, without requesting a permission', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ ...asset, fileSize: 0 }, asset] });
    const [emptyPhoto, validPhoto] = await nativePhotoCapture.capturePhotos('library', 2);
    expect(() => emptyPhoto.getUri()).toThrow('empty file');
    expect(validPhoto.getUri()).toBe(asset.uri);
    expect(launchImageLibrary.mock.lastCall[0].selectionLimit).toBe(2);
    expect(request).not.toHaveBeenCalled();
  });

  it.each([
    ['denied', 'PERMISSION_DENIED'],
    ['blocked', 'PERMISSION_BLOCKED'],
    ['unavailable', 'CAMERA_UNAVAILABLE'],
  ])('rejects permission status %s with %s before the camera opens', async (status, code) => {
    request.mockResolvedValue(status);
    await expect(nativePhotoCapture.capturePhotos('camera', 1)).rejects.toMatchObject({ code });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it.each([
    ['an error code', 'camera', 'CAMERA_UNAVAILABLE', { errorCode: 'camera_unavailable' }],
    ['an error code', 'library', 'IMAGE_UNSUPPORTED', { errorCode: 'others' }],
    ['an empty file', 'camera', 'FILE_EMPTY', { assets: [{ ...asset, fileSize: 0 }] }],
    [
      'an undecodable file',
      'library',
      'IMAGE_UNSUPPORTED',
      { assets: [{ ...asset, width: -1, height: -1 }] },
    ],
    ['an unresized file', 'library', 'IMAGE_UNSUPPORTED', { assets: [{ ...asset, width: 4032 }] }],
    ['a GIF', 'library', 'IMAGE_UNSUPPORTED', { assets: [{ ...asset, type: 'image/gif' }] }],
  ])('rejects %s from the %s with %s', async (_description, source, code, response) => {
    (source === 'camera' ? launchCamera : launchImageLibrary).mockResolvedValue(response);
    await expect(captureUris(source, 1)).rejects.toMatchObject({ code });
  });
});
