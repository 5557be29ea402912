import type { LocationResult } from './device';

/** In milliseconds. Both geolocation APIs wait indefinitely by default. */
export const POSITION_TIME_LIMITS = { timeout: 20_000, maximumAge: 30_000 };

interface GeolocationReading {
  coords: { latitude: number; longitude: number; accuracy: number };
  timestamp: number;
}

export function toLocationResult({
  coords,
  timestamp: measuredAt,
}: GeolocationReading): LocationResult {
  const { latitude: lat, longitude: lng, accuracy: accuracyMetres } = coords;
  return { status: 'found', position: { lat, lng, accuracyMetres, measuredAt } };
}
