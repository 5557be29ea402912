import type { ReactNode } from 'react';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import type { FormStatus } from './useSchemaForm';

/** The button that submits `form`, under the form's own failure message. */
export function SubmitButton({
  form,
  ...buttonProps
}: ButtonProps & { form: FormStatus }): ReactNode {
  return (
    <>
      {form.errorMessage !== undefined && <Banner tone="danger" title={form.errorMessage} />}
      <Button size="large" isLoading={form.isSubmitting} onPress={form.submit} {...buttonProps} />
    </>
  );
}
