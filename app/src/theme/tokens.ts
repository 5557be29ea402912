import { Platform, type TextStyle } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const TOUCH_TARGET = { regular: 48, large: 56 } as const;
export const INPUT_HEIGHT = 52;
/** Mobile Safari zooms the page when a field with smaller text takes focus. */
export const INPUT_FONT_SIZE = 16;
export const WIDE_LAYOUT_MIN_WIDTH = 900;
export const NARROW_CONTENT_MAX_WIDTH = 720;
export const TAB_BAR_HEIGHT = 64;
export const BRAND_EDGE_WIDTH = 3;

export const FONT_FAMILY = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: '700' },
  strong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  detail: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  badge: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
