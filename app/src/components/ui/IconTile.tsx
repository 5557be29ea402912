import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { memoizeStyle } from '../../theme/memoizeStyle';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

const getTileStyle = memoizeStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: size * 0.3,
  backgroundColor,
}));

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
  size = 36,
}: IconTileProps): ReactNode {
  return (
    <View style={getTileStyle(size, useColors()[tone].tint)}>
      <Icon name={icon} tone={tone} size={Math.round(size * 0.52)} />
    </View>
  );
});
