import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type Colors, FIXED_COLORS, type Tone } from '../../theme/colors';
import { getBackgroundStyle, getBorderStyle } from '../../theme/colorStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type LinkOptions, type PressTarget, Touchable } from './Touchable';

/** `inverted` sits on navy, `overlay` on the camera or a photo; `accent` is reserved for Scan. */
type ButtonVariant = 'filled' | 'outlined' | 'text' | 'accent' | 'inverted' | 'overlay';

export interface ButtonProps extends PressTarget, LinkOptions {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  icon?: IconName;
  isIconOnly?: boolean;
  variant?: ButtonVariant;
  tone?: Tone;
  size?: keyof typeof TOUCH_TARGET;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Takes the free space of its row. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(
  variant: ButtonVariant,
  tone: Tone,
  colors: Colors,
): { color: string; backgroundColor?: string; borderColor?: string } {
  switch (variant) {
    case 'filled':
      return { color: FIXED_COLORS.white, backgroundColor: colors[tone].fill };
    case 'outlined':
      return {
        color: colors[tone].text,
        backgroundColor: colors.surface,
        borderColor: colors.controlBorder,
      };
    case 'text':
      return { color: colors[tone].text };
    case 'accent':
      return { color: FIXED_COLORS.header, backgroundColor: FIXED_COLORS.accent };
    case 'inverted':
      return { color: FIXED_COLORS.white };
    case 'overlay':
      return {
        color: FIXED_COLORS.white,
        backgroundColor: FIXED_COLORS.scrim,
        borderColor: FIXED_COLORS.translucentWhite,
      };
  }
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  isIconOnly = false,
  variant = 'filled',
  tone = 'primary',
  size = 'regular',
  isLoading = false,
  isDisabled = false,
  isExpanded = false,
  style,
  ...pressTarget
}: ButtonProps): ReactNode {
  const {
    color,
    backgroundColor,
    borderColor = 'transparent',
  } = getButtonColors(variant, tone, useColors());
  return (
    <Touchable
      {...(!isLoading && pressTarget)}
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[size],
        getBackgroundStyle(backgroundColor),
        getBorderStyle(borderColor),
        variant === 'text' && styles.text,
        variant === 'overlay' && styles.overlay,
        isIconOnly && styles.iconOnly,
        isExpanded && styles.expanded,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} color={color} size={isIconOnly ? 22 : 20} />
      )}
      {!isIconOnly && (
        <Text variant="strong" color={color} isCentered style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  regular: { minWidth: TOUCH_TARGET.regular, minHeight: TOUCH_TARGET.regular },
  large: { minWidth: TOUCH_TARGET.large, minHeight: TOUCH_TARGET.large },
  label: { fontWeight: '700' },
  text: { paddingHorizontal: SPACING.sm },
  overlay: { borderRadius: RADIUS.pill },
  iconOnly: { paddingHorizontal: 0 },
  expanded: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.45 },
});
