import type { ScaffoldCategory } from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScaffoldCounts } from '../../store';
import { getBackgroundStyle } from '../../theme/colorStyles';
import { RADIUS } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { CATEGORY_TONES } from './statusAppearance';

const BAR_CATEGORIES = Object.keys(CATEGORY_TONES) as ScaffoldCategory[];

/** The share of each category in a project. The text beside it gives the same counts. */
export function CategoryBar({
  counts: { total, byCategory },
}: {
  counts: ScaffoldCounts;
}): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, total === 0 && { backgroundColor: colors.divider }]}>
      {BAR_CATEGORIES.filter((category) => byCategory[category] > 0).map((category) => (
        <View
          key={category}
          style={[
            styles.segment,
            getBackgroundStyle(colors[CATEGORY_TONES[category]].marker),
            { flex: byCategory[category] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignSelf: 'stretch', gap: 2, height: 6, borderRadius: RADIUS.pill },
  segment: { minWidth: 6, borderRadius: RADIUS.pill },
});
