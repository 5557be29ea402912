import { BRAND_COLORS } from '@putlog/domain';

/** The palette of PDFs and emails. */
export const COLORS = {
  ...BRAND_COLORS,
  white: '#FFFFFF',
  black: '#000000',
  text: '#0F1923',
  secondaryText: '#526071',
  panel: '#F0F2F8',
  divider: '#D5DBE6',
  success: '#067647',
  successTint: '#E4F7EC',
  warning: '#9A5700',
  warningTint: '#FFF3D6',
  danger: '#C01F1F',
  dangerTint: '#FDEAEA',
} as const;
