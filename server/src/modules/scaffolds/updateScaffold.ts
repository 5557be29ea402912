import { getReferenceKey, type Scaffold, type UpdateScaffoldRequest } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { applyEffectiveStatus, assertInService, lockScaffold } from './scaffoldQueries';
import { updateLockedScaffold } from './scaffoldWrites';

export function updateScaffold(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  scaffoldId: string,
  fields: UpdateScaffoldRequest,
): Promise<Scaffold> {
  return runInTransaction(database, async (transaction) => {
    const scaffold = await lockScaffold(transaction, actor, scaffoldId);
    assertInService(scaffold);
    const updatedScaffold = await updateLockedScaffold(transaction, scaffoldId, {
      ...fields,
      refKey: getReferenceKey(fields.ref ?? scaffold.ref),
      updatedAt: clock.now().toISOString(),
    });
    return applyEffectiveStatus(updatedScaffold, clock);
  });
}
