import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { type RootState, selectNow, useAppDispatch, useAppSelector } from '../../store';
import { tickClock } from '../../store/clock/clockThunks';
import { selectAssessmentPeriod } from '../../store/scaffolds/assessmentPeriod';
import { selectUserId } from '../../store/session/sessionSelectors';

const MAX_TICK_INTERVAL_MS = 10_000;
const MIN_TICK_INTERVAL_MS = 250;

/** Advances the clock on foreground, at intervals, and when a scaffold's assessment changes. */
export function useClockTick(isForeground: boolean): void {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);

  useEffect(() => {
    if (!userId) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let periodEndsAt: number | undefined;

    function scheduleTick(): void {
      periodEndsAt = selectAssessmentPeriod(store.getState()).endsAt;
      const delayMs = Math.min(periodEndsAt - selectNow(store.getState()), MAX_TICK_INTERVAL_MS);
      clearTimeout(timer);
      timer = setTimeout(runTick, Math.max(delayMs, MIN_TICK_INTERVAL_MS));
    }

    function runTick(): void {
      dispatch(tickClock());
      scheduleTick();
    }

    runTick();
    const unsubscribe = store.subscribe(() => {
      if (selectAssessmentPeriod(store.getState()).endsAt !== periodEndsAt) scheduleTick();
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [store, dispatch, userId, isForeground]);
}
