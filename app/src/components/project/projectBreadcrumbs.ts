import type { Project, Scaffold } from '@putlog/domain';
import type { Breadcrumb } from '../layout/headerProps';

/** Returns the breadcrumbs from Projects down to `project` and `scaffold`, as far as they are given. */
export function getProjectBreadcrumbs(project?: Project, scaffold?: Scaffold): Breadcrumb[] {
  const breadcrumbs: Breadcrumb[] = [{ label: 'Projects', to: { screen: 'Projects' } }];
  if (project) {
    breadcrumbs.push({
      label: project.name,
      to: { screen: 'ProjectDetail', params: { projectId: project.id } },
    });
  }
  if (scaffold) {
    breadcrumbs.push({
      label: scaffold.ref,
      to: { screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } },
    });
  }
  return breadcrumbs;
}
