import { Platform } from 'react-native';
import Geolocation, { type GeoOptions } from 'react-native-geolocation-service';
import {
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import type { LocationProvider, LocationResult } from '../device';
import { POSITION_TIME_LIMITS, toLocationResult } from '../geolocation';

const POSITION_OPTIONS: GeoOptions = {
  accuracy: { android: 'high', ios: 'nearestTenMeters' },
  ...POSITION_TIME_LIMITS,
  // Android uses GPS alone when the user declines Google's location accuracy dialog.
  forceRequestLocation: true,
};

/** From Android 12 both permissions are requested together, and the user may grant only one. */
async function requestLocationAccess(): Promise<PermissionStatus[]> {
  const permissions: Permission[] =
    Platform.OS === 'ios'
      ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
      : [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION];
  return Object.values(await requestMultiple(permissions));
}

function measurePosition(): Promise<LocationResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      (reading) => resolve(toLocationResult(reading)),
      () => resolve({ status: 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const nativeLocationProvider: LocationProvider = {
  async getCurrentPosition() {
    try {
      const statuses = await requestLocationAccess();
      if (statuses.includes('granted')) return await measurePosition();
      return { status: statuses.includes('unavailable') ? 'unavailable' : 'denied' };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
