import type { ReactNode } from 'react';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface FieldMessageProps {
  id?: string;
  error?: string;
  hint?: string;
}

/** The error under a field, or its hint while it is valid. */
export function FieldMessage({ id, error, hint }: FieldMessageProps): ReactNode {
  if (error !== undefined) {
    return (
      <Row role="alert" aria-live="polite" gap="xs" align="flex-start">
        <Icon name="alert-circle" tone="danger" size={18} />
        <Text id={id} variant="label" tone="danger">
          {error}
        </Text>
      </Row>
    );
  }
  return (
    hint !== undefined && (
      <Text id={id} variant="small" tone="neutral">
        {hint}
      </Text>
    )
  );
}
