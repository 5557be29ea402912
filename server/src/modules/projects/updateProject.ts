import type { Project, UpdateProjectRequest } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type Transaction } from '../../database/connection';
import { projectIntervalChanges, projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { isScaffoldInService } from '../scaffolds/scaffoldQueries';
import { getProject, lockProject } from './projectQueries';
import { setProjectInspectors } from './setProjectInspectors';

async function assertNoScaffoldInService(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  const scaffoldCount = await transaction.$count(
    scaffolds,
    and(eq(scaffolds.projectId, projectId), isScaffoldInService),
  );
  if (scaffoldCount > 0) {
    throw new ApiError(
      'PROJECT_HAS_SCAFFOLDS_IN_SERVICE',
      `archiving requires 0 scaffolds in service, project ${projectId} has ${scaffoldCount}`,
    );
  }
}

export function updateProject(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  projectId: string,
  { inspectorIds, ...fields }: UpdateProjectRequest,
): Promise<Project> {
  return runInTransaction(database, async (transaction) => {
    const project = await lockProject(transaction, actor, projectId, 'no key update');
    const now = clock.now().toISOString();
    if (fields.archived) await assertNoScaffoldInService(transaction, projectId);
    if (fields.intervalDays !== undefined && fields.intervalDays !== project.intervalDays) {
      await transaction.insert(projectIntervalChanges).values({
        companyId: actor.companyId,
        projectId,
        previousIntervalDays: project.intervalDays,
        changedAt: now,
      });
    }
    if (inspectorIds) await setProjectInspectors(transaction, actor, projectId, inspectorIds);
    await transaction
      .update(projects)
      .set({ ...fields, updatedAt: now })
      .where(eq(projects.id, projectId));
    return getProject(transaction, actor, projectId);
  });
}
