import { companySettingsSchema, MAX_REMINDER_HOURS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormNumberField, FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { useToast } from '../../components/overlay/useToast';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useNavigate } from '../../navigation/useNavigate';
import { selectCompany, updateCompany, useAppDispatch, useAppSelector } from '../../store';
import { TimeZoneField } from './TimeZoneField';

export default function CompanySettingsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const { name, reminderHours, timeZone } = useAppSelector(selectCompany) ?? {};
  const form = useSchemaForm({
    schema: companySettingsSchema,
    defaultValues: { name, reminderHours, timeZone },
    onSubmit: (_values, changes) => dispatch(updateCompany(changes)),
    onSuccess: () => {
      showToast('Company settings saved');
      popTo({ screen: 'Settings' });
    },
  });
  return (
    <FormScreen
      title="Company settings"
      breadcrumbs={SETTINGS_BREADCRUMBS}
      form={form}
      submitLabel="Save settings"
    >
      <Card title="Company" icon="briefcase">
        <FormTextField
          form={form}
          name="name"
          label="Company name"
          hint="Printed on new tags and reports"
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormNumberField
          form={form}
          name="reminderHours"
          label="Reminder (hours before due)"
          hint={`1 to ${MAX_REMINDER_HOURS}. From then a scaffold counts as expiring, and the team is alerted.`}
        />
      </Card>
      <Card title="Time zone" icon="globe">
        <Text variant="detail" tone="neutral">
          Everyone’s screens, emails and reports use this time.
        </Text>
        <Controller
          control={form.control}
          name="timeZone"
          render={({ field, fieldState }) => (
            <TimeZoneField
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
    </FormScreen>
  );
}
