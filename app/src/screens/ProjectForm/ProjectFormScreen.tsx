import {
  DEFAULT_INTERVAL_DAYS,
  formatCoordinates,
  MAX_INTERVAL_DAYS,
  MIN_INTERVAL_DAYS,
  type Project,
} from '@putlog/domain';
import type { ReactNode } from 'react';
import { FormNumberField, FormTextField } from '../../components/form/FormField';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { NotFoundScreen } from '../../components/layout/NotFoundScreen';
import { useToast } from '../../components/overlay/useToast';
import { getProjectBreadcrumbs } from '../../components/project/projectBreadcrumbs';
import { Card } from '../../components/ui/Card';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import {
  createProject,
  selectProject,
  updateProject,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { InspectorsCard } from './InspectorsCard';
import { PinField } from './PinField';
import { projectFormSchema } from './projectFormSchema';

/** Edits `project`, or creates one when it is undefined. */
function ProjectEditor({ project, tagCode }: { project?: Project; tagCode?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { popTo, replace } = useNavigate();
  const form = useSchemaForm({
    schema: projectFormSchema,
    defaultValues: {
      name: project?.name ?? '',
      client: project?.client ?? '',
      clientAddress: project?.clientAddress ?? '',
      address: project?.address ?? '',
      pin: formatCoordinates(project ?? {}) ?? '',
      intervalDays: project?.intervalDays ?? DEFAULT_INTERVAL_DAYS,
      inspectorIds: project?.inspectorIds ?? [],
    },
    onSubmit: (request, changes) =>
      dispatch(project ? updateProject(project.id, changes) : createProject(request)),
    onSuccess: ({ id: projectId }) => {
      showToast(project ? 'Project saved' : 'Project added');
      (project ? popTo : replace)(
        tagCode === undefined
          ? { screen: 'ProjectDetail', params: { projectId } }
          : { screen: 'NewScaffold', params: { projectId, tagCode } },
      );
    },
  });

  return (
    <FormScreen
      form={form}
      title={project ? 'Edit project' : 'New project'}
      caption={project?.name}
      breadcrumbs={getProjectBreadcrumbs(project)}
      submitLabel="Save project"
    >
      <Card icon="business" title="Project">
        <FormTextField
          form={form}
          name="name"
          label="Project name"
          autoCapitalize="words"
          autoComplete="off"
          autoFocus={!project}
        />
        <FormNumberField
          form={form}
          name="intervalDays"
          label="Inspection interval (days)"
          hint={
            project
              ? 'A change applies from each scaffold’s next inspection. Current due times do not move.'
              : `From ${MIN_INTERVAL_DAYS} to ${MAX_INTERVAL_DAYS} days.`
          }
        />
      </Card>
      <Card icon="briefcase" title="Client" titleDetail="shown on reports">
        <FormTextField form={form} name="client" label="Client" isOptional autoCapitalize="words" />
        <FormTextField
          form={form}
          name="clientAddress"
          label="Client address"
          isOptional
          multiline
          autoCapitalize="words"
        />
      </Card>
      <Card icon="location" title="Site">
        <FormTextField
          form={form}
          name="address"
          label="Site address"
          isOptional
          multiline
          hint="Shown on reports."
          autoCapitalize="words"
        />
        <PinField form={form} />
      </Card>
      <InspectorsCard form={form} />
    </FormScreen>
  );
}

export default function ProjectFormScreen({
  route,
}: ScreenProps<'NewProject'> | ScreenProps<'EditProject'>): ReactNode {
  const { projectId, tagCode }: { projectId?: string; tagCode?: string } = route.params ?? {};
  const project = useAppSelector((state) => selectProject(state, projectId ?? ''));
  return projectId !== undefined && !project ? (
    <NotFoundScreen />
  ) : (
    <ProjectEditor key={projectId} project={project} tagCode={tagCode} />
  );
}
