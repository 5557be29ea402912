import type { Scaffold } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { unlinkTag } from '../tags/tagLinks';
import { lockScaffold } from './scaffoldQueries';
import { appendScaffoldEvent, updateLockedScaffold } from './scaffoldWrites';

/** Final. The tag becomes unassigned, and a repeat changes nothing. */
export function dismantleScaffold(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  scaffoldId: string,
): Promise<Scaffold> {
  return runInTransaction(database, async (transaction) => {
    const scaffold = await lockScaffold(transaction, actor, scaffoldId);
    if (scaffold.status === 'dismantled') return scaffold;

    const now = clock.now().toISOString();
    if (scaffold.currentTagId) {
      await unlinkTag(transaction, scaffold.currentTagId, {
        unlinkedAt: now,
        retirementReason: null,
      });
    }
    await appendScaffoldEvent(transaction, actor, {
      scaffoldId,
      type: 'dismantled',
      tagCode: scaffold.currentTagCode,
      occurredAt: now,
    });
    return updateLockedScaffold(transaction, scaffoldId, {
      status: 'dismantled',
      nextDueAt: null,
      currentTagId: null,
      currentTagCode: null,
      tagLinkedAt: null,
      dismantledAt: now,
      updatedAt: now,
    });
  });
}
