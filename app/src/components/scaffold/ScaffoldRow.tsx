import { DO_NOT_USE_LABEL, isUseProhibited, joinPhrases } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { type ScaffoldItem, selectTimeContext, useAppSelector } from '../../store';
import { memoizeStyle } from '../../theme/memoizeStyle';
import { SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { CATEGORY_TONES } from '../status/statusAppearance';
import { StatusBadges } from '../status/StatusBadges';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { type TableColumn, TableRow } from '../ui/Table';
import { Text } from '../ui/Text';
import type { PressTarget } from '../ui/Touchable';
import { formatCurrentTag } from './formatCurrentTag';
import { getCardText, getDueText } from './scaffoldRowText';

function createColumns(secondTitle: string): TableColumn[] {
  return [
    { title: 'Scaffold', flex: 4 },
    { title: secondTitle, flex: 4 },
    { title: 'Status', flex: 6 },
    { title: 'Next due', flex: 4.6 },
  ];
}

export const SCAFFOLD_COLUMNS = createColumns('Project');
export const PROJECT_SCAFFOLD_COLUMNS = createColumns('Tag');

interface ScaffoldRowProps {
  item: ScaffoldItem;
  /** Omits the project's name, for a list of one project. */
  isWithinProject?: boolean;
  /** Replaces the link to the scaffold. */
  onSelect?: (item: ScaffoldItem) => void;
}

/** A scaffold in a list: a striped card on a phone, a table row on a wide screen. */
export const ScaffoldRow = memo(function ScaffoldRow({
  item,
  isWithinProject = false,
  onSelect,
}: ScaffoldRowProps): ReactNode {
  const { scaffold, project, assessment } = item;
  const colors = useColors();
  const isWide = useIsWideLayout();
  const dueText = useAppSelector((state) =>
    (isWide ? getDueText : getCardText)(item, selectTimeContext(state)),
  );
  const tone = CATEGORY_TONES[assessment.category];
  const dueTone = tone === 'success' ? 'neutral' : tone;

  const pressTarget: PressTarget = onSelect
    ? { onPress: () => onSelect(item) }
    : { to: { screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } } };

  if (isWide) {
    const isDueUrgent = assessment.status === 'expired' || assessment.isExpiring;
    return (
      <TableRow columns={SCAFFOLD_COLUMNS} {...pressTarget}>
        <>
          <Text variant="strong" numberOfLines={2}>
            {scaffold.ref}
          </Text>
          {scaffold.location !== '' && (
            <Text variant="small" tone="neutral" numberOfLines={1}>
              {scaffold.location}
            </Text>
          )}
        </>
        <Text variant="detail" numberOfLines={2}>
          {isWithinProject ? formatCurrentTag(scaffold) : project.name}
        </Text>
        <Row isWrapping style={styles.statusCell}>
          <StatusBadges item={item} />
          {isUseProhibited(assessment.status) && (
            <Text variant="badge" tone="danger">
              {DO_NOT_USE_LABEL}
            </Text>
          )}
        </Row>
        <Text variant="label" tone={isDueUrgent ? dueTone : 'neutral'}>
          {dueText}
        </Text>
      </TableRow>
    );
  }

  const subtitle = joinPhrases([scaffold.location, !isWithinProject && project.name]);
  return (
    <Card {...pressTarget} style={getCardStyle(colors[tone].marker)}>
      <Row gap="xs" justify="space-between" isWrapping>
        <Text variant="heading" numberOfLines={2}>
          {scaffold.ref}
        </Text>
        <Row gap="xs" isWrapping>
          <StatusBadges item={item} />
        </Row>
      </Row>
      {subtitle !== '' && (
        <Text variant="detail" tone="neutral" numberOfLines={2}>
          {subtitle}
        </Text>
      )}
      <Row gap="xs">
        <Icon name="time-outline" size={16} tone={dueTone} />
        <Text variant="label" tone={dueTone}>
          {dueText}
        </Text>
      </Row>
    </Card>
  );
});

const getCardStyle = memoizeStyle((borderLeftColor: string) => ({
  gap: 3,
  paddingVertical: SPACING.md,
  paddingHorizontal: 14,
  borderLeftWidth: 5,
  borderLeftColor,
}));

const styles = StyleSheet.create({
  statusCell: { alignSelf: 'stretch', rowGap: SPACING.xs, columnGap: SPACING.sm },
});
