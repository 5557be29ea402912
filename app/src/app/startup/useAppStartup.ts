import { useEffect } from 'react';
import type { PlatformServices } from '../../platform/PlatformServices';
import { restoreSession, useAppDispatch } from '../../store';
import { useClockTick } from './useClockTick';
import { useInstanceCoordination } from './useInstanceCoordination';
import { useIsForeground } from './useIsForeground';
import { useQueueRetry } from './useQueueRetry';
import { useSyncTriggers } from './useSyncTriggers';

/** Restores the stored session, and owns every timer and subscription of the data layer. */
export function useAppStartup({ connectivity, instanceCoordinator }: PlatformServices): void {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();

  useEffect(() => {
    void dispatch(restoreSession());
  }, [dispatch]);

  useInstanceCoordination(instanceCoordinator);
  useClockTick(isForeground);
  useSyncTriggers(connectivity, isForeground);
  useQueueRetry();
}
