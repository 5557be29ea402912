import { type OverlayRegistry, useOverlayRegistry } from './overlayRegistry';

export function useToast(): OverlayRegistry['showToast'] {
  return useOverlayRegistry().showToast;
}
