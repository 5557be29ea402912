import { parseTagCode, type Tag, type TagLookup, type TagRetirementReason } from '@putlog/domain';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/connection';
import { defineQuery } from '../../database/queries';
import { scaffolds } from '../../database/schema/scaffolds';
import { tagLinks } from '../../database/schema/tagLinks';
import { tags } from '../../database/schema/tags';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { applyEffectiveStatus, SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';

const TAG_COLUMNS = {
  code: tags.code,
  state: tags.state,
  scaffoldId: tagLinks.scaffoldId,
  retiredAt: tagLinks.unlinkedAt,
  reason: tagLinks.retirementReason,
};

/** A unique index allows each tag at most one such link. */
const isOpenOrRetiredLink = and(
  eq(tagLinks.tagId, tags.id),
  or(isNull(tagLinks.unlinkedAt), isNotNull(tagLinks.retirementReason)),
);

interface TagRow extends Omit<Tag, 'retirement'> {
  retiredAt: string | null;
  reason: TagRetirementReason | null;
}

function toTag({ code, state, scaffoldId, retiredAt, reason }: TagRow): Tag {
  return {
    code,
    state,
    scaffoldId,
    retirement: retiredAt && reason ? { retiredAt, reason } : null,
  };
}

export async function listTags(executor: QueryExecutor, companyId: string): Promise<Tag[]> {
  const rows = await executor
    .select(TAG_COLUMNS)
    .from(tags)
    .leftJoin(tagLinks, isOpenOrRetiredLink)
    .where(eq(tags.companyId, companyId))
    .orderBy(sql`${tags.code} collate "C"`);
  return rows.map(toTag);
}

const getLookupQuery = defineQuery((executor) =>
  executor
    .select({ ...TAG_COLUMNS, scaffold: SCAFFOLD_COLUMNS })
    .from(tags)
    .leftJoin(tagLinks, isOpenOrRetiredLink)
    .leftJoin(scaffolds, eq(scaffolds.id, tagLinks.scaffoldId))
    .where(
      and(eq(tags.code, sql.placeholder('code')), eq(tags.companyId, sql.placeholder('companyId'))),
    )
    .prepare('look_up_tag'),
);

/** A malformed code, an unknown one and another company's get the same answer. */
export async function lookUpTag(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { companyId }: Actor,
  input: string,
): Promise<TagLookup> {
  const [row] = await getLookupQuery(database).execute({ companyId, code: parseTagCode(input) });
  if (!row) throw new ApiError('TAG_NOT_FOUND', 'code matches no tag of this company');
  return { ...toTag(row), scaffold: row.scaffold && applyEffectiveStatus(row.scaffold, clock) };
}
