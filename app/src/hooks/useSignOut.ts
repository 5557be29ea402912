import { formatCount } from '@putlog/domain';
import { useConfirm } from '../components/overlay/useConfirm';
import { formatUnsentUnsafeWarning } from '../components/status/syncText';
import { selectQueueCounts, signOut, useAppDispatch, useAppSelector } from '../store';
import { useAsyncAction } from './useAsyncAction';

/** Returns a function that asks first, and warns when inspections are still unsent. */
export function useSignOut(): () => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { total: unsentCount, unsentUnsafe } = useAppSelector(selectQueueCounts);

  const confirmSignOut = (): Promise<boolean> =>
    unsentCount > 0
      ? confirm({
          title: `${formatCount(unsentCount, 'inspection')} not sent yet`,
          message:
            `${formatUnsentUnsafeWarning(unsentUnsafe)} Your work stays on this device, but the office will not get it until you sign in here again.`.trim(),
          icon: 'cloud-offline',
          tone: 'danger',
          confirmLabel: 'Sign out anyway',
          cancelLabel: 'Stay signed in',
        })
      : confirm({
          title: 'Sign out?',
          message: 'You will need your password and a connection to sign in again.',
          icon: 'log-out',
          confirmLabel: 'Sign out',
        });

  const [handleSignOut] = useAsyncAction(async () => {
    if (await confirmSignOut()) await dispatch(signOut());
  });
  return handleSignOut;
}
