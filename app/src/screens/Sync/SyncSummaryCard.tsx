import { formatCount, joinPhrases } from '@putlog/domain';
import type { ReactNode } from 'react';
import { selectLastSyncTimeText } from '../../components/status/syncText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import {
  getErrorMessage,
  type RootState,
  selectIsOnline,
  selectQueueCounts,
  selectRefreshFailure,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../store';

function selectLastSyncText(state: RootState): string {
  const timeText = selectLastSyncTimeText(state);
  return joinPhrases([!selectIsOnline(state) && 'Offline', timeText && `Last sync ${timeText}`]);
}

export function SyncSummaryCard(): ReactNode {
  const dispatch = useAppDispatch();
  const isWide = useIsWideLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const lastSyncText = useAppSelector(selectLastSyncText);
  const failure = useAppSelector(selectRefreshFailure);
  const { total, unreadable } = useAppSelector(selectQueueCounts);
  const [startSync, isSyncing] = useAsyncAction(() => dispatch(syncNow()));
  const unsentCount = total + unreadable;
  const onlineIcon = unsentCount === 0 ? 'cloud-done' : 'cloud-upload';
  const syncButton = (
    <Button label="Sync now" icon="sync" isLoading={isSyncing} onPress={startSync} />
  );

  return (
    <Card>
      <Row gap="md">
        <IconTile icon={isOnline ? onlineIcon : 'cloud-offline'} size={48} />
        <Column flex={1}>
          <Text variant="heading" headingLevel={2} aria-live="polite">
            {unsentCount === 0
              ? 'Everything sent'
              : `${formatCount(unsentCount, 'inspection')} waiting`}
          </Text>
          <Text variant="detail" tone="neutral">
            {lastSyncText}
          </Text>
        </Column>
        {isWide && syncButton}
      </Row>
      {failure && <Text variant="detail">{getErrorMessage(failure)}</Text>}
      {!isWide && syncButton}
    </Card>
  );
}
