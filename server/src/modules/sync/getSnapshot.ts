import type { Snapshot } from '@putlog/domain';
import { and, eq } from 'drizzle-orm';
import { type Database, runInTransaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';
import { projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import type { Actor } from '../../http/access';
import { PROJECT_COLUMNS } from '../projects/projectQueries';
import { isScaffoldInService, SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';
import { listTags } from '../tags/tagQueries';
import { getUser } from '../users/getUser';

/** All parts come from one database snapshot, so that each tag agrees with its scaffold. */
export function getSnapshot(database: Database, { companyId, userId }: Actor): Promise<Snapshot> {
  return runInTransaction(
    database,
    async (transaction) => ({
      user: await getUser(transaction, userId),
      company: getOnlyRow(
        await transaction.select().from(companies).where(eq(companies.id, companyId)),
      ),
      projects: await transaction
        .select(PROJECT_COLUMNS)
        .from(projects)
        .where(eq(projects.companyId, companyId))
        .orderBy(projects.id),
      scaffolds: await transaction
        .select(SCAFFOLD_COLUMNS)
        .from(scaffolds)
        .where(and(eq(scaffolds.companyId, companyId), isScaffoldInService))
        // A project's scaffolds resemble each other, so this order compresses best.
        .orderBy(scaffolds.projectId, scaffolds.id),
      tags: await listTags(transaction, companyId),
    }),
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}
