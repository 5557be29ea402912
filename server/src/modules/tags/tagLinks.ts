import type { Scaffold, TagRetirementReason } from '@putlog/domain';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { tagLinks } from '../../database/schema/tagLinks';
import { tags } from '../../database/schema/tags';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { updateLockedScaffold } from '../scaffolds/scaffoldWrites';

type TagRow = typeof tags.$inferSelect;

/**
 * Returns the unassigned tag with `code`. It is locked together with `replacedTagId`, in id
 * order, so that two scaffolds that each request the other's tag do not deadlock.
 */
export async function lockTagForLinking(
  transaction: Transaction,
  { companyId }: Actor,
  code: string,
  replacedTagId: string | null,
): Promise<TagRow> {
  const lockedTags = await transaction
    .select()
    .from(tags)
    .where(
      and(
        eq(tags.companyId, companyId),
        or(eq(tags.code, code), replacedTagId ? eq(tags.id, replacedTagId) : undefined),
      ),
    )
    .orderBy(tags.id)
    .for('no key update');
  const tag = lockedTags.find((lockedTag) => lockedTag.code === code);
  if (!tag) throw new ApiError('TAG_NOT_FOUND', `tag ${code} does not exist`);
  if (tag.state === 'linked') throw new ApiError('TAG_ALREADY_LINKED', `tag ${code} is linked`);
  if (tag.state === 'retired') throw new ApiError('TAG_RETIRED', `tag ${code} is retired`);
  return tag;
}

/** The caller holds the locks of the scaffold and of `tag`. */
export async function linkTag(
  transaction: Transaction,
  { companyId, userId }: Actor,
  { scaffoldId, tag, linkedAt }: { scaffoldId: string; tag: TagRow; linkedAt: string },
): Promise<Scaffold> {
  await transaction.update(tags).set({ state: 'linked' }).where(eq(tags.id, tag.id));
  await transaction
    .insert(tagLinks)
    .values({ companyId, scaffoldId, tagId: tag.id, linkedByUserId: userId, linkedAt });
  return updateLockedScaffold(transaction, scaffoldId, {
    currentTagId: tag.id,
    currentTagCode: tag.code,
    tagLinkedAt: linkedAt,
    updatedAt: linkedAt,
  });
}

/** Closes the open link of `tagId`. Without a `retirementReason` the tag can be linked again. */
export async function unlinkTag(
  transaction: Transaction,
  tagId: string,
  closure: { unlinkedAt: string; retirementReason: TagRetirementReason | null },
): Promise<void> {
  const state = closure.retirementReason ? 'retired' : 'unassigned';
  await transaction.update(tags).set({ state }).where(eq(tags.id, tagId));
  await transaction
    .update(tagLinks)
    .set(closure)
    .where(and(eq(tagLinks.tagId, tagId), isNull(tagLinks.unlinkedAt)));
}
