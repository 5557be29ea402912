import type { Page, PageQuery, Project } from '@putlog/domain';
import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../database/connection';
import { matchTenantRow } from '../../database/queries';
import { projects } from '../../database/schema/projects';
import type { Actor } from '../../http/access';
import { getNaturallySortedPage } from '../../http/naturalPagination';
import { requireFound } from '../../http/requireFound';
import { isActiveInspector } from '../users/conditions';

const { companyId, createdAt, updatedAt, ...storedColumns } = getTableColumns(projects);

/** Selects a `Project`. */
export const PROJECT_COLUMNS = {
  ...storedColumns,
  inspectorIds: sql<string[]>`to_json(array(
    select user_id from project_inspectors join users on users.id = user_id
    where project_id = projects.id and ${isActiveInspector} order by user_id))`,
};

export async function getProject(
  executor: QueryExecutor,
  actor: Actor,
  projectId: string,
): Promise<Project> {
  const [project] = await executor
    .select(PROJECT_COLUMNS)
    .from(projects)
    .where(matchTenantRow(projects, actor.companyId, projectId));
  return requireFound(project, 'project', projectId);
}

/** Adding a scaffold takes the `share` lock, so it cannot overlap with archiving. */
export async function lockProject(
  transaction: Transaction,
  actor: Actor,
  projectId: string,
  strength: 'share' | 'no key update',
): Promise<Pick<Project, 'archived' | 'intervalDays'>> {
  const [project] = await transaction
    .select({ archived: projects.archived, intervalDays: projects.intervalDays })
    .from(projects)
    .where(matchTenantRow(projects, actor.companyId, projectId))
    .for(strength);
  return requireFound(project, 'project', projectId);
}

export function listProjects(
  executor: QueryExecutor,
  actor: Actor,
  query: PageQuery,
): Promise<Page<Project>> {
  return getNaturallySortedPage(query, {
    selectSortKeys: () =>
      executor
        .select({ id: projects.id, text: projects.name })
        .from(projects)
        .where(eq(projects.companyId, actor.companyId))
        .orderBy(projects.id),
    selectItems: (ids) =>
      executor.select(PROJECT_COLUMNS).from(projects).where(inArray(projects.id, ids)),
  });
}
