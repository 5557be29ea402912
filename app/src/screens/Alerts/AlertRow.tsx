import {
  describeNotification,
  formatRelativeDateTime,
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

/** After a later inspection, the row gives that inspection's time in place of the warning. */
export const AlertRow = memo(function AlertRow({
  notification,
  onMarkRead,
}: AlertRowProps): ReactNode {
  const { id, kind, scaffoldId, projectName, sentAt, readAt } = notification;
  const timeContext = useAppSelector(selectTimeContext);
  const inspectedAt = useAppSelector(
    (state) => selectScaffold(state, scaffoldId)?.lastInspection?.inspectedAt,
  );
  const isSuperseded = inspectedAt !== undefined && inspectedAt > sentAt;
  const description = describeNotification(notification, timeContext);
  const tone = isSuperseded ? 'neutral' : description.tone;
  const isUnread = readAt === null;
  return (
    <Card
      to={{ screen: 'ScaffoldDetail', params: { scaffoldId } }}
      onPress={isUnread ? () => onMarkRead({ ids: [id] }) : undefined}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={NOTIFICATION_KIND_ICONS[kind]} tone={tone} size={44} />
        <Column flex={1} gap="xs">
          <Row gap="sm" justify="space-between">
            <Text variant={isUnread ? 'strong' : 'body'}>{description.title}</Text>
            {isUnread && <Badge label="New" tone="primary" variant="filled" />}
          </Row>
          <Text variant="label" tone={tone}>
            {isSuperseded
              ? `Inspected again ${formatRelativeDateTime(inspectedAt, timeContext)}.`
              : description.detail}
          </Text>
          <Row gap="xs" justify="space-between" isWrapping>
            <Text variant="small" tone="neutral" numberOfLines={1}>
              {projectName}
            </Text>
            <Text variant="small" tone="neutral">
              {`Sent ${formatRelativeDateTime(sentAt, timeContext)}`}
            </Text>
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
