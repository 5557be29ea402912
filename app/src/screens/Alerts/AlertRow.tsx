import {
  describeNotification,
  formatRelativeDateTime,
  joinPhrases,
  type Scaffold,
  type ScaffoldNotification,
} from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { NOTIFICATION_KIND_ICONS } from '../../components/notifications/notificationKindIcons';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { selectScaffold, selectTimeContext, useAppSelector } from '../../store';

interface AlertRowProps {
  notification: ScaffoldNotification;
  onMarkRead: (request: { ids: string[] }) => unknown;
}

function isInspectedSince(
  scaffold: Scaffold | undefined,
  { sentAt }: ScaffoldNotification,
): boolean {
  return (scaffold?.lastInspection?.inspectedAt ?? '') > sentAt;
}

export const AlertRow = memo(function AlertRow({
  notification,
  onMarkRead,
}: AlertRowProps): ReactNode {
  const { id, kind, scaffoldId, projectName, sentAt, readAt } = notification;
  const timeContext = useAppSelector(selectTimeContext);
  const isSuperseded = useAppSelector((state) =>
    isInspectedSince(selectScaffold(state, scaffoldId), notification),
  );
  const { title, detail, tone: kindTone } = describeNotification(notification, timeContext);
  const tone = isSuperseded ? 'neutral' : kindTone;
  const isUnread = readAt === null;
  return (
    <Card
      to={{ screen: 'ScaffoldDetail', params: { scaffoldId } }}
      onPress={isUnread ? () => onMarkRead({ ids: [id] }) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={NOTIFICATION_KIND_ICONS[kind]} tone={tone} size={44} />
        <Column flex={1} gap="xs">
          <Row gap="sm" align="flex-start">
            <Column flex={1}>
              <Text variant={isUnread ? 'strong' : 'body'}>{title}</Text>
              <Text variant="detail" tone="neutral" numberOfLines={1}>
                {projectName}
              </Text>
            </Column>
            {isUnread && <Badge label="New" tone="primary" variant="filled" />}
          </Row>
          <Text variant={isSuperseded ? 'detail' : 'label'} tone={tone}>
            {detail}
          </Text>
          <Text variant="small" tone="neutral">
            {joinPhrases([
              `Sent ${formatRelativeDateTime(sentAt, timeContext)}`,
              isSuperseded && 'Inspected since',
            ])}
          </Text>
        </Column>
      </Row>
    </Card>
  );
});
