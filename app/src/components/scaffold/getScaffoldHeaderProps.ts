import { joinPhrases, type Project, type Scaffold } from '@putlog/domain';
import type { HeaderProps } from '../layout/headerProps';
import { getProjectBreadcrumbs } from '../project/projectBreadcrumbs';

/** Returns the caption and breadcrumbs of a screen that opens from `scaffold`. */
export function getScaffoldHeaderProps(
  project: Project,
  scaffold: Scaffold,
): Pick<HeaderProps, 'caption' | 'breadcrumbs'> {
  return {
    caption: joinPhrases([scaffold.ref, project.name]),
    breadcrumbs: [
      ...getProjectBreadcrumbs(project),
      {
        label: scaffold.ref,
        to: { screen: 'ScaffoldDetail', params: { scaffoldId: scaffold.id } },
      },
    ],
  };
}
