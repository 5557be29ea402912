import { formatNumber } from '@putlog/domain';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface FilterChipsProps<Value> {
  accessibilityLabel: string;
  options: readonly FilterOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Keeps the chips on one line that scrolls sideways; they wrap by default. */
  isScrollable?: boolean;
}

export function FilterChips<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isScrollable = false,
}: FilterChipsProps<Value>): ReactNode {
  const styles = useStyles();
  const chips = (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      isWrapping={!isScrollable}
      style={styles.group}
    >
      {options.map(({ value: optionValue, label, count }) => {
        const isSelected = optionValue === value;
        return (
          <Touchable
            key={optionValue}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(optionValue)}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selectedChip]}>
              <Text
                variant="label"
                tone="neutral"
                color={isSelected ? FIXED_COLORS.white : undefined}
              >
                {label}
              </Text>
              {count !== undefined && (
                <View style={[styles.count, isSelected && styles.selectedCount]}>
                  <Text
                    variant="badge"
                    tone="neutral"
                    style={isSelected && styles.selectedCountText}
                  >
                    {formatNumber(count)}
                  </Text>
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
  if (!isScrollable) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  group: { marginHorizontal: -3 },
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
  target: { minHeight: TOUCH_TARGET.regular, padding: 3, borderRadius: RADIUS.pill },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 56,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.primary.fill, borderColor: colors.primary.fill },
  count: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  selectedCount: { backgroundColor: FIXED_COLORS.white },
  selectedCountText: { color: colors.primary.fill },
}));
