import { signUpRequestSchema, TRIAL_DAYS } from '@putlog/domain';
import type { ReactNode } from 'react';
import {
  EMAIL_INPUT_PROPS,
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../components/account/accountInputProps';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthScreen } from '../../components/layout/AuthScreen';
import { Button } from '../../components/ui/Button';
import { signUp, useAppDispatch } from '../../store';

export default function SignUpScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: signUpRequestSchema,
    defaultValues: { name: '', companyName: '', email: '', password: '' },
    errorFields: { EMAIL_ALREADY_REGISTERED: 'email' },
    onSubmit: (request) => dispatch(signUp(request)),
  });
  return (
    <AuthScreen
      title="Sign up"
      subtitle={`Free for ${TRIAL_DAYS} days. No card needed. Joining your company’s team? Open your invite link instead.`}
    >
      <FormTextField
        form={form}
        name="name"

        {...NAME_INPUT_PROPS}
      />
      <FormTextField
        form={form}
        name="companyName"
        label="Company name"
        autoComplete="organization"
        autoCapitalize="words"
      />
      <FormTextField form={form} name="email" label="Email" {...EMAIL_INPUT_PROPS} />
      <FormTextField form={form} name="password" label="Password" {...NEW_PASSWORD_INPUT_PROPS} />
      <SubmitButton form={form} label="Start free trial" />
      <Button label="Already have an account? Sign in" variant="text" to={{ screen: 'SignIn' }} />
    </AuthScreen>
  );
}
