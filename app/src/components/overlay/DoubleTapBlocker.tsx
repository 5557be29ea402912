import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressPoint } from './overlayRegistry';

const DOUBLE_TAP_TIMEOUT_MS = 500;
/** The greatest distance, along each axis, between the two taps of a double tap. */
const MAX_TAP_DISTANCE = 32;

interface DoubleTapBlockerProps {
  point: PressPoint;
  onTimeout: () => void;
}

/** Receives the second tap of a double tap, which would press whatever the first has put at `point`. */
export function DoubleTapBlocker({ point, onTimeout }: DoubleTapBlockerProps): ReactNode {
  useEffect(() => {
    const timer = setTimeout(onTimeout, DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [point, onTimeout]);
  // The native renderer omits a collapsable view that draws nothing.
  return (
    <View style={styles.container}>
      <View collapsable={false} style={[styles.blocker, { left: point.pageX, top: point.pageY }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  // A mobile browser would widen the page for a blocker that crosses its edge.
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
  blocker: {
    position: 'absolute',
    width: 2 * MAX_TAP_DISTANCE,
    height: 2 * MAX_TAP_DISTANCE,
    margin: -MAX_TAP_DISTANCE,
    userSelect: 'none',
  },
});
