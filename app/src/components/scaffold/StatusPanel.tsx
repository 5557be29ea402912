import {
  DO_NOT_USE_LABEL,
  formatDateTime,
  formatDuration,
  formatRelativeDateTime,
  joinPhrases,
  preventLineBreaks,
  STATUS_LABELS,
  type TimeContext,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ScaffoldItem, selectTimeContext, useAppSelector } from '../../store';
import { FIXED_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { EXPIRING_BADGE, PENDING_SYNC_BADGE, STATUS_APPEARANCE } from '../status/statusAppearance';
import { selectStaleDataLabel } from '../status/syncText';
import { Badge } from '../ui/Badge';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

function getStatusSubtitle({ scaffold, assessment }: ScaffoldItem, now: number): string {
  const remainingMs = Date.parse(scaffold.nextDueAt ?? '') - now;
  const duration = preventLineBreaks(formatDuration(Math.abs(remainingMs)));
  switch (assessment.status) {
    case 'safe':
      return `Next inspection in ${duration}`;
    case 'expired':
      return joinPhrases([DO_NOT_USE_LABEL, `overdue by ${duration}`]);
    case 'unconfirmed':
      return 'This device’s clock looks wrong';
    case 'dismantled':
      return 'No longer in service';
    default:
      return DO_NOT_USE_LABEL;
  }
}

function getStatusReason(
  { scaffold: { lastInspection, dismantledAt }, assessment }: ScaffoldItem,
  context: TimeContext,
): string {
  if (dismantledAt !== null) return `Since ${formatRelativeDateTime(dismantledAt, context)}`;
  if (!lastInspection) return 'Not inspected yet';
  const inspectionTime = formatRelativeDateTime(lastInspection.inspectedAt, context);
  return assessment.status === lastInspection.result
    ? joinPhrases([lastInspection.comments, `Inspected ${inspectionTime}`])
    : `Last result: ${STATUS_LABELS[lastInspection.result]}, ${inspectionTime}`;
}

/** The scaffold's effective status, with a countdown to its due time. */
export function StatusPanel({ item }: { item: ScaffoldItem }): ReactNode {
  const {
    scaffold: { lastInspection, nextDueAt },
    assessment: { status, isExpiring },
    isPendingSync,
  } = item;
  const colors = useColors();
  const context = useAppSelector(selectTimeContext);
  const staleDataLabel = useAppSelector(selectStaleDataLabel);
  const { tone, icon } = STATUS_APPEARANCE[status];
  const dueText = nextDueAt !== null && status !== 'dismantled' && (
    <Text
      variant="small"
      color={FIXED_COLORS.white}
    >{`Due ${formatDateTime(nextDueAt, context)}`}</Text>
  );

  return (
    <Column
      role="region"
      aria-label="Status"
      gap="sm"
      style={[
        styles.panel,
        { backgroundColor: status === 'expired' ? FIXED_COLORS.expiredFill : colors[tone].fill },
      ]}
    >
      <Row gap="sm" style={styles.heading}>
        <Icon name={icon} size={40} color={FIXED_COLORS.white} />
        <Column flex={1}>
          <Text variant="display" headingLevel={2} aria-live="polite" color={FIXED_COLORS.white}>
            {STATUS_LABELS[status]}
          </Text>
          <Text color={FIXED_COLORS.white}>{getStatusSubtitle(item, context.now)}</Text>
        </Column>
      </Row>
      {status === 'safe' && lastInspection && nextDueAt !== null ? (
        <>
          <ProgressBar
            isInverted
            accessibilityLabel="Time passed until the next inspection"
            fraction={
              (context.now - Date.parse(lastInspection.inspectedAt)) /
              (Date.parse(nextDueAt) - Date.parse(lastInspection.inspectedAt))
            }
          />
          <Row gap="xs" justify="space-between" isWrapping>
            <Text
              variant="small"
              color={FIXED_COLORS.white}
            >{`Inspected ${formatDateTime(lastInspection.inspectedAt, context)}`}</Text>
            {dueText}
          </Row>
        </>
      ) : (
        <View style={styles.reason}>
          <Text variant="detail" color={FIXED_COLORS.white} numberOfLines={5}>
            {getStatusReason(item, context)}
          </Text>
          {dueText}
        </View>
      )}
      {(isExpiring || isPendingSync || staleDataLabel !== null) && (
        <Row gap="sm" isWrapping>
          {isExpiring && <Badge {...EXPIRING_BADGE} />}
          {isPendingSync && <Badge {...PENDING_SYNC_BADGE} />}
          {staleDataLabel !== null && (
            <Badge label={staleDataLabel} tone="primary" icon="cloud-offline" />
          )}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.lg, borderRadius: 20 },
  heading: { marginBottom: SPACING.xs },
  reason: {
    gap: 2,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: FIXED_COLORS.translucentWhite,
  },
});
