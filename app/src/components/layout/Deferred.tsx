import { type ReactNode, useDeferredValue } from 'react';

interface DeferredProps {
  /** Mounts `children` in the first render. */
  isImmediate?: boolean;
  children: ReactNode;
}

/** Mounts `children` in a background render, once the rest of the screen has been painted. */
export function Deferred({ isImmediate = false, children }: DeferredProps): ReactNode {
  return useDeferredValue(true, isImmediate) && children;
}
