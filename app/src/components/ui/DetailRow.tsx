import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Destination } from '../../navigation/routes';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';

const MAX_INLINE_VALUE_LENGTH = 60;

interface DetailRowProps {
  label: string;
  value: string;
  to?: Destination;
}

/** A label and its value, for a RowGroup. A long value moves under the label. */
export function DetailRow({ label, value, to }: DetailRowProps): ReactNode {
  const isInline = value.length <= MAX_INLINE_VALUE_LENGTH && !value.includes('\n');
  return (
    <OptionalTouchable to={to} style={[styles.row, isInline && styles.inlineRow]}>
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
    </OptionalTouchable>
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
