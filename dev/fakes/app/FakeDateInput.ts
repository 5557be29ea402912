import { createElement, type ReactElement } from 'react';
import type { DateInputProps } from '../../../app/src/platform/dateInput';

/** Renders the host element by name, because Node cannot import `react-native`. */
export function FakeDateInput({
  accessibilityLabel,
  value,
  onChange,
}: DateInputProps): ReactElement {
  return createElement('TextInput', { accessibilityLabel, value, onChangeText: onChange });
}
