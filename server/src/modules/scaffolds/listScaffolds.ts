import type { Page, Scaffold, ScaffoldListQuery } from '@putlog/domain';
import { and, eq, inArray, not, or } from 'drizzle-orm';
import { scaffolds } from '../../database/schema/scaffolds';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { getNaturallySortedPage } from '../../http/naturalPagination';
import { getProject } from '../projects/projectQueries';
import { applyEffectiveStatus, isScaffoldInService, SCAFFOLD_COLUMNS } from './scaffoldQueries';

export async function listScaffolds(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  { project_id: projectId, dismantled, ...pageQuery }: ScaffoldListQuery,
): Promise<Page<Scaffold>> {
  const project = projectId ? await getProject(database, actor, projectId) : undefined;
  const statusFilter = dismantled ? not(isScaffoldInService) : isScaffoldInService;
  const page = await getNaturallySortedPage(pageQuery, {
    selectSortKeys: (cursorId) =>
      database
        .select({ id: scaffolds.id, text: scaffolds.ref })
        .from(scaffolds)
        .where(
          and(
            eq(scaffolds.companyId, actor.companyId),
            project && eq(scaffolds.projectId, project.id),
            or(statusFilter, cursorId ? eq(scaffolds.id, cursorId) : undefined)?.if(
              dismantled !== undefined,
            ),
          ),
        )
        .orderBy(scaffolds.id),
    selectItems: (ids) =>
      database.select(SCAFFOLD_COLUMNS).from(scaffolds).where(inArray(scaffolds.id, ids)),
  });
  return { ...page, items: page.items.map((scaffold) => applyEffectiveStatus(scaffold, clock)) };
}
