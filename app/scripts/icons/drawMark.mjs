import { BRAND_COLORS, BRAND_MARK } from '@putlog/domain';

const { size, cornerRadius, strokes } = BRAND_MARK;
const edgeLength = size - 2 * cornerRadius;
const drawCorner = (xSign, ySign) =>
  `a${cornerRadius} ${cornerRadius} 0 0 1 ${xSign * cornerRadius} ${ySign * cornerRadius}`;
const tilePath =
  `M${cornerRadius} 0h${edgeLength}${drawCorner(1, 1)}v${edgeLength}${drawCorner(-1, 1)}` +
  `h${-edgeLength}${drawCorner(-1, -1)}v${-edgeLength}${drawCorner(1, -1)}z`;

/** Returns the mark on its tile as SVG. `padding` is in the mark's own units. */
export function drawSvg({ padding = 0 } = {}) {
  const viewportSize = size + 2 * padding;
  const paths = strokes.map(({ path, width }) => `<path d="${path}" stroke-width="${width}"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-padding} ${-padding} ${viewportSize} ${viewportSize}">
  <path d="${tilePath}" fill="${BRAND_COLORS.yellow}"/>
  <g fill="none" stroke="${BRAND_COLORS.navy}" stroke-linecap="round" stroke-linejoin="round">
    ${paths.join('\n    ')}
  </g>
</svg>
`;
}

/** Returns the mark as an Android vector drawable. A negative `padding` crops the tile's area. */
export function drawVectorDrawable({ sizeDp, padding, hasTile, strokeColor = BRAND_COLORS.navy }) {
  const viewportSize = size + 2 * padding;
  const tile = `<path android:pathData="${tilePath}" android:fillColor="${BRAND_COLORS.yellow}" />`;
  const paths = strokes.map(
    ({ path, width }) =>
      `<path android:pathData="${path}" android:strokeWidth="${width}" android:strokeColor="${strokeColor}" android:strokeLineCap="round" android:strokeLineJoin="round" />`,
  );
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp" android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}" android:viewportHeight="${viewportSize}">
    <group android:translateX="${padding}" android:translateY="${padding}">
        ${(hasTile ? [tile, ...paths] : paths).join('\n        ')}
    </group>
</vector>
`;
}
