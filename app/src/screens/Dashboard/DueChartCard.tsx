import {
  addLocalDays,
  formatNumber,
  formatZonedTime,
  getLocalDate,
  getLocalDateStart,
  toTimestamp,
} from '@putlog/domain';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import {
  type ScaffoldItem,
  selectScaffoldItems,
  selectTimeContext,
  useAppSelector,
} from '../../store';
import { createStylesHook } from '../../theme/useTheme';

const DAY_COUNT = 7;
const MAX_BAR_HEIGHT = 112;

function countDueByDay(
  items: readonly ScaffoldItem[],
  today: string,
  timeZone: string,
): { label: string; count: number }[] {
  const getDayStart = (dayOffset: number): string =>
    toTimestamp(getLocalDateStart(addLocalDays(today, dayOffset), timeZone));
  const dueTimes = items.flatMap(({ scaffold, assessment }) =>
    assessment.status === 'expired' ? [] : (scaffold.nextDueAt ?? []),
  );
  return Array.from({ length: DAY_COUNT + 1 }, (_, dayOffset) => {
    const start = getDayStart(dayOffset);
    const end = getDayStart(dayOffset + 1);
    return {
      label: dayOffset === 0 ? 'Today' : formatZonedTime(start, timeZone, 'EEE'),
      count: dueTimes.filter((dueTime) => dueTime >= start && dueTime < end).length,
    };
  });
}

export function DueChartCard(): ReactNode {
  const styles = useStyles();
  const items = useAppSelector(selectScaffoldItems);
  const { now, timeZone } = useAppSelector(selectTimeContext);
  const today = getLocalDate(now, timeZone);
  const days = useMemo(() => countDueByDay(items, today, timeZone), [items, today, timeZone]);
  const maxCount = Math.max(1, ...days.map(({ count }) => count));
  return (
    <Card title={`Due in the next ${DAY_COUNT} days`}>
      <Row
        accessible
        role="img"
        aria-label={days.map(({ label, count }) => `${label}: ${count}`).join(', ')}
        align="flex-end"
        style={styles.chart}
      >
        {days.map(({ label, count }) => (
          <Column key={label} flex={1} align="center" gap="xs">
            <Text variant="badge" numberOfLines={1}>
              {formatNumber(count)}
            </Text>
            <View
              style={[styles.bar, { height: Math.max(2, (count / maxCount) * MAX_BAR_HEIGHT) }]}
            />
            <Text variant="tab" tone="neutral" numberOfLines={1}>
              {label}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { minHeight: MAX_BAR_HEIGHT + 40 },
  bar: {
    width: '70%',
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.primary.marker,
  },
}));
