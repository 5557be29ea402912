import { MINUTE_MS } from '@putlog/domain';
import { useEffect, useState } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { LocationResult } from '../../platform/device';
import { isPositionFresh } from '../../services/isPositionFresh';

const MEASUREMENT_INTERVAL_MS = 2 * MINUTE_MS;

/** Measures the position in the background while `isEnabled`. Null until the first result. */
export function useLocation(isEnabled: boolean): LocationResult | null {
  const { locationProvider, deviceClock } = usePlatformServices();
  const [location, setLocation] = useState<LocationResult | null>(null);
  const shouldMeasure = isEnabled && location?.status !== 'denied';

  useEffect(() => {
    if (!shouldMeasure) return undefined;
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
  }, [shouldMeasure, locationProvider, deviceClock]);

  return location;
}
