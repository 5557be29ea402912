import type { ReactNode } from 'react';
import { Column } from '../ui/Flex';
import { Text } from '../ui/Text';
import { ChoiceTile } from './ChoiceTile';
import { FieldMessage } from './FieldMessage';

interface RadioGroupProps<Value> {
  label: string;
  isLabelHidden?: boolean;
  options: readonly { value: Value; label: string; description?: string }[];
  value: Value | undefined;
  error?: string;
  onChange: (value: Value) => void;
}

export function RadioGroup<Value extends string>({
  label,
  isLabelHidden = false,
  options,
  value,
  error,
  onChange,
}: RadioGroupProps<Value>): ReactNode {
  return (
    <Column role="radiogroup" aria-label={label} gap="sm">
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      {options.map((option) => (
        <ChoiceTile
          key={option.value}
          role="radio"
          label={option.label}
          description={option.description}
          isChecked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
      <FieldMessage error={error} />
    </Column>
  );
}
