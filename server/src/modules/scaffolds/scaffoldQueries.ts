import { getEffectiveStatus, type Scaffold } from '@putlog/domain';
import { getTableColumns, ne, sql } from 'drizzle-orm';
import type { Clock } from '../../adapters/clock';
import type { Transaction } from '../../database/connection';
import { defineQuery, matchTenantRow } from '../../database/queries';
import { scaffolds } from '../../database/schema/scaffolds';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { requireFound } from '../../http/requireFound';

const { companyId, refKey, updatedAt, ...storedColumns } = getTableColumns(scaffolds);

/** Selects a `Scaffold` with its stored status. */
export const SCAFFOLD_COLUMNS = storedColumns;

export const isScaffoldInService = ne(scaffolds.status, 'dismantled');

export function applyEffectiveStatus(scaffold: Scaffold, clock: Clock): Scaffold {
  return { ...scaffold, status: getEffectiveStatus(scaffold, clock.now().getTime()) };
}

export function assertInService({ id, status }: Scaffold): void {
  if (status === 'dismantled')
    throw new ApiError('SCAFFOLD_DISMANTLED', `scaffold ${id} is dismantled`);
}

const getScaffoldQuery = defineQuery((executor) =>
  executor
    .select(SCAFFOLD_COLUMNS)
    .from(scaffolds)
    .where(matchTenantRow(scaffolds, sql.placeholder('companyId'), sql.placeholder('scaffoldId')))
    .prepare('select_scaffold'),
);

export async function getScaffold(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  actor: Actor,
  scaffoldId: string,
): Promise<Scaffold> {
  const [scaffold] = await getScaffoldQuery(database).execute({
    companyId: actor.companyId,
    scaffoldId,
  });
  return applyEffectiveStatus(requireFound(scaffold, 'scaffold', scaffoldId), clock);
}

/** Every change to a scaffold takes this lock first, and the locks of its tags afterwards. */
export async function lockScaffold(
  transaction: Transaction,
  actor: Actor,
  scaffoldId: string,
): Promise<Scaffold> {
  const [scaffold] = await transaction
    .select(SCAFFOLD_COLUMNS)
    .from(scaffolds)
    .where(matchTenantRow(scaffolds, actor.companyId, scaffoldId))
    .for('no key update');
  return requireFound(scaffold, 'scaffold', scaffoldId);
}
