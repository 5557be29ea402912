import { formatZonedTime, getLocalDate } from '@putlog/domain';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, use } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { INPUT_HEIGHT, RADIUS, SPACING, TOUCH_TARGET, TYPOGRAPHY } from '../../theme/tokens';
import { ColorSchemeContext, createStylesHook } from '../../theme/useTheme';
import type { DateInputProps } from '../dateInput';

/** The pickers work in the device's time zone. Noon exists on every day; midnight does not. */
function toDeviceDate(localDate: string): Date {
  return new Date(`${localDate}T12:00:00`);
}

function toLocalDate(date: Date): string {
  return getLocalDate(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()), 'UTC');
}

/** iOS has an inline date control. Android has only a dialog, which a button opens. */
export function NativeDateInput({
  accessibilityLabel,
  value,
  maxDate,
  onChange,
}: DateInputProps): ReactElement {
  const styles = useStyles();
  const colorScheme = use(ColorSchemeContext);
  const pickerProps = {
    mode: 'date',
    value: toDeviceDate(value),
    maximumDate: toDeviceDate(maxDate),
    onValueChange: (_event: unknown, date: Date): void => onChange(toLocalDate(date)),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        themeVariant={colorScheme}
        accessibilityLabel={accessibilityLabel}
        style={styles.picker}
      />
    );
  }

  const formattedDate = formatZonedTime(value, 'UTC', 'd MMM yyyy');
  return (
    <Pressable
      role="button"
      aria-label={`${accessibilityLabel}, ${formattedDate}`}
      android_ripple={{ color: FIXED_COLORS.pressLayer, foreground: true }}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
      style={styles.button}
    >
      <Text style={styles.date}>{formattedDate}</Text>
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  picker: { alignSelf: 'flex-start', minHeight: TOUCH_TARGET.regular },
  button: {
    justifyContent: 'center',
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surface,
  },
  date: { ...TYPOGRAPHY.body, color: colors.text },
}));
