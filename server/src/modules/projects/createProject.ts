import type { CreateProjectRequest, Project } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { projects } from '../../database/schema/projects';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { getProject } from './projectQueries';
import { setProjectInspectors } from './setProjectInspectors';

export function createProject(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  { inspectorIds, ...fields }: CreateProjectRequest,
): Promise<Project> {
  return runInTransaction(database, async (transaction) => {
    const now = clock.now().toISOString();
    const { id } = getOnlyRow(
      await transaction
        .insert(projects)
        .values({ ...fields, companyId: actor.companyId, createdAt: now, updatedAt: now })
        .returning({ id: projects.id }),
    );
    if (inspectorIds) await setProjectInspectors(transaction, actor, id, inspectorIds);
    return getProject(transaction, actor, id);
  });
}
