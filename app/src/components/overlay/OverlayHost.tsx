import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import {
  type OverlayEntry,
  type OverlayRegistry,
  OverlayRegistryContext,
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
    }),
    [],
  );

  const topEntry = entries.at(-1);
  const toast = toastMessage && <Toast message={toastMessage} onTimeout={hideToast} />;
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
          {toast}
        </Modal>
      ) : (
        toast
      )}
    </OverlayRegistryContext>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
