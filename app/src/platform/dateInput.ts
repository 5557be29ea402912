/** The platform's own date picker. Dates are `YYYY-MM-DD`. */
export interface DateInputProps {
  accessibilityLabel: string;
  value: string;
  maxDate: string;
  onChange: (localDate: string) => void;
}
