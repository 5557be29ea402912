import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useState } from 'react';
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

interface SchemaFormOptions<Input extends FieldValues, Output, Result> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** Resolves to false to stop the submission. */
  confirmSubmit?: (values: Output) => Promise<boolean>;
  /**
   * A rejection is shown on its field or above the submit button, and the content is kept. An edit
   * form sends `changedValues`, so that it does not undo a colleague's edit of another field.
   */
  onSubmit: (values: Output, changedValues: Partial<Output>) => Promise<Result>;
  /** Runs if the form is still mounted, once it has no unsaved changes and can navigate away. */
  onSuccess?: (result: Result) => void;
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

function getChangedValues<Values extends FieldValues>(
  values: Values,
  initialValues: Values | undefined,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => !isDeepEqual(value, initialValues?.[name])),
  ) as Partial<Values>;
}

export function useSchemaForm<Input extends FieldValues, Output extends FieldValues, Result>({
  schema,
  defaultValues,
  confirmSubmit,
  onSubmit,
  onSuccess,
  errorFields,
}: SchemaFormOptions<Input, Output, Result>): SchemaForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [success, setSuccess] = useState<{ result: Result }>();
  const reportSuccess = useEffectEvent((result: Result) => onSuccess?.(result));
  useEffect(() => {
    if (success) reportSuccess(success.result);
  }, [success]);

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
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    try {
      const initialValues = schema.safeParse(form.formState.defaultValues).data;
      const result = await onSubmit(values, getChangedValues(values, initialValues));
      form.reset(form.getValues());
      setSuccess({ result });
    } catch (error) {
      showFailure(error);
    }
  }

  return {
    ...form,
    isSubmitting,
    hasUnsavedChanges: isDirty,
    errorMessage: errors.root?.message,
    submit: () => {
      if (!isSubmitting) void form.handleSubmit(submitValues)();
    },
  };
}
