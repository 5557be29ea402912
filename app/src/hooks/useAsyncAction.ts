import { useState } from 'react';
import { useToast } from '../components/overlay/useToast';
import { getErrorMessage } from '../store';

/** Runs `action` from a control outside a form, and shows its failure as a toast. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
): [runAction: (...parameters: Parameters) => void, isRunning: boolean] {
  const showToast = useToast();
  const [isRunning, setIsRunning] = useState(false);
  function runAction(...parameters: Parameters): void {
    setIsRunning(true);
    void action(...parameters)
      .catch((error: unknown) => showToast(getErrorMessage(error), 'danger'))
      .finally(() => setIsRunning(false));
  }

  return [runAction, isRunning];
}
