import { forgotPasswordRequestSchema, PASSWORD_RESET_VALIDITY_MINUTES } from '@putlog/domain';
import type { ReactNode } from 'react';
import { EMAIL_INPUT_PROPS } from '../../components/account/accountInputProps';
import { formatSupportContact } from '../../components/account/formatSupportContact';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthScreen } from '../../components/layout/AuthScreen';
import { Button } from '../../components/ui/Button';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestPasswordResetMutation } from '../../services/api/passwordsApi';

export default function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>): ReactNode {
  const [requestPasswordReset, { data: response, originalArgs: submittedEmail = '', reset }] =
    useRequestPasswordResetMutation();
  const form = useSchemaForm({
    schema: forgotPasswordRequestSchema,
    defaultValues: { email: route.params?.email ?? '' },
    onSubmit: ({ email }) => requestPasswordReset(email).unwrap(),
  });
  const signInLink = (
    <Button
      label="Back to sign in"
      variant={response ? 'filled' : 'text'}
      to={{ screen: 'SignIn' }}
    />
  );

  if (response?.isEmailEnabled) {
    return (
      <AuthScreen
        title="Check your email"
        subtitle={`If ${submittedEmail} has an account, a reset link is on its way. It lasts ${PASSWORD_RESET_VALIDITY_MINUTES} minutes. Look in your junk folder too.`}
      >
        {signInLink}
        <Button label="Send another link" variant="text" onPress={reset} />
      </AuthScreen>
    );
  }
  if (response) {
    return (
      <AuthScreen
        title="Ask for a reset link"
        subtitle={`Putlog is not set up to send email, so nothing was sent. Ask ${formatSupportContact(response.supportEmail)} for a reset link for ${submittedEmail}.`}
      >
        {signInLink}
      </AuthScreen>
    );
  }
  return (
    <AuthScreen title="Forgot password" subtitle="We will email you a link to choose a new one.">
      <FormTextField form={form} name="email" label="Email" {...EMAIL_INPUT_PROPS} />
      <SubmitButton form={form} label="Send reset link" />
      {signInLink}
    </AuthScreen>
  );
}
