import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { DoubleTapBlocker } from './DoubleTapBlocker';
import {
  type OverlayEntry,
  type OverlayRegistry,
  OverlayRegistryContext,
  type PressPoint,
  type ToastMessage,
} from './overlayRegistry';
import { Toast } from './Toast';

/**
 * Shows every sheet, dialog and toast. They share one Modal, because iOS refuses to present a
 * second one while the first is open or closing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<OverlayEntry[]>([]);
  const [toastMessage, setToastMessage] = useState<ToastMessage | null>(null);
  const hideToast = useCallback(() => setToastMessage(null), []);
  const [pressPoint, setPressPoint] = useState<PressPoint | null>(null);
  const clearPressPoint = useCallback(() => setPressPoint(null), []);

  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (entry) =>
        setEntries((current) =>
          current.some(({ id }) => id === entry.id)
            ? current.map((existing) => (existing.id === entry.id ? entry : existing))
            : [...current, entry],
        ),
      removeOverlay: (removedId) =>
        setEntries((current) => current.filter(({ id }) => id !== removedId)),
      showToast: (text, tone = 'success') => setToastMessage({ text, tone }),
      blockDoubleTap: setPressPoint,
    }),
    [],
  );

  const topEntry = entries.at(-1);
  const topLayer = (
    <>
      {toastMessage && <Toast message={toastMessage} onTimeout={hideToast} />}
      {pressPoint && <DoubleTapBlocker point={pressPoint} onTimeout={clearPressPoint} />}
    </>
  );
  return (
    <OverlayRegistryContext value={registry}>
      {children}
      {topEntry ? (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          supportedOrientations={['portrait', 'landscape']}
          aria-label={topEntry.accessibilityLabel}
          onRequestClose={topEntry.onClose}
        >
          {entries.map((entry) => (
            <View key={entry.id} style={entry === topEntry ? styles.visible : styles.hidden}>
              {entry.children}
            </View>
          ))}
          {topLayer}
        </Modal>
      ) : (
        topLayer
      )}
    </OverlayRegistryContext>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
