import { useEffect, useState } from 'react';
import type { CameraFailure, QrScannerProps } from '../../platform/camera';

const CAMERA_STARTUP_TIMEOUT_MS = 8000;

type CameraStatus = 'awaitingPermission' | 'starting' | 'ready' | 'timeout' | CameraFailure;

const FAILURE_MESSAGES: Partial<Record<CameraStatus, string>> = {
  denied: 'Putlog is not allowed to use the camera',
  blocked: 'Camera access is turned off for Putlog',
  absent: 'No camera was found on this device',
  failed: 'The camera could not be opened',
  timeout: 'The camera is taking too long to start',
};

export interface CameraState {
  status: CameraStatus;
  failureMessage: string | undefined;
  hasTorch: boolean;
  toggleTorch: () => void;
  scannerProps: Omit<QrScannerProps, 'onDetect'>;
}

export function useCameraState(isActive: boolean): CameraState {
  const [status, setStatus] = useState<CameraStatus>('awaitingPermission');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  useEffect(() => {
    if (status !== 'starting' || !isActive) return undefined;
    const timer = setTimeout(() => setStatus('timeout'), CAMERA_STARTUP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [status, isActive]);

  return {
    status,
    failureMessage: FAILURE_MESSAGES[status],
    hasTorch: hasTorch && status === 'ready',
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    scannerProps: {
      isActive,
      isTorchOn,
      onStarting: () => setStatus('starting'),
      onFailure: setStatus,
      onReady: (capabilities) => {
        setStatus('ready');
        setHasTorch(capabilities.hasTorch);
      },
    },
  };
}
