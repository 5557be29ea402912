import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, type Tone } from '../../theme/colors';
import { getBackgroundStyle, getBorderStyle } from '../../theme/colorStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  variant?: 'tinted' | 'filled' | 'outlined';
}

export const Badge = memo(function Badge({
  label,
  tone,
  icon,
  variant = 'tinted',
}: BadgeProps): ReactNode {
  const { fill, text, tint } = useColors()[tone];
  const color = variant === 'filled' ? FIXED_COLORS.white : text;
  const surfaceStyle =
    variant === 'outlined'
      ? getBorderStyle(text)
      : getBackgroundStyle(variant === 'filled' ? fill : tint);
  return (
    <View style={[styles.badge, surfaceStyle]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="badge" color={color}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
