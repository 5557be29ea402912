import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { FIXED_COLORS } from '../theme/colors';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';
import { MAX_TAB_FONT_SCALE, SectionLink } from './SectionLink';
import { SECTIONS } from './sections';

const TAB_SECTIONS = SECTIONS.filter(({ isManagerOnly }) => !isManagerOnly);
const SCAN_TILE_INDEX = TAB_SECTIONS.length / 2;

export function TabBar({ state, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const links = TAB_SECTIONS.map((section, index) => (
    <SectionLink
      key={section.screen}
      section={section}
      variant="tab"
      isActive={index === state.index}
    />
  ));
  return (
    <View style={[styles.container, { bottom: insets.bottom + SPACING.md }]}>
      <View role="navigation" aria-label="Main" style={styles.bar}>
        {links.slice(0, SCAN_TILE_INDEX)}
        <Touchable to={{ screen: 'Scanner' }} aria-label="Scan" style={styles.scanTile}>
          <Icon name="scan" size={22} color={FIXED_COLORS.header} />
          <Text
            variant="tab"
            color={FIXED_COLORS.header}
            maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
          >
            Scan
          </Text>
        </Touchable>
        {links.slice(SCAN_TILE_INDEX)}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: 480,
    height: TAB_BAR_HEIGHT,
    padding: 5,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: `0 8px 22px -8px ${FIXED_COLORS.scrim}`,
  },
  scanTile: {
    width: 58,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    marginHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: FIXED_COLORS.accent,
  },
}));
