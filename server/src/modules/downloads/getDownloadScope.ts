import { addLocalDays, type DateRange, getLocalDateStart, toTimestamp } from '@putlog/domain';
import { and, eq, gte, lt, type SQL } from 'drizzle-orm';
import type { Database } from '../../database/connection';
import { matchTenantRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';
import { inspections } from '../../database/schema/inspections';
import { projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import { requireFound } from '../../http/requireFound';

/** The resources whose inspections can be downloaded, as they are named in routes. */
export const DOWNLOAD_RESOURCES = ['projects', 'scaffolds'] as const;

interface DownloadTarget {
  companyId: string;
  resource: (typeof DOWNLOAD_RESOURCES)[number];
  id: string;
}

/** The inspections that a download covers, with the current names of their project and scaffold. */
export interface DownloadScope {
  companyName: string;
  timeZone: string;
  projectName: string;
  client: string | null;
  clientAddress: string | null;
  siteAddress: string;
  /** Null for a whole project. */
  scaffoldRef: string | null;
  range: DateRange;
  inspectionFilter: SQL | undefined;
}

async function getScaffoldReference(
  database: Database,
  { companyId, id }: DownloadTarget,
): Promise<{ projectId: string; ref: string }> {
  const [scaffold] = await database
    .select({ projectId: scaffolds.projectId, ref: scaffolds.ref })
    .from(scaffolds)
    .where(matchTenantRow(scaffolds, companyId, id));
  return requireFound(scaffold, 'scaffold', id);
}

export async function getDownloadScope(
  database: Database,
  target: DownloadTarget,
  range: DateRange,
): Promise<DownloadScope> {
  const { companyId, resource, id } = target;
  const scaffold = resource === 'scaffolds' ? await getScaffoldReference(database, target) : null;
  const [row] = await database
    .select({
      companyName: companies.name,
      timeZone: companies.timeZone,
      projectName: projects.name,
      client: projects.client,
      clientAddress: projects.clientAddress,
      siteAddress: projects.address,
    })
    .from(projects)
    .innerJoin(companies, eq(companies.id, projects.companyId))
    .where(matchTenantRow(projects, companyId, scaffold?.projectId ?? id));
  const project = requireFound(row, 'project', id);
  const getDateStart = (localDate: string): string =>
    toTimestamp(getLocalDateStart(localDate, project.timeZone));
  const inspectionFilter = and(
    eq(inspections.companyId, companyId),
    eq(scaffold ? inspections.scaffoldId : inspections.projectId, id),
    range.from ? gte(inspections.inspectedAt, getDateStart(range.from)) : undefined,
    range.to ? lt(inspections.inspectedAt, getDateStart(addLocalDays(range.to, 1))) : undefined,
  );
  return { ...project, scaffoldRef: scaffold?.ref ?? null, range, inspectionFilter };
}
