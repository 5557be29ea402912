import { createRequire } from 'node:module';

function resolveFontPath(fontName: string): string {
  return createRequire(import.meta.url).resolve(`dejavu-fonts-ttf/ttf/${fontName}.ttf`);
}

/** DejaVu covers Latin, Greek and Cyrillic; the standard PDF fonts cover only Windows-1252. */
export const FONT_PATHS = {
  regular: resolveFontPath('DejaVuSansCondensed'),
  bold: resolveFontPath('DejaVuSansCondensed-Bold'),
  monospace: resolveFontPath('DejaVuSansMono-Bold'),
};
