import { randomBytes } from 'node:crypto';
import { encodeTagCode, TAG_CODE_LENGTH, type TagBatch } from '@putlog/domain';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { tagBatches, tags } from '../../database/schema/tags';

export async function createTagBatch(
  transaction: Transaction,
  { companyId, quantity, createdAt }: { companyId: string; quantity: number; createdAt: string },
): Promise<TagBatch> {
  const { id: batchId } = getOnlyRow(
    await transaction.insert(tagBatches).values({ companyId, createdAt }).returning(),
  );
  const codes: string[] = [];
  // A code that collides with an existing one is generated again.
  while (codes.length < quantity) {
    const insertedTags = await transaction
      .insert(tags)
      .values(
        Array.from({ length: quantity - codes.length }, () => ({
          companyId,
          batchId,
          code: encodeTagCode(randomBytes(TAG_CODE_LENGTH)),
        })),
      )
      .onConflictDoNothing({ target: tags.code })
      .returning({ code: tags.code });
    codes.push(...insertedTags.map(({ code }) => code));
  }
  return {
    id: batchId,
    tags: codes
      .sort()
      .map((code) => ({ code, state: 'unassigned', scaffoldId: null, retirement: null })),
  };
}
