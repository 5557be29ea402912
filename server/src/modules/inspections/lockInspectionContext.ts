import type { Scaffold } from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { defineQuery, matchTenantRow } from '../../database/queries';
import { companies, users } from '../../database/schema/accounts';
import type { inspections } from '../../database/schema/inspections';
import { projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import type { Actor } from '../../http/access';
import { requireFound } from '../../http/requireFound';
import { SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';

const REPORT_FACT_COLUMNS = {
  companyName: companies.name,
  projectName: projects.name,
  client: projects.client,
  clientAddress: projects.clientAddress,
  siteAddress: projects.address,
  scaffoldRef: scaffolds.ref,
  scaffoldLocation: scaffolds.location,
  scaffoldDescription: scaffolds.description,
  inspectorName: users.name,
  inspectorJobTitle: users.jobTitle,
};

export interface InspectionContext {
  scaffold: Scaffold;
  reportFacts: Pick<typeof inspections.$inferSelect, keyof typeof REPORT_FACT_COLUMNS>;
  currentIntervalDays: number;
  /** Oldest first. */
  intervalChanges: { changedAt: string; previousIntervalDays: number }[];
}

const getContextQuery = defineQuery((executor) =>
  executor
    .select({
      scaffold: SCAFFOLD_COLUMNS,
      reportFacts: REPORT_FACT_COLUMNS,
      currentIntervalDays: projects.intervalDays,
      intervalChanges: sql<InspectionContext['intervalChanges']>`to_json(array(
        select json_build_object(
          'changedAt', changed_at, 'previousIntervalDays', previous_interval_days)
        from project_interval_changes as change
        where change.project_id = projects.id
        order by change.id))`,
    })
    .from(scaffolds)
    .innerJoin(projects, eq(projects.id, scaffolds.projectId))
    .innerJoin(companies, eq(companies.id, scaffolds.companyId))
    .innerJoin(users, eq(users.id, sql.placeholder('userId')))
    .where(matchTenantRow(scaffolds, sql.placeholder('companyId'), sql.placeholder('scaffoldId')))
    .for('no key update', { of: scaffolds })
    .prepare('lock_inspection_context'),
);

/** Locks the scaffold and reads, in the same round trip, the other values that an inspection stores. */
export async function lockInspectionContext(
  transaction: Transaction,
  { companyId, userId }: Actor,
  scaffoldId: string,
): Promise<InspectionContext> {
  const [context] = await getContextQuery(transaction).execute({ companyId, userId, scaffoldId });
  return requireFound(context, 'scaffold', scaffoldId);
}

/** Returns the project's interval that was in force at `timestamp`. */
export function getIntervalDaysAt(
  { intervalChanges, currentIntervalDays }: InspectionContext,
  timestamp: string,
): number {
  const nextChange = intervalChanges.find(
    ({ changedAt }) => Date.parse(changedAt) > Date.parse(timestamp),
  );
  return nextChange?.previousIntervalDays ?? currentIntervalDays;
}
