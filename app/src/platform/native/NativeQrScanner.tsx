import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCodeScanner } from 'react-native-vision-camera';
import type { QrScannerProps } from '../camera';
import { type CameraAccess, hasCameraAccess, requestCameraAccess } from './cameraPermission';

/** Requests the permission on mount. Yields null until the user has answered. */
function useCameraAccess(): CameraAccess | null {
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    void requestCameraAccess().then(setAccess);
    // Detects a grant in the system settings. Requesting again here would loop on Android, where
    // each request moves the app to the background and back.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void hasCameraAccess().then((isGranted) => {
        if (isGranted) setAccess('granted');
      });
    });
    return () => subscription.remove();
  }, []);

  return access;
}

function ActiveQrScanner({
  isTorchOn,
  onStarting,
  onReady,
  onDetect,
  onFailure,
}: QrScannerProps): ReactElement | null {
  const access = useCameraAccess();
  const device = useCameraDevice('back');
  const codeScanner = useCodeScanner({
    codeTypes: ['qr'],
    onCodeScanned(codes) {
      const payloads = codes.flatMap((code) => code.value ?? []);
      if (payloads.length > 0) onDetect(payloads);
    },
  });

  const status = access === 'granted' && !device ? 'absent' : access;
  const reportStatus = useEffectEvent((currentStatus: CameraAccess) => {
    if (currentStatus === 'granted') onStarting();
    else onFailure(currentStatus);
  });
  useEffect(() => {
    if (status) reportStatus(status);
  }, [status]);

  if (status !== 'granted' || !device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      isActive
      codeScanner={codeScanner}
      torch={isTorchOn && device.hasTorch ? 'on' : 'off'}
      // A SurfaceView ignores clipping and screen transitions.
      androidPreviewViewType="texture-view"
      onStarted={() => onReady({ hasTorch: device.hasTorch })}
      onError={() => onFailure('failed')}
    />
  );
}

/** Unmounts the camera while inactive, which releases it for the photo picker. */
export function NativeQrScanner(props: QrScannerProps): ReactElement | null {
  return props.isActive ? <ActiveQrScanner {...props} /> : null;
}
