import { createInviteRequestSchema, type Invite } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { EMAIL_INPUT_PROPS } from '../../components/account/accountInputProps';
import { FormTextField } from '../../components/form/FormField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useSendInviteMutation } from '../../services/api/invitesApi';
import { RoleField } from './RoleField';

interface InviteFormProps {
  isEmailEnabled: boolean;
  onInvited: (invite: Invite) => void;
}

export function InviteForm({ isEmailEnabled, onInvited }: InviteFormProps): ReactNode {
  const [sendInvite] = useSendInviteMutation();
  const form = useSchemaForm({
    schema: createInviteRequestSchema,
    defaultValues: { email: '', role: 'inspector' },
    onSubmit: async (request) => onInvited(await sendInvite(request).unwrap()),
  });
  return (
    <>
      <FormTextField
        form={form}
        name="email"
        label="Email"
        {...EMAIL_INPUT_PROPS}
        placeholder="name@company.com"
        autoComplete="off"
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleField value={field.value} onChange={field.onChange} />}
      />
      <SubmitButton form={form} label={isEmailEnabled ? 'Send invite' : 'Create invite link'} />
    </>
  );
}
