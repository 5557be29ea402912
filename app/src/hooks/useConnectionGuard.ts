import { useConfirm } from '../components/overlay/useConfirm';
import { selectIsOnline, syncNow, useAppDispatch, useAppSelector } from '../store';

/** Returns a function that runs `proceed` when online, and otherwise explains why it cannot. */
export function useConnectionGuard(): (activity: string, proceed: () => void) => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const isOnline = useAppSelector(selectIsOnline);
  return (activity, proceed) => {
    if (isOnline) {
      proceed();
      return;
    }
    void dispatch(syncNow());
    void confirm({
      icon: 'cloud-offline',
      title: 'Connection needed',
      message: `${activity} needs a connection. You can still inspect scaffolds with no signal.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
  };
}
