import { scaffoldDetailsSchema } from '@putlog/domain';
import type { ReactNode } from 'react';
import { FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useToast } from '../../components/overlay/useToast';
import { getScaffoldHeaderProps } from '../../components/scaffold/getScaffoldHeaderProps';
import { ScaffoldLoader } from '../../components/scaffold/ScaffoldLoader';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { type ScaffoldItem, updateScaffold, useAppDispatch } from '../../store';
import { SCAFFOLD_FIELDS } from './scaffoldFields';

function ScaffoldEditor({ item: { scaffold, project } }: { item: ScaffoldItem }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo } = useNavigate();
  const form = useSchemaForm({
    schema: scaffoldDetailsSchema,
    defaultValues: {
      ref: scaffold.ref,
      location: scaffold.location,
      description: scaffold.description ?? '',
      notes: scaffold.notes ?? '',
    },
    errorFields: { DUPLICATE_REFERENCE: 'ref' },
    onSubmit: (_values, changes) => dispatch(updateScaffold(scaffold.id, changes)),
    onSuccess: () => {
      showToast('Scaffold saved');
      popTo({ screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } });
    },
  });
  return (
    <FormScreen
      form={form}
      title="Edit scaffold"
      {...getScaffoldHeaderProps(project, scaffold)}
      submitLabel="Save scaffold"
    >
      <Card icon="grid" title="Scaffold">
        {Object.values(SCAFFOLD_FIELDS).map((field) => (
          <FormTextField key={field.name} form={form} {...field} />
        ))}
      </Card>
    </FormScreen>
  );
}

export default function EditScaffoldScreen({ route }: ScreenProps<'EditScaffold'>): ReactNode {
  const { scaffoldId } = route.params;
  return (
    <ScaffoldLoader key={scaffoldId} scaffoldId={scaffoldId}>
      {(item) => <ScaffoldEditor item={item} />}
    </ScaffoldLoader>
  );
}
