import { useEffect, useReducer, useState } from 'react';
import { type ConsoleState, fetchConsoleState } from './consoleApi';

const POLL_INTERVAL_MS = 1500;

interface ConsoleStateQuery {
  state: ConsoleState | null;
  isServerUnreachable: boolean;
  refetchState: () => void;
}

export function useConsoleState(): ConsoleStateQuery {
  const [state, setState] = useState<ConsoleState | null>(null);
  const [isServerUnreachable, setIsServerUnreachable] = useState(false);
  const [requestCount, refetchState] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    let isCurrent = true;
    let pollTimer: number | undefined;
    void fetchConsoleState()
      .catch(() => null)
      .then((nextState) => {
        if (!isCurrent) return;
        if (nextState) setState(nextState);
        setIsServerUnreachable(nextState === null);
        pollTimer = window.setTimeout(refetchState, POLL_INTERVAL_MS);
      });
    return () => {
      isCurrent = false;
      window.clearTimeout(pollTimer);
    };
  }, [requestCount]);

  return { state, isServerUnreachable, refetchState };
}
