import { useState } from 'react';
import { useToast } from '../components/overlay/useToast';
import { getErrorMessage } from '../store';

interface AsyncAction<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** Runs `action` from a control outside a form, and shows its failure as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): AsyncAction<Parameters> {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  return {
    isRunning,
    run: (...parameters) => {
      setIsRunning(true);
      void action(...parameters)
        .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'))
        .finally(() => setIsRunning(false));
    },
  };
}
