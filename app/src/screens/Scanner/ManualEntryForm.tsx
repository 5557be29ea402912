import { tagCodeSchema } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import * as z from 'zod';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { TAG_CODE_INPUT_PROPS } from '../../components/scanner/tagCodeInputProps';

const manualEntrySchema = z.object({ code: tagCodeSchema });

interface ManualEntryFormProps {
  shouldFocus: boolean;
  onSubmit: (code: string) => Promise<void>;
}

export function ManualEntryForm({ shouldFocus, onSubmit }: ManualEntryFormProps): ReactNode {
  const form = useSchemaForm({
    schema: manualEntrySchema,
    defaultValues: { code: '' },
    onSubmit: ({ code }) => {
      Keyboard.dismiss();
      return onSubmit(code);
    },
  });
  return (
    <>
      <FormTextField
        form={form}
        name="code"
        label="Tag code"
        hint="Printed under the QR code"
        autoFocus={shouldFocus}
        enterKeyHint="go"
        {...TAG_CODE_INPUT_PROPS}
      />
      <SubmitButton form={form} label="Look up tag" />
    </>
  );
}
