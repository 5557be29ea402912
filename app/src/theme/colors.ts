import { BRAND_COLORS } from '@putlog/domain';

export type ColorScheme = 'light' | 'dark';
export type Tone = 'primary' | 'success' | 'danger' | 'warning' | 'neutral';

export interface ToneColors {
  /** Background under white text. */
  fill: string;
  /** Text on a surface or on `tint`. */
  text: string;
  tint: string;
  /** Stripes and bars. */
  marker: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  background: string;
  surface: string;
  text: string;
  secondaryText: string;
  divider: string;
  controlBorder: string;
  shadow: string;
}

/** Colours that are the same in both schemes. */
export const FIXED_COLORS = {
  header: BRAND_COLORS.navy,
  headerGradientEnd: '#1B3A8C',
  headerSecondaryText: '#CBD5E4',
  headerHighlight: 'rgba(255, 255, 255, 0.14)',
  accent: BRAND_COLORS.yellow,
  white: '#FFFFFF',
  translucentWhite: 'rgba(255, 255, 255, 0.32)',
  black: '#000000',
  scrim: 'rgba(4, 10, 18, 0.62)',
  expiredFill: '#8E1616',
  hoverLayer: 'rgba(128, 146, 176, 0.12)',
  pressLayer: 'rgba(128, 146, 176, 0.28)',
} as const;

export const COLORS_BY_SCHEME: Record<ColorScheme, Colors> = {
  light: {
    background: '#F0F2F8',
    surface: '#FFFFFF',
    text: '#0F1923',
    secondaryText: '#526071',
    divider: '#E3E7EF',
    controlBorder: '#8591A3',
    shadow: 'rgba(16, 35, 63, 0.07)',
    primary: { fill: '#1F4FBF', text: '#1F4FBF', tint: '#E4ECFD', marker: '#1F4FBF' },
    success: { fill: '#067647', text: '#067647', tint: '#E4F7EC', marker: '#067647' },
    danger: { fill: '#C01F1F', text: '#C01F1F', tint: '#FDEAEA', marker: '#C01F1F' },
    warning: { fill: '#9A5700', text: '#9A5700', tint: '#FFF3D6', marker: '#E8980C' },
    neutral: { fill: '#404C5C', text: '#526071', tint: '#EBEEF5', marker: '#8591A3' },
  },
  dark: {
    background: '#09111B',
    surface: '#151F2C',
    text: '#F5F7FB',
    secondaryText: '#AAB7C8',
    divider: '#273649',
    controlBorder: '#62748C',
    shadow: 'rgba(0, 0, 0, 0.3)',
    primary: { fill: '#2F62DB', text: '#9DBBFF', tint: '#1B2C49', marker: '#6D97F7' },
    success: { fill: '#067647', text: '#4ADE9A', tint: '#123329', marker: '#4ADE9A' },
    danger: { fill: '#C01F1F', text: '#FF8F8F', tint: '#3A1C22', marker: '#FF8F8F' },
    warning: { fill: '#9A5700', text: '#FFC95C', tint: '#382C15', marker: '#FFC95C' },
    neutral: { fill: '#404C5C', text: '#AAB7C8', tint: '#222F40', marker: '#62748C' },
  },
};
