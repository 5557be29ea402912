import { type ReactElement, use } from 'react';
import { FONT_FAMILY, INPUT_FONT_SIZE, INPUT_HEIGHT, RADIUS, SPACING } from '../../theme/tokens';
import { ColorSchemeContext, useColors } from '../../theme/useTheme';
import type { DateInputProps } from '../dateInput';

/** `onChange` receives an empty string while the typed date is incomplete. */
export function WebDateInput({
  accessibilityLabel,
  value,
  maxDate,
  onChange,
}: DateInputProps): ReactElement {
  const colors = useColors();
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      required
      value={value}
      max={maxDate}
      onChange={(event) => onChange(event.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        minHeight: INPUT_HEIGHT,
        paddingInline: SPACING.md,
        border: `1px solid ${colors.controlBorder}`,
        borderRadius: RADIUS.md,
        backgroundColor: colors.surface,
        color: colors.text,
        colorScheme: use(ColorSchemeContext),
        fontFamily: FONT_FAMILY,
        fontSize: INPUT_FONT_SIZE,
      }}
    />
  );
}
