import { type CreateScaffoldRequest, getReferenceKey, type Scaffold } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { scaffolds } from '../../database/schema/scaffolds';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { lockProject } from '../projects/projectQueries';
import { linkTag, lockTagForLinking } from '../tags/tagLinks';
import { SCAFFOLD_COLUMNS } from './scaffoldQueries';
import { appendScaffoldEvent } from './scaffoldWrites';

export function createScaffold(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  { tagCode, ...fields }: CreateScaffoldRequest,
): Promise<Scaffold> {
  return runInTransaction(database, async (transaction) => {
    const { archived } = await lockProject(transaction, actor, fields.projectId, 'share');
    if (archived) throw new ApiError('PROJECT_ARCHIVED', `project ${fields.projectId} is archived`);

    const now = clock.now().toISOString();
    const scaffold = getOnlyRow(
      await transaction
        .insert(scaffolds)
        .values({
          ...fields,
          companyId: actor.companyId,
          refKey: getReferenceKey(fields.ref),
          createdAt: now,
          updatedAt: now,
        })
        .returning(SCAFFOLD_COLUMNS),
    );
    const scaffoldId = scaffold.id;
    await appendScaffoldEvent(transaction, actor, {
      scaffoldId,
      type: 'created',
      tagCode,
      occurredAt: now,
    });
    if (!tagCode) return scaffold;

    const tag = await lockTagForLinking(transaction, actor, tagCode, null);
    return linkTag(transaction, actor, { scaffoldId, tag, linkedAt: now });
  });
}
