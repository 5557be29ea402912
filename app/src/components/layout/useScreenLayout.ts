import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { NARROW_CONTENT_MAX_WIDTH, SPACING, TAB_BAR_HEIGHT } from '../../theme/tokens';

const FULL_CONTENT_MAX_WIDTH = 1440;

export interface ScreenLayoutOptions {
  /** Uses the whole width of a wide screen, for tables and two columns. */
  isFullWidth?: boolean;
}

interface ScreenLayout {
  /** Aligns the header, the content and the footer in one column. */
  columnStyle: ViewStyle;
  /** `columnStyle` with vertical padding that clears the tab bar and the home indicator. */
  contentStyle: ViewStyle;
}

export function useScreenLayout({ isFullWidth = false }: ScreenLayoutOptions): ScreenLayout {
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const hasTabBar = use(TabBarLayoutContext) !== undefined && !isWide;
  const sidePadding = isWide ? SPACING.xxl : SPACING.lg;
  const columnStyle: ViewStyle = {
    width: '100%',
    maxWidth:
      isWide && isFullWidth ? FULL_CONTENT_MAX_WIDTH : NARROW_CONTENT_MAX_WIDTH + 2 * sidePadding,
    alignSelf: 'center',
    paddingLeft: sidePadding + (isWide ? 0 : insets.left),
    paddingRight: sidePadding + insets.right,
  };
  return {
    columnStyle,
    contentStyle: {
      ...columnStyle,
      paddingTop: isWide ? SPACING.xs : SPACING.md,
      paddingBottom: SPACING.xl + insets.bottom + (hasTabBar ? TAB_BAR_HEIGHT + SPACING.md : 0),
    },
  };
}
