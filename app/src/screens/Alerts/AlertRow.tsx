import {
  describeNotification,
  DO_NOT_USE_LABEL,
  formatRelativeDateTime,
  isUseProhibited,
  type ScaffoldNotification,
  STATUS_LABELS,
  type TimeContext,
} from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { NOTIFICATION_KIND_ICONS } from '../../components/notifications/notificationKindIcons';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import {
  type ScaffoldItem,
  selectScaffoldItem,
  selectTimeContext,
  useAppSelector,
} from '../../store';
import type { Tone } from '../../theme/colors';

interface AlertRowProps {
  notification: ScaffoldNotification;
  onMarkRead: (request: { ids: string[] }) => unknown;
}

/** Returns what replaces the alert's warning when the scaffold was inspected after `sentAt`. */
function describeLaterInspection(
  { scaffold: { lastInspection }, assessment: { status } }: ScaffoldItem,
  sentAt: string,
  timeContext: TimeContext,
): { tone: Tone; detail: string } | null {
  if (!lastInspection || lastInspection.inspectedAt <= sentAt) return null;
  if (isUseProhibited(status)) {
    return { tone: 'danger', detail: `${DO_NOT_USE_LABEL}. It is now ${STATUS_LABELS[status]}.` };
  }
  const time = formatRelativeDateTime(lastInspection.inspectedAt, timeContext);
  return { tone: 'neutral', detail: `Inspected again ${time}.` };
}

export const AlertRow = memo(function AlertRow({
  notification,
  onMarkRead,
}: AlertRowProps): ReactNode {
  const { id, kind, scaffoldId, projectName, sentAt, readAt } = notification;
  const timeContext = useAppSelector(selectTimeContext);
  const item = useAppSelector((state) => selectScaffoldItem(state, scaffoldId));
  // The store has a dismantling made on this device before the notification list is refetched.
  const dismantledAt = item?.scaffold.dismantledAt ?? notification.dismantledAt;
  const description = describeNotification({ ...notification, dismantledAt }, timeContext);
  const laterInspection =
    item && !dismantledAt ? describeLaterInspection(item, sentAt, timeContext) : null;
  const { tone, detail } = laterInspection ?? description;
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
            {detail}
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
