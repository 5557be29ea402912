import { formatCoordinates, formatCount, joinPhrases, STATUS_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatTickedCount } from '../../components/inspection/checklistText';
import { UnsentUnsafeBanner } from '../../components/inspection/UnsentUnsafeBanner';
import { Deferred } from '../../components/layout/Deferred';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { StatusPanel } from '../../components/scaffold/StatusPanel';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import {
  getErrorMessage,
  getRejectionCode,
  type QueueItem,
  type ScaffoldItem,
  selectQueueItems,
  useAppSelector,
} from '../../store';
import { DismantledBanner } from './DismantledBanner';

function describeUpload(queueItem: QueueItem | undefined): ListRowProps {
  if (!queueItem)
    return {
      icon: 'cloud-done',
      title: 'Sent to the office',
      subtitle: 'Your team can see it now',
    };
  const code = queueItem.state === 'paused' ? queueItem.failureCode : getRejectionCode(queueItem);
  return code
    ? {
        icon: 'alert-circle',
        tone: 'danger',
        title: 'Kept on this device',
        subtitle: getErrorMessage({ code }),
        to: { screen: 'Sync' },
      }
    : {
        icon: 'cloud-upload',
        title: 'Saved on this device',
        subtitle: 'It uploads by itself while Putlog is open and has a signal',
        to: { screen: 'Sync' },
      };
}

interface SavedConfirmationProps {
  item: ScaffoldItem;
  savedItem: QueueItem;
}

export function SavedConfirmation({
  item,
  savedItem: { request },
}: SavedConfirmationProps): ReactNode {
  const queueItem = useAppSelector((state) =>
    selectQueueItems(state).find((candidate) => candidate.request.id === request.id),
  );
  const coordinates = formatCoordinates(request);
  return (
    <>
      <StatusPanel item={item} />
      <DismantledBanner scaffold={item.scaffold} />
      <UnsentUnsafeBanner scaffoldId={request.scaffoldId} />
      <Deferred>
        <RowGroup>
          <ListRow
            icon="clipboard"
            title={`You recorded ${STATUS_LABELS[request.result]}`}
            subtitle={joinPhrases([
              `${formatTickedCount(request.checklist)} checks`,
              formatCount(request.photoIds.length, 'photo'),
            ])}
          />
          <ListRow {...describeUpload(queueItem)} />
          {coordinates === null ? (
            <ListRow
              icon="location-outline"
              tone="neutral"
              title="Saved without coordinates"
              subtitle="Your location was not available"
            />
          ) : (
            <ListRow icon="location" title="Location recorded" subtitle={coordinates} />
          )}
        </RowGroup>
        <NotificationPermissionBanner />
      </Deferred>
    </>
  );
}
