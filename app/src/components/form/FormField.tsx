import { type ReactNode, useState } from 'react';
import { type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { Platform } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';
import type { SchemaForm } from './useSchemaForm';

interface FormFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  form: SchemaForm<Input, Output>;
  name: NoInfer<FieldPath<Input>>;
}

function useFieldProps<Input extends FieldValues, Output>({
  form,
  name,
  ...props
}: FormFieldProps<Input, Output>): [TextFieldProps, (value: string | number) => void] {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onBlur, onChange } = field;
  // A phone keyboard's Done key only closes the keyboard; Go submits.
  const shouldSubmitOnEnter =
    Platform.OS === 'web'
      ? !props.multiline
      : props.secureTextEntry === true || props.enterKeyHint === 'go';
  const fieldProps: TextFieldProps = {
    ref,
    value: String((value as string | number | null | undefined) ?? ''),
    error: fieldState.error?.message,
    onBlur,
    ...(!props.multiline && { enterKeyHint: 'done' }),
    ...(shouldSubmitOnEnter && {
      enterKeyHint: 'go',
      submitBehavior: 'submit',
      onSubmitEditing: form.submit,
    }),
    ...props,
  };
  return [fieldProps, onChange];
}

export function FormTextField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactNode {
  const [fieldProps, setValue] = useFieldProps(props);
  return <TextField {...fieldProps} onChangeText={setValue} />;
}

function parseNumber(text: string): number {
  return Number(text.normalize('NFKC').replace(/[,\s](?=\d{3}\b)/g, ''));
}

/** Shows the text as typed, and gives the form its number, or NaN for the schema to refuse. */
export function FormNumberField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactNode {
  const [fieldProps, setValue] = useFieldProps(props);
  const [typedText, setTypedText] = useState('');
  return (
    <TextField
      inputMode="numeric"
      {...fieldProps}
      value={String(parseNumber(typedText)) === fieldProps.value ? typedText : fieldProps.value}
      onChangeText={(text) => {
        setTypedText(text);
        setValue(parseNumber(text));
      }}
    />
  );
}
