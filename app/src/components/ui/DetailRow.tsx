import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Destination } from '../../navigation/routes';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MAX_INLINE_VALUE_LENGTH = 60;

interface DetailRowProps {
  label: string;
  value: string;
  to?: Destination;
}

/** A label and its value, for a RowGroup. A long value moves under the label. */
export function DetailRow({ label, value, to }: DetailRowProps): ReactNode {
  const isInline = value.length <= MAX_INLINE_VALUE_LENGTH && !value.includes('\n');
  const rowStyle = [styles.row, isInline && styles.inlineRow];
  const content = (
    <>
      <Text tone="neutral" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={isInline ? 'strong' : 'body'}
        tone={to && 'primary'}
        style={isInline && styles.inlineValue}
      >
        {value}
      </Text>
    </>
  );
  return to ? (
    <Touchable to={to} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
  inlineRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  label: { flexShrink: 0, maxWidth: '50%' },
  inlineValue: { flex: 1, textAlign: 'right' },
});
