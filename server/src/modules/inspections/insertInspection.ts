import { hash } from 'node:crypto';
import { compareCodeUnits, type InspectionRequest } from '@putlog/domain';
import { getTableColumns } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import {
  createPlaceholders,
  defineQuery,
  getOnlyRow,
  matchTenantRow,
} from '../../database/queries';
import { inspections } from '../../database/schema/inspections';
import { ApiError } from '../../http/ApiError';

export type InspectionRow = typeof inspections.$inferSelect;

/**
 * Ignores field order and absent fields, so that a new optional field keeps old hashes valid, and
 * `sentAt`, which differs between attempts.
 */
export function hashInspectionRequest(request: InspectionRequest): string {
  const fields = Object.entries<unknown>(request)
    .filter(([name, value]) => name !== 'sentAt' && value !== null && value !== undefined)
    .sort(([left], [right]) => compareCodeUnits(left, right));
  return hash('sha256', JSON.stringify(fields), 'base64url');
}

const getInsertQuery = defineQuery((executor) =>
  executor
    .insert(inspections)
    .values(createPlaceholders(getTableColumns(inspections)))
    .onConflictDoNothing()
    .prepare('insert_inspection'),
);

/** Returns false for a repeat: the same id, author and request. Any other reuse of an id throws. */
export async function insertInspection(
  transaction: Transaction,
  inspection: InspectionRow,
): Promise<boolean> {
  const { rowCount } = await getInsertQuery(transaction).execute(inspection);
  if (rowCount === 1) return true;

  const { inspectorId, requestHash } = getOnlyRow(
    await transaction
      .select({ inspectorId: inspections.inspectorId, requestHash: inspections.requestHash })
      .from(inspections)
      .where(matchTenantRow(inspections, inspection.companyId, inspection.id)),
  );
  if (inspectorId !== inspection.inspectorId || requestHash !== inspection.requestHash) {
    throw new ApiError(
      'INSPECTION_ID_CONFLICT',
      `inspection ${inspection.id} is stored with another author or other content`,
    );
  }
  return false;
}
