import { profileSchema, ROLE_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { NAME_INPUT_PROPS } from '../../components/account/accountInputProps';
import { FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { useToast } from '../../components/overlay/useToast';
import { Card } from '../../components/ui/Card';
import { DetailRow } from '../../components/ui/DetailRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useNavigate } from '../../navigation/useNavigate';
import { selectUser, updateUser, useAppDispatch, useAppSelector } from '../../store';

export default function ProfileScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const user = useAppSelector(selectUser);
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { name: user?.name, jobTitle: user?.jobTitle ?? '', phone: user?.phone ?? '' },
    onSubmit: (_values, changes) => dispatch(updateUser(changes)),
    onSuccess: () => {
      showToast('Profile saved');
      popTo({ screen: 'Settings' });
    },
  });
  if (!user) return null;

  return (
    <FormScreen
      title="Profile"
      breadcrumbs={SETTINGS_BREADCRUMBS}
      form={form}
      submitLabel="Save profile"
    >
      <Card title="Your details" icon="person">
        <FormTextField form={form} name="name" {...NAME_INPUT_PROPS} />
        <FormTextField
          form={form}
          name="jobTitle"
          label="Job title"
          isOptional
          hint="Shown with your name on reports of new inspections"
          autoComplete="organization-title"
        />
        <FormTextField
          form={form}
          name="phone"
          label="Phone"
          isOptional
          hint="Shown to your company’s managers"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <RowGroup title="Account">
        <DetailRow label="Email" value={user.email} />
        <DetailRow label="Role" value={ROLE_LABELS[user.role]} />
      </RowGroup>
    </FormScreen>
  );
}
