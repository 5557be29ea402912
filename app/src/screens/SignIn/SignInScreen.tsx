import { signInRequestSchema, TRIAL_DAYS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EMAIL_INPUT_PROPS } from '../../components/account/accountInputProps';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AuthScreen } from '../../components/layout/AuthScreen';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { signIn, useAppDispatch } from '../../store';
import { SPACING } from '../../theme/tokens';
import { SignedOutNotice } from './SignedOutNotice';

export default function SignInScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const form = useSchemaForm({
    schema: signInRequestSchema,
    defaultValues: { email: '', password: '' },
    onSubmit: (request) => dispatch(signIn(request)),
  });
  return (
    <AuthScreen title="Sign in">
      <SignedOutNotice />
      <FormTextField form={form} name="email" label="Email" {...EMAIL_INPUT_PROPS} />
      <FormTextField
        form={form}
        name="password"
        label="Password"
        placeholder="Your password"
        autoComplete="current-password"
        secureTextEntry
      />
      <Button
        label="Forgot password?"
        variant="text"
        to={{ screen: 'ForgotPassword', params: { email: form.watch('email') } }}
        style={styles.forgotLink}
      />
      <SubmitButton form={form} label="Sign in" />
      <Button
        label={`Start a ${TRIAL_DAYS}-day free trial`}
        variant="outlined"
        size="large"
        to={{ screen: 'SignUp' }}
      />
      <Text variant="detail" tone="neutral" isCentered>
        No card needed
      </Text>
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});
