import { useEffect } from 'react';
import type { Connectivity } from '../../platform/device';
import { refreshSnapshot, syncNow, useAppDispatch, useAppSelector } from '../../store';
import { selectUserId } from '../../store/session/sessionSelectors';

/** Leaves 10 s for the request, so that a colleague's change shows within 30 s. */
const REFRESH_INTERVAL_MS = 20_000;

/** Synchronises at sign-in, on foreground and on a connectivity report, and polls while visible. */
export function useSyncTriggers(connectivity: Connectivity, isForeground: boolean): void {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (!userId || !isForeground) return;
    void dispatch(syncNow());
    const timer = setInterval(() => void dispatch(refreshSnapshot()), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, userId, isForeground]);

  // A report of disconnection also sends a request, whose outcome decides `isOnline`.
  useEffect(() => connectivity.subscribe(() => void dispatch(syncNow())), [connectivity, dispatch]);
}
