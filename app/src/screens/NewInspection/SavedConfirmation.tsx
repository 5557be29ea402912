import { formatCoordinates, formatCount, joinPhrases, STATUS_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatTickedCount } from '../../components/inspection/checklistText';
import { UnsentUnsafeBanner } from '../../components/inspection/UnsentUnsafeBanner';
import { Screen } from '../../components/layout/Screen';
import { NotificationPermissionBanner } from '../../components/notifications/NotificationPermissionBanner';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { StatusPanel } from '../../components/scaffold/StatusPanel';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useNavigate } from '../../navigation/useNavigate';
import {
  getErrorMessage,
  getRejectionCode,
  type QueueItem,
  type ScaffoldItem,
  selectQueueItems,
  useAppSelector,
} from '../../store';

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
  const { scaffold, project } = item;
  const { popTo } = useNavigate();
  const queueItem = useAppSelector((state) =>
    selectQueueItems(state).find((candidate) => candidate.request.id === request.id),
  );
  const coordinates = formatCoordinates(request);
  return (
    <Screen
      title="Inspection saved"
      {...getScaffoldHeaderProps(project, scaffold)}
      leading="close"
      footer={
        <Row gap="sm" isWrapping>
          <Button
            label="Done"
            variant="outlined"
            size="large"
            isExpanded
            onPress={() => popTo({ screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } })}
          />
          <Button
            label="Scan next tag"
            icon="scan"
            variant="accent"
            size="large"
            isExpanded
            onPress={() => popTo({ screen: 'Scanner' })}
          />
        </Row>
      }
    >
      <StatusPanel item={item} />
      <UnsentUnsafeBanner scaffoldId={scaffold.id} />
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
    </Screen>
  );
}
