import { applyInspection, type Scaffold, summarizeInspection } from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { createPlaceholders, defineQuery, getOnlyRow } from '../../database/queries';
import { scaffolds } from '../../database/schema/scaffolds';
import type { InspectionRow } from './insertInspection';

const getUpdateQuery = defineQuery((executor) => {
  const { status, nextDueAt, lastInspection, updatedAt, version } = scaffolds;
  return executor
    .update(scaffolds)
    .set(createPlaceholders({ status, nextDueAt, lastInspection, updatedAt }))
    .where(eq(scaffolds.id, sql.placeholder('id')))
    .returning({ version })
    .prepare('update_scaffold_status');
});

/**
 * Returns the locked `scaffold` with `inspection` applied. The stored status is the result
 * even when that is past due: the hourly job stores `expired` when it sends the notification.
 */
export async function applyInspectionToScaffold(
  transaction: Transaction,
  scaffold: Scaffold,
  inspection: InspectionRow,
): Promise<Scaffold> {
  const updatedScaffold = applyInspection(
    scaffold,
    summarizeInspection(inspection),
    inspection.intervalDays,
  );
  if (updatedScaffold === scaffold) return scaffold;
  const { version } = getOnlyRow(
    await getUpdateQuery(transaction).execute({
      ...updatedScaffold,
      updatedAt: inspection.receivedAt,
    }),
  );
  return { ...updatedScaffold, version };
}
