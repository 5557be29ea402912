import { useConfirm } from '../components/overlay/useConfirm';
import { selectIsOnline, syncNow, useAppDispatch, useAppSelector } from '../store';

/** Returns a function that runs `runOperation` when online, and otherwise explains why it cannot. */
export function useConnectionGuard(): (operationLabel: string, runOperation: () => void) => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);
  return (operationLabel, runOperation) => {
    if (isOnline) {
      runOperation();
      return;
    }
    void dispatch(syncNow());
    void confirm({
      icon: 'cloud-offline',
      title: 'Connection needed',
      message: `${operationLabel} needs a connection. You can still inspect scaffolds with no signal.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  };
}
