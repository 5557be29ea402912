import { Platform } from 'react-native';
import {
  check,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
} from 'react-native-permissions';
import type { CameraFailure } from '../camera';

export type CameraAccess = 'granted' | CameraFailure;

const ACCESS_BY_STATUS: Record<PermissionStatus, CameraAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'absent',
};

function getCameraPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;
}

/** Shows the system prompt when the permission can still be requested. Never rejects. */
export async function requestCameraAccess(): Promise<CameraAccess> {
  try {
    return ACCESS_BY_STATUS[await request(getCameraPermission())];
  } catch {
    return 'failed';
  }
}

/** Shows no prompt. */
export async function hasCameraAccess(): Promise<boolean> {
  return (await check(getCameraPermission())) === 'granted';
}
