import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING } from '../../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
    />
  );
}

export function Row({
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }): ReactNode {
  return (
    <Column align="center" {...props} style={[styles.row, isWrapping && styles.wrapping, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
});
