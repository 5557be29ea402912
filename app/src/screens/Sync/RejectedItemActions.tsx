import type { ReactNode } from 'react';
import { useConfirm } from '../../components/overlay/useConfirm';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import {
  dismissQueueItem,
  isDismissible,
  type QueueItem,
  retryQueueItem,
  useAppDispatch,
} from '../../store';

export function RejectedItemActions({ item }: { item: QueueItem }): ReactNode {
  const { scaffoldRef, request } = item;
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [retryUpload, isRetrying] = useAsyncAction(() => dispatch(retryQueueItem(request.id)));
  const [skipUnsentPhotos] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      icon: 'images',
      tone: 'danger',
      title: `Skip the unsent photos of ${scaffoldRef}?`,
      message:
        'The office has the inspection itself. The unsent photos will be deleted from this device.',
      confirmLabel: 'Skip photos',
    });
    if (isConfirmed) await dispatch(dismissQueueItem(request.id));
  });

  return (
    <Row gap="sm" isWrapping>
      <Button
        label="Retry"
        accessibilityLabel={`Retry ${scaffoldRef}`}
        icon="refresh"
        variant="outlined"
        isExpanded
        isLoading={isRetrying}
        onPress={retryUpload}
      />
      {isDismissible(item) && (
        <Button
          label="Skip unsent photos"
          accessibilityLabel={`Skip unsent photos of ${scaffoldRef}`}
          variant="outlined"
          tone="danger"
          isExpanded
          onPress={skipUnsentPhotos}
        />
      )}
    </Row>
  );
}
