import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { memoizeStyle } from '../../theme/memoizeStyle';
import { SPACING } from '../../theme/tokens';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

const getFlexStyle = memoizeStyle(
  (
    gap: FlexProps['gap'],
    alignItems: FlexProps['align'],
    justifyContent: FlexProps['justify'],
    flex: FlexProps['flex'],
  ) => ({ gap: gap && SPACING[gap], alignItems, justifyContent, flex }),
);

export function Column({ gap, align, justify, flex, style, ...props }: FlexProps): ReactNode {
  return <View {...props} style={[getFlexStyle(gap, align, justify, flex), style]} />;
}

export function Row({
  gap,
  align = 'center',
  justify,
  flex,
  isWrapping,
  style,
  ...props
}: FlexProps & { isWrapping?: boolean }): ReactNode {
  const rowStyle = isWrapping ? styles.wrappingRow : styles.row;
  return <View {...props} style={[getFlexStyle(gap, align, justify, flex), rowStyle, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
});
