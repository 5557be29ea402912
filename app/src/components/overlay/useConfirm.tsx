import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useId } from 'react';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { useOverlayRegistry } from './overlayRegistry';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface ConfirmOptions extends Pick<SheetPanelProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  message: string;
  confirmLabel: string;
  /** Null leaves only the confirm button, for a notice. */
  cancelLabel?: string | null;
}

/** Returns a function that shows a dialog and resolves to whether the user confirmed. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const id = useId();
  const navigation = useNavigation();
  const { setOverlay, removeOverlay } = useOverlayRegistry();
  useEffect(() => () => removeOverlay(id), [removeOverlay, id]);

  return useCallback(
    ({ message, confirmLabel, cancelLabel = 'Cancel', icon = 'help-circle', ...panelProps }) =>
      new Promise((resolve) => {
        const closeDialog = (isConfirmed: boolean): void => {
          removeBlurListener();
          removeOverlay(id);
          resolve(isConfirmed);
        };
        const cancelDialog = (): void => closeDialog(false);
        const removeBlurListener = navigation.addListener('blur', cancelDialog);
        setOverlay({
          id,
          accessibilityLabel: panelProps.title,
          onClose: cancelDialog,
          children: (
            <SheetPanel {...panelProps} icon={icon} onClose={cancelDialog}>
              <Text>{message}</Text>
              <Button
                label={confirmLabel}
                tone={panelProps.tone}
                size="large"
                onPress={() => closeDialog(true)}
              />
              {cancelLabel !== null && (
                <Button
                  label={cancelLabel}
                  variant="outlined"
                  size="large"
                  onPress={cancelDialog}
                />
              )}
            </SheetPanel>
          ),
        });
      }),
    [id, navigation, setOverlay, removeOverlay],
  );
}
