import { acceptInviteRequestSchema, INVITE_VALIDITY_DAYS } from '@putlog/domain';
import type { ReactNode } from 'react';
import {
  NAME_INPUT_PROPS,
  NEW_PASSWORD_INPUT_PROPS,
} from '../../components/account/accountInputProps';
import { LinkFormScreen } from '../../components/account/LinkFormScreen';
import { type LinkRefusals, LinkStatusScreen } from '../../components/account/LinkStatusScreen';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import type { ScreenProps } from '../../navigation/routes';
import { useLookUpInviteQuery } from '../../services/api/invitesApi';
import { acceptInvite, useAppDispatch } from '../../store';

const REFUSALS: LinkRefusals = {
  LINK_USED: {
    title: 'This invite has been used',
    subtitle:
      'If that was you, sign in with the password that you chose. If not, tell your manager.',
  },
  LINK_EXPIRED: {
    title: 'This invite has expired',
    subtitle: `Invites last ${INVITE_VALIDITY_DAYS} days. Ask your manager to resend yours.`,
  },
  LINK_REVOKED: {
    title: 'This invite was cancelled',
    subtitle: 'Ask your manager to invite you again.',
  },
  LINK_INVALID: {
    title: 'This link does not work',
    subtitle: 'Check that you copied all of it, or ask your manager to resend your invite.',
  },
};

export default function AcceptInviteScreen({ route }: ScreenProps<'AcceptInvite'>): ReactNode {
  const { token } = route.params;
  const dispatch = useAppDispatch();
  const { currentData: invite, error, refetch } = useLookUpInviteQuery(token);
  const form = useSchemaForm({
    schema: acceptInviteRequestSchema.omit({ token: true }),
    defaultValues: { name: '', password: '' },
    onSubmit: (values) => dispatch(acceptInvite({ ...values, token })),
  });
  if (!invite)
    return (
      <LinkStatusScreen
        title="Join your team"
        error={error}
        refusals={REFUSALS}
        onRetry={refetch}
      />
    );

  return (
    <LinkFormScreen
      title={`Join ${invite.companyName}`}
      subtitle={`${invite.inviterName} has invited you as ${invite.role === 'manager' ? 'a manager' : 'an inspector'}.`}
      email={invite.email}
    >
      <TextField
        label="Email"
        value={invite.email}
        hint="You will sign in with this address"
        autoComplete="username"
        readOnly
      />
      <FormTextField
        form={form}
        name="name"
        hint="Shown on your inspection reports"
        {...NAME_INPUT_PROPS}
      />
      <FormTextField form={form} name="password" label="Password" {...NEW_PASSWORD_INPUT_PROPS} />
      <SubmitButton form={form} label="Accept invite" />
    </LinkFormScreen>
  );
}
