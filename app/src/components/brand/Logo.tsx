import { BRAND_COLORS, BRAND_MARK } from '@putlog/domain';
import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
    >
      <Rect
        width={BRAND_MARK.size}
        height={BRAND_MARK.size}
        rx={BRAND_MARK.cornerRadius}
        fill={BRAND_COLORS.yellow}
      />
      {BRAND_MARK.strokes.map(({ path, width }) => (
        <Path
          key={path}
          d={path}
          fill="none"
          stroke={BRAND_COLORS.navy}
          strokeWidth={width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  );
}
