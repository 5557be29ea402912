import { createContext, type ReactNode, use } from 'react';

export interface OverlayEntry {
  id: string;
  accessibilityLabel: string;
  onClose: () => void;
  children: ReactNode;
}

export interface ToastMessage {
  text: string;
  tone: 'success' | 'danger';
}

export interface PressPoint {
  pageX: number;
  pageY: number;
}

export interface OverlayRegistry {
  /** Adds `entry` on top, or updates the entry that has its id. */
  setOverlay: (entry: OverlayEntry) => void;
  removeOverlay: (id: string) => void;
  showToast: (text: string, tone?: ToastMessage['tone']) => void;
  blockDoubleTap: (point: PressPoint) => void;
}

export const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

export function useOverlayRegistry(): OverlayRegistry {
  const registry = use(OverlayRegistryContext);
  if (!registry) throw new Error('useOverlayRegistry requires an OverlayHost ancestor');
  return registry;
}
