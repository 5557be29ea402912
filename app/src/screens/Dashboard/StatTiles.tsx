import { formatNumber, type ScaffoldFilter } from '@putlog/domain';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row } from '../../components/ui/Flex';
import type { IconName } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { selectAssessmentContext, useAppSelector } from '../../store';
import type { Tone } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useTheme';
import type { DashboardList } from './useDashboardList';

/** The window width that three tiles need for their icons and padding, and for each digit. */
const TILES_BASE_WIDTH = 220;
const TILES_WIDTH_PER_DIGIT = 54;

export function StatTiles({
  list: { counts, filter, setFilter },
}: {
  list: DashboardList;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isWide = useIsWideLayout();
  const { width } = useWindowDimensions();
  const reminderHours = useAppSelector((state) => selectAssessmentContext(state).reminderHours);
  const hasIcons = width >= TILES_BASE_WIDTH + TILES_WIDTH_PER_DIGIT * String(counts.total).length;
  const tiles: {
    value: ScaffoldFilter;
    label: string;
    detail: string;
    icon: IconName;
    tone: Tone;
  }[] = [
    {
      value: 'overdue',
      label: 'Overdue',
      detail: 'do not use',
      icon: 'alert-circle',
      tone: 'danger',
    },
    {
      value: 'expiring',
      label: 'Expiring',
      detail: `within ${reminderHours}\u00A0h`,
      icon: 'time',
      tone: 'warning',
    },
    {
      value: 'current',
      label: 'Current',
      detail: 'safe, in date',
      icon: 'checkmark-circle',
      tone: 'success',
    },
  ];
  return (
    <Row gap={isWide ? 'lg' : 'sm'} align="stretch">
      {tiles.map(({ value, label, detail, icon, tone }) => {
        const count = formatNumber(counts.byFilter[value]);
        const isSelected = value === filter;
        return (
          <Touchable
            key={value}
            aria-label={`${count} ${label} ${detail}`}
            aria-pressed={isSelected}
            onPress={() => setFilter(isSelected ? 'attention' : value)}
            style={[
              styles.tile,
              isWide && styles.wideTile,
              isSelected && { borderColor: colors[tone].marker },
            ]}
          >
            <Row justify="space-between" style={styles.countRow}>
              <Text
                variant={hasIcons ? 'display' : 'title'}
                tone={tone}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {count}
              </Text>
              {hasIcons && <IconTile icon={icon} tone={tone} size={32} />}
            </Row>
            <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
            <Text variant="small" tone="neutral">
              {detail}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    padding: 10,
    borderRadius: RADIUS.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  wideTile: { padding: 16 },
  countRow: { marginBottom: 2 },
}));
