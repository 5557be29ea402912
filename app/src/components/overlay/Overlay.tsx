import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useId, useLayoutEffect } from 'react';
import { type OverlayEntry, useOverlayRegistry } from './overlayRegistry';

/** Renders `children` in the OverlayHost while mounted on the focused screen. */
export function Overlay({
  accessibilityLabel,
  onClose,
  children,
}: Omit<OverlayEntry, 'id'>): ReactNode {
  const id = useId();
  const isFocused = useIsFocused();
  const { setOverlay, removeOverlay } = useOverlayRegistry();

  useLayoutEffect(() => {
    if (isFocused) setOverlay({ id, accessibilityLabel, onClose, children });
  }, [isFocused, setOverlay, id, accessibilityLabel, onClose, children]);
  useLayoutEffect(() => () => removeOverlay(id), [isFocused, removeOverlay, id]);
  return null;
}
