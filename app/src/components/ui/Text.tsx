import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../../theme/colors';
import { memoizeStyle } from '../../theme/memoizeStyle';
import { FONT_FAMILY, TYPOGRAPHY } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPOGRAPHY;
  /** `neutral` is the secondary text colour. */
  tone?: Tone;
  color?: string;
  isCentered?: boolean;
  headingLevel?: 1 | 2 | 3;
}

const getColorStyle = memoizeStyle((color: string) => ({ color }));

export const Text = memo(function Text({
  variant = 'body',
  tone,
  color,
  isCentered,
  headingLevel,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      {...props}
      style={[
        styles.base,
        styles[variant],
        isCentered && styles.centered,
        getColorStyle(color ?? (tone ? colors[tone].text : colors.text)),
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { fontFamily: FONT_FAMILY, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
