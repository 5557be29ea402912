import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useNavigate } from '../../navigation/useNavigate';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { SubmitButton } from './SubmitButton';
import type { FormStatus } from './useSchemaForm';

export function FormFooter({
  form,
  submitLabel,
}: {
  form: FormStatus;
  submitLabel: string;
}): ReactNode {
  const isWide = useIsWideLayout();
  const { goBack } = useNavigate();
  if (!isWide) return <SubmitButton form={form} label={submitLabel} />;
  return (
    <Row gap="sm">
      <Column flex={1}>
        {form.errorMessage !== undefined && <Banner tone="danger" title={form.errorMessage} />}
      </Column>
      <Button label="Cancel" variant="outlined" onPress={goBack} />
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </Row>
  );
}
