import { createRequire } from 'node:module';
import { BRAND_COLORS } from '@putlog/domain';

function resolveFontPath(fontName: string): string {
  return createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fontName}.ttf`);
}

/** DejaVu covers Latin, Greek and Cyrillic; the standard PDF fonts cover only Windows-1252. */
export const FONT_PATHS = {
  regular: resolveFontPath('DejaVuSansCondensed'),
  bold: resolveFontPath('DejaVuSansCondensed-Bold'),
  monospace: resolveFontPath('DejaVuSansMono-Bold'),
};

export const PDF_COLORS = {
  ...BRAND_COLORS,
  white: '#FFFFFF',
  black: '#000000',
  text: '#0F1923',
  secondaryText: '#526071',
  panel: '#F0F2F8',
  divider: '#D5DBE6',
  success: '#067647',
  successTint: '#E4F7EC',
  danger: '#C01F1F',
  dangerTint: '#FDEAEA',
} as const;
