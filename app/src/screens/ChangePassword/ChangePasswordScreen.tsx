import { changePasswordRequestSchema } from '@putlog/domain';
import type { ReactNode } from 'react';
import { NEW_PASSWORD_INPUT_PROPS } from '../../components/account/accountInputProps';
import { FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { useToast } from '../../components/overlay/useToast';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../navigation/useNavigate';
import { useChangePasswordMutation } from '../../services/api/passwordsApi';
import { adoptSession, useAppDispatch } from '../../store';

export default function ChangePasswordScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: changePasswordRequestSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    errorFields: { CURRENT_PASSWORD_INCORRECT: 'currentPassword' },
    onSubmit: async (request) => dispatch(adoptSession(await changePassword(request).unwrap())),
    onSuccess: () => {
      showToast('Password changed');
      popTo({ screen: 'Settings' });
    },
  });
  return (
    <FormScreen
      title="Change password"
      breadcrumbs={SETTINGS_BREADCRUMBS}
      form={form}
      submitLabel="Save password"
      isAllowedWhileReadOnly
    >
      <Card title="Your password" icon="key">
        <Text variant="detail" tone="neutral">
          You stay signed in here, and are signed out on your other devices.
        </Text>
        <FormTextField
          form={form}
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          secureTextEntry
        />
        <FormTextField
          form={form}
          name="newPassword"
          label="New password"
          {...NEW_PASSWORD_INPUT_PROPS}
        />
      </Card>
    </FormScreen>
  );
}
