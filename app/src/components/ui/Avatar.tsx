import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Text } from './Text';

interface AvatarProps {
  name: string;
  size?: number;
  /** For use on the navy or blue fill. */
  isInverted?: boolean;
}

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40, isInverted = false }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.avatar, isInverted && styles.inverted, { width: size, height: size }]}
    >
      <Text
        variant="label"
        tone="primary"
        color={isInverted ? FIXED_COLORS.white : undefined}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary.tint,
  },
  inverted: {
    borderWidth: 2,
    borderColor: FIXED_COLORS.headerSecondaryText,
    backgroundColor: FIXED_COLORS.headerGradientEnd,
  },
}));
