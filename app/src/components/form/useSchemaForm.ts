import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import type { FailureCode } from '../../services/failure';
import { getErrorMessage, toFailure } from '../../store';

interface SchemaFormOptions<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** A rejection is shown on its field or above the submit button; the content is kept. */
  onSubmit: (values: Output) => Promise<unknown>;
  /** The field that shows each API error code. */
  errorFields?: NoInfer<Partial<Record<FailureCode, FieldPath<Input>>>>;
}

export interface FormStatus {
  submit: () => void;
  isSubmitting: boolean;
  hasUnsavedChanges?: boolean;
  /** A failure that belongs to no field. */
  errorMessage: string | undefined;
}

export type SchemaForm<Input extends FieldValues, Output> = UseFormReturn<Input, unknown, Output> &
  FormStatus;

export function useSchemaForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  errorFields,
}: SchemaFormOptions<Input, Output>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, errors } = form.formState;

  function showFailure(error: unknown): void {
    const { code, details = [] } = toFailure(error);
    const message = getErrorMessage(error);
    const errorField = errorFields?.[code];
    const fieldErrors = errorField
      ? [{ path: errorField, message }]
      : details.filter(({ path }) => path in form.getValues());
    if (fieldErrors.length === 0) form.setError('root', { message });
    for (const fieldError of fieldErrors) {
      form.setError(
        fieldError.path as FieldPath<Input>,
        { message: fieldError.message },
        { shouldFocus: true },
      );
    }
  }

  async function submitValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
      form.reset(form.getValues());
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    ...form,
    isSubmitting,
    hasUnsavedChanges: isDirty && !isSubmitting,
    errorMessage: errors.root?.message,
    submit: () => {
      if (!isSubmitting) void form.handleSubmit(submitValues)();
    },
  };
}
