import { createScaffoldRequestSchema, formatTagCode } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { MessageScreen } from '../../components/layout/MessageScreen';
import { useToast } from '../../components/overlay/useToast';
import { getProjectBreadcrumbs } from '../../components/project/projectBreadcrumbs';
import { ScanTagButton } from '../../components/scanner/ScanTagButton';
import { TAG_CODE_INPUT_PROPS } from '../../components/scanner/tagCodeInputProps';
import { getTagErrorFields } from '../../components/tag/getTagErrorFields';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import {
  createScaffold,
  selectActiveProjects,
  selectIsManager,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ProjectPicker } from './ProjectPicker';
import { SCAFFOLD_FIELDS } from './scaffoldFields';

export default function NewScaffoldScreen({ route }: ScreenProps<'NewScaffold'>): ReactNode {
  const { projectId, tagCode } = route.params ?? {};
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { replace } = useNavigate();
  const isManager = useAppSelector(selectIsManager);
  const activeProjects = useAppSelector(selectActiveProjects);
  const initialProject = activeProjects.find(
    ({ id }) => id === projectId || activeProjects.length === 1,
  );

  const form = useSchemaForm({
    schema: createScaffoldRequestSchema,
    defaultValues: {
      projectId: initialProject?.id ?? '',
      tagCode: tagCode ? formatTagCode(tagCode) : '',
      ref: '',
      location: '',
      description: '',
      notes: '',
    },
    errorFields: { DUPLICATE_REFERENCE: 'ref', ...getTagErrorFields('tagCode') },
    onSubmit: (request) => dispatch(createScaffold(request)),
    onSuccess: (scaffold) => {
      showToast('Scaffold added');
      replace({ screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } });
    },
  });

  if (activeProjects.length === 0) {
    return (
      <MessageScreen
        screenTitle="New scaffold"
        icon="business"
        title="A scaffold needs a project"
        message={
          isManager
            ? 'Add a project for this site first.'
            : 'Ask a manager to add a project for this site first.'
        }
        {...(isManager && {
          action: {
            label: 'Add project',
            onPress: () => replace({ screen: 'NewProject', params: { tagCode } }),
          },
        })}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title="New scaffold"
      breadcrumbs={getProjectBreadcrumbs(initialProject)}
      submitLabel="Save scaffold"
    >
      <Controller
        control={form.control}
        name="projectId"
        render={({ field, fieldState }) => (
          <ProjectPicker
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Card icon="grid" title="Scaffold">
        <FormTextField form={form} {...SCAFFOLD_FIELDS.ref} />
        <FormTextField form={form} {...SCAFFOLD_FIELDS.location} />
      </Card>
      <Card icon="pricetag" title="Tag">
        <FormTextField
          form={form}
          name="tagCode"
          label="Tag code"
          isOptional
          hint="Scan or type a spare tag, or link one later."
          {...TAG_CODE_INPUT_PROPS}
        />
        {tagCode === undefined && (
          <ScanTagButton
            label="Scan tag"
            onScan={(code) =>
              form.setValue('tagCode', code, { shouldDirty: true, shouldValidate: true })
            }
          />
        )}
      </Card>
      <Card icon="document-text" title="Details">
        <FormTextField form={form} {...SCAFFOLD_FIELDS.description} />
        <FormTextField form={form} {...SCAFFOLD_FIELDS.notes} />
      </Card>
    </FormScreen>
  );
}
