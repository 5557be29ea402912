export interface Coordinates {
  lat: number;
  lng: number;
}

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?:\s*°(?:\s*(${NUMBER})\s*['′’](?:\s*(${NUMBER})\s*["″”])?)?)?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?\s*${ANGLE}(?:\s*([NS]))?[\s,;]+${ANGLE}(?:\s*([EW]))?\s*\)?$`,
);
const DECIMAL_COMMA_PAIR_PATTERN = /^([+-]?\d+),(\d+)[,;]?\s+([+-]?\d+),(\d+)$/;

function toDegrees([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const magnitude = Number(degrees) + Number(minutes ?? 0) / 60 + Number(seconds ?? 0) / 3600;
  return sign === '-' || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

/**
 * Parses a latitude and longitude as map applications copy them: decimal degrees with a point or
 * a comma, or degrees, minutes and seconds. Returns null for other or out-of-range `input`.
 */
export function parseCoordinates(input: string): Coordinates | null {
  const match = PAIR_PATTERN.exec(
    input
      .trim()
      .toUpperCase()
      .replace(/[\u2010-\u2015\u2212]/g, '-')
      .replace(DECIMAL_COMMA_PAIR_PATTERN, '$1.$2 $3.$4'),
  );
  if (!match) return null;
  const lat = toDegrees(match.slice(1, 6));
  const lng = toDegrees(match.slice(6, 11));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns null when either coordinate is absent. */
export function formatCoordinates({
  lat,
  lng,
}: {
  lat?: number | null;
  lng?: number | null;
}): string | null {
  return typeof lat === 'number' && typeof lng === 'number'
    ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
    : null;
}
