import { toTimestamp } from '@putlog/domain';
import {
  type AnyPgColumn,
  customType,
  foreignKey,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';

/** A `timestamptz` column that is read and written as an ISO 8601 UTC string, as in the API. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: toTimestamp,
});

/** A composite foreign key that lets `column` refer only to a `parent` row of the same company. */
export function createTenantForeignKey(
  name: string,
  [companyId, column]: [AnyPgColumn, AnyPgColumn],
  parent: { companyId: AnyPgColumn; id: AnyPgColumn },
): ForeignKeyBuilder {
  return foreignKey({
    name,
    columns: [companyId, column],
    foreignColumns: [parent.companyId, parent.id],
  });
}
