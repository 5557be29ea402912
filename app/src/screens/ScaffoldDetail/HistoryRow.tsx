import { formatDateTime, joinPhrases } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { InspectionBadges } from '../../components/inspection/InspectionBadges';
import { InspectionPhotos } from '../../components/photo/InspectionPhotos';
import { Column, Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { type ScaffoldHistoryEntry, selectTimeContext, useAppSelector } from '../../store';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { describeHistoryEntry } from './describeHistoryEntry';

interface HistoryRowProps {
  entry: ScaffoldHistoryEntry;
  isLast: boolean;
}

export const HistoryRow = memo(function HistoryRow({ entry, isLast }: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const time = useAppSelector((state) =>
    formatDateTime(entry.occurredAt, selectTimeContext(state)),
  );
  const { title, details, icon, tone } = describeHistoryEntry(entry);
  const summary = (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="neutral">
        {joinPhrases([time, ...details])}
      </Text>
    </>
  );
  return (
    <Row role="listitem" gap="md" align="stretch">
      <Column align="center" gap="xs">
        <IconTile icon={icon} tone={tone} size={32} />
        {!isLast && <View style={styles.connector} />}
      </Column>
      <Column flex={1} gap="sm" style={!isLast && styles.content}>
        {entry.type === 'inspection' ? (
          <>
            <Touchable
              to={{
                screen: 'InspectionDetail',
                params: { scaffoldId: entry.scaffoldId, inspectionId: entry.id },
              }}
              style={styles.link}
            >
              <Column flex={1}>
                {summary}
                {entry.comments !== '' && (
                  <Text variant="detail" numberOfLines={2}>
                    {entry.comments}
                  </Text>
                )}
              </Column>
              <Icon name="chevron-forward" size={18} />
            </Touchable>
            <InspectionBadges inspection={entry} queueItem={entry.queueItem} />
            <InspectionPhotos inspection={entry} queueItem={entry.queueItem} thumbnailSize={56} />
          </>
        ) : (
          <View>{summary}</View>
        )}
      </Column>
    </Row>
  );
});

const useStyles = createStylesHook((colors) => ({
  connector: { flex: 1, width: 2, marginBottom: SPACING.xs, backgroundColor: colors.divider },
  content: { paddingBottom: SPACING.lg },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.regular,
    margin: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
}));
