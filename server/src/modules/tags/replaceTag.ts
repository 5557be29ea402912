import type { ReplaceTagRequest, Scaffold } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { runInTransaction, type Transaction } from '../../database/connection';
import { scaffoldEvents } from '../../database/schema/scaffolds';
import { tags } from '../../database/schema/tags';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { applyEffectiveStatus, assertInService, lockScaffold } from '../scaffolds/scaffoldQueries';
import { appendScaffoldEvent } from '../scaffolds/scaffoldWrites';
import { linkTag, lockTagForLinking, unlinkTag } from './tagLinks';

/** Returns whether the scaffold's tag is `newTagCode` and directly followed `currentTagId`. */
async function isReplacementComplete(
  transaction: Transaction,
  scaffold: Scaffold,
  { currentTagId, newTagCode }: ReplaceTagRequest,
): Promise<boolean> {
  if (scaffold.currentTagCode !== newTagCode) return false;
  const [event] = await transaction
    .select({ previousTagId: tags.id })
    .from(scaffoldEvents)
    .leftJoin(tags, eq(tags.code, scaffoldEvents.previousTagCode))
    .where(and(eq(scaffoldEvents.scaffoldId, scaffold.id), eq(scaffoldEvents.tagCode, newTagCode)));
  return event?.previousTagId === currentTagId;
}

/** Retires the scaffold's tag, if it has one, and links the tag `newTagCode`. */
export async function replaceTag(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  request: ReplaceTagRequest,
): Promise<Scaffold> {
  const { scaffoldId, currentTagId, newTagCode, reason } = request;
  const updatedScaffold = await runInTransaction(database, async (transaction) => {
    const scaffold = await lockScaffold(transaction, actor, scaffoldId);
    assertInService(scaffold);
    if (scaffold.currentTagId !== currentTagId) {
      if (await isReplacementComplete(transaction, scaffold, request)) return scaffold;
      throw new ApiError(
        'CURRENT_TAG_MISMATCH',
        `currentTagId must be ${String(scaffold.currentTagId)}, received ${String(currentTagId)}`,
      );
    }

    const tag = await lockTagForLinking(transaction, actor, newTagCode, currentTagId);
    const now = clock.now().toISOString();
    const retirementReason = currentTagId === null || reason === 'new' ? null : reason;
    if (currentTagId)
      await unlinkTag(transaction, currentTagId, { unlinkedAt: now, retirementReason });
    await appendScaffoldEvent(transaction, actor, {
      scaffoldId,
      type: currentTagId ? 'tag_replaced' : 'tag_linked',
      tagCode: newTagCode,
      previousTagCode: scaffold.currentTagCode,
      reason: retirementReason,
      occurredAt: now,
    });
    return linkTag(transaction, actor, { scaffoldId, tag, linkedAt: now });
  });
  return applyEffectiveStatus(updatedScaffold, clock);
}
