import { formatDateTime, joinPhrases } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { InspectionBadges } from '../../components/inspection/InspectionBadges';
import { InspectionLink } from '../../components/inspection/InspectionLink';
import { InspectionPhotos } from '../../components/photo/InspectionPhotos';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { type ScaffoldHistoryEntry, selectTimeContext, useAppSelector } from '../../store';
import { SPACING } from '../../theme/tokens';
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
  const { title, details, tagLines = [], icon, tone } = describeHistoryEntry(entry);
  const summary = (
    <>
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="neutral">
        {[joinPhrases([time, ...details]), ...tagLines].join('\n')}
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
            <InspectionLink inspection={entry}>
              {summary}
              {Boolean(entry.comments || entry.actionTaken) && (
                <Text variant="detail" numberOfLines={2}>
                  {joinPhrases([entry.comments, entry.actionTaken])}
                </Text>
              )}
            </InspectionLink>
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
}));
