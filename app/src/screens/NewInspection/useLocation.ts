import { MINUTE_MS } from '@putlog/domain';
import { useEffect, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { LocationResult } from '../../platform/device';
import { isPositionFresh } from '../../services/isPositionFresh';

const MEASUREMENT_INTERVAL_MS = 2 * MINUTE_MS;

/** Measures the position in the background while the form is open. Null until the first result. */
export function useLocation(): LocationResult | null {
  const { locationProvider, deviceClock } = usePlatformServices();
  const [location, setLocation] = useState<LocationResult | null>(null);
  const isDenied = location?.status === 'denied';

  useEffect(() => {
    if (isDenied) return undefined;
    const measurePosition = (): void =>
      void locationProvider
        .getCurrentPosition()
        .then((result): LocationResult =>
          result.status === 'found' && !isPositionFresh(result.position, deviceClock.getTime())
            ? { status: 'unavailable' }
            : result,
        )
        .then((result) =>
          setLocation((previous) =>
            result.status === 'unavailable' && previous ? previous : result,
          ),
        );
    measurePosition();
    const timer = setInterval(measurePosition, MEASUREMENT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDenied, locationProvider, deviceClock]);

  return location;
}
