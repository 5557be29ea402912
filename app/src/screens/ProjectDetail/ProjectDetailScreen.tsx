import type { ReactNode } from 'react';
import { NotFoundScreen } from '../../components/layout/NotFoundScreen';
import type { ScreenProps } from '../../navigation/routes';
import { selectProject, useAppSelector } from '../../store';
import { ProjectOverview } from './ProjectOverview';

export default function ProjectDetailScreen({ route }: ScreenProps<'ProjectDetail'>): ReactNode {
  const project = useAppSelector((state) => selectProject(state, route.params.projectId));
  return project ? <ProjectOverview key={project.id} project={project} /> : <NotFoundScreen />;
}
