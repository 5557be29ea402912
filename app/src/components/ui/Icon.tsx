import CODE_POINTS from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import { memo, type ReactNode } from 'react';
import { Text } from 'react-native';
import type { Tone } from '../../theme/colors';
import { memoizeStyle } from '../../theme/memoizeStyle';
import { useColors } from '../../theme/useTheme';

export type IconName = keyof typeof CODE_POINTS;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

const getIconStyle = memoizeStyle((fontSize: number, color: string) => ({
  fontFamily: 'Ionicons',
  fontSize,
  color,
}));

/**
 * Decorative: the control or text beside it carries the accessible name. The package's own
 * component has inline styles, and its `require` keeps all of react-native-web in the bundle.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'neutral',
  color,
}: IconProps): ReactNode {
  const colors = useColors();
  const style = getIconStyle(size, color ?? colors[tone].text);
  return (
    <Text aria-hidden selectable={false} allowFontScaling={false} style={style}>
      {String.fromCodePoint(CODE_POINTS[name])}
    </Text>
  );
});
