import type { Scaffold } from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { scaffoldEvents, scaffolds } from '../../database/schema/scaffolds';
import type { Actor } from '../../http/access';
import { SCAFFOLD_COLUMNS } from './scaffoldQueries';

export async function updateLockedScaffold(
  transaction: Transaction,
  scaffoldId: string,
  changes: Partial<typeof scaffolds.$inferInsert> & { updatedAt: string },
): Promise<Scaffold> {
  return getOnlyRow(
    await transaction
      .update(scaffolds)
      .set(changes)
      .where(eq(scaffolds.id, scaffoldId))
      .returning(SCAFFOLD_COLUMNS),
  );
}

export async function appendScaffoldEvent(
  transaction: Transaction,
  { companyId, userId }: Actor,
  event: Omit<typeof scaffoldEvents.$inferInsert, 'companyId' | 'actorId' | 'actorName'>,
): Promise<void> {
  await transaction.insert(scaffoldEvents).values({
    ...event,
    companyId,
    actorId: userId,
    actorName: sql`(select name from users where id = ${userId})`,
  });
}
