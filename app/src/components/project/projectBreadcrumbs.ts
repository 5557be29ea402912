import type { Project } from '@putlog/domain';
import type { Breadcrumb } from '../layout/headerProps';

/** Returns the breadcrumbs from Projects down to `project`, if it is given. */
export function getProjectBreadcrumbs(project?: Project): Breadcrumb[] {
  const breadcrumbs: Breadcrumb[] = [{ label: 'Projects', to: { screen: 'Projects' } }];
  if (project) {
    breadcrumbs.push({
      label: project.name,
      to: { screen: 'ProjectDetail', params: { projectId: project.id } },
    });
  }
  return breadcrumbs;
}
