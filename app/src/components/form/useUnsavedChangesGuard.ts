import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useConfirm } from '../overlay/useConfirm';

/** Asks before the screen or the browser tab closes while `hasUnsavedChanges`. */
export function useUnsavedChangesGuard(hasUnsavedChanges = false): void {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { instanceCoordinator } = usePlatformServices();

  useEffect(
    () => (hasUnsavedChanges ? instanceCoordinator.guardAgainstClose() : undefined),
    [hasUnsavedChanges, instanceCoordinator],
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      tone: 'danger',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
