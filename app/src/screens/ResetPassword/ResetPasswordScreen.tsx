import { PASSWORD_RESET_VALIDITY_MINUTES, resetPasswordRequestSchema } from '@putlog/domain';
import type { ReactNode } from 'react';
import { NEW_PASSWORD_INPUT_PROPS } from '../../components/account/accountInputProps';
import { LinkFormScreen } from '../../components/account/LinkFormScreen';
import { type LinkRefusals, LinkStatusScreen } from '../../components/account/LinkStatusScreen';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useToast } from '../../components/overlay/useToast';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import {
  useLookUpPasswordResetQuery,
  useResetPasswordMutation,
} from '../../services/api/passwordsApi';
import { adoptSession, selectUser, useAppDispatch, useAppSelector } from '../../store';

const REFUSALS: LinkRefusals = {
  LINK_USED: {
    title: 'This link has been used',
    subtitle: 'Sign in with your new password, or ask for another link.',
  },
  LINK_EXPIRED: {
    title: 'This link has expired',
    subtitle: `A reset link lasts ${PASSWORD_RESET_VALIDITY_MINUTES} minutes. Ask for another one.`,
  },
  LINK_INVALID: {
    title: 'This link does not work',
    subtitle: 'Check that you copied all of it, or ask for another link.',
  },
};

export default function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactNode {
  const { token } = route.params;
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const signedInUser = useAppSelector(selectUser);
  const { currentData: account, error, refetch } = useLookUpPasswordResetQuery(token);
  const [resetPassword] = useResetPasswordMutation();
  const form = useSchemaForm({
    schema: resetPasswordRequestSchema.omit({ token: true }),
    defaultValues: { password: '' },
    onSubmit: async ({ password }) => {
      const session = await resetPassword({ token, password }).unwrap();
      await dispatch(adoptSession(session));
      showToast('Password changed');
      // Only a change of user makes the navigator leave this screen by itself.
      if (signedInUser?.id === session.user.id) popTo({ screen: 'Dashboard' });
    },
  });
  if (!account) {
    return (
      <LinkStatusScreen
        title="Reset your password"
        error={error}
        refusals={REFUSALS}
        renewalAction={{ label: 'Get a new link', to: { screen: 'ForgotPassword' } }}
        onRetry={refetch}
      />
    );
  }

  return (
    <LinkFormScreen
      title="Choose a new password"
      subtitle="This signs you in here, and out on your other devices."
      email={account.email}
    >
      <TextField label="Email" value={account.email} autoComplete="username" readOnly />
      <FormTextField
        form={form}
        name="password"
        label="New password"
        {...NEW_PASSWORD_INPUT_PROPS}
      />
      <SubmitButton form={form} label="Save password" />
    </LinkFormScreen>
  );
}
