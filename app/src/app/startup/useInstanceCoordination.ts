import { useEffect } from 'react';
import type { InstanceCoordinator } from '../../platform/device';
import { useAppDispatch, useAppSelector } from '../../store';
import { selectHasUnsentItems } from '../../store/queue/queueSelectors';
import { receiveInstanceMessage } from '../../store/receiveInstanceMessage';

/** Follows other browser tabs, and asks before this one closes with unsent inspections. */
export function useInstanceCoordination(coordinator: InstanceCoordinator): void {
  const dispatch = useAppDispatch();
  const hasUnsentItems = useAppSelector(selectHasUnsentItems);

  useEffect(
    () => coordinator.subscribe((message) => void dispatch(receiveInstanceMessage(message))),
    [coordinator, dispatch],
  );

  useEffect(
    () => (hasUnsentItems ? coordinator.guardAgainstClose() : undefined),
    [coordinator, hasUnsentItems],
  );
}
