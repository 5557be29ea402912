import type { DateRange } from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { FieldMessage } from '../form/FieldMessage';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';

const FIELDS = [
  { name: 'from', label: 'From' },
  { name: 'to', label: 'To' },
] as const;

interface DateRangeFieldsProps {
  value: Required<DateRange>;
  maxDate: string;
  error: string | undefined;
  onChange: (value: Required<DateRange>) => void;
}

export function DateRangeFields({
  value,
  maxDate,
  error,
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const { DateInput } = usePlatformServices();
  return (
    <Column gap="sm">
      <Row gap="md" isWrapping>
        {FIELDS.map(({ name, label }) => (
          <Column key={name} gap="xs" style={styles.field}>
            <Text aria-hidden variant="label">
              {label}
            </Text>
            <DateInput
              accessibilityLabel={label}
              value={value[name]}
              maxDate={maxDate}
              onChange={(localDate) => onChange({ ...value, [name]: localDate })}
            />
          </Column>
        ))}
      </Row>
      <FieldMessage error={error} />
    </Column>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
