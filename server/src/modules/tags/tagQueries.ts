import { parseTagCode, type Tag, type TagLookup } from '@putlog/domain';
import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import { formatTimestamp } from '../../database/json';
import { defineQuery } from '../../database/queries';
import { scaffolds } from '../../database/schema/scaffolds';
import { tagLinks } from '../../database/schema/tagLinks';
import { tags } from '../../database/schema/tags';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';
import { ApiError } from '../../http/ApiError';
import { applyEffectiveStatus, SCAFFOLD_COLUMNS } from '../scaffolds/scaffoldQueries';

/** Selects a `Tag` from `tags` left-joined to `tagLinks` on `isOpenOrRetiredLink`. */
export const TAG_COLUMNS = {
  code: tags.code,
  state: tags.state,
  scaffoldId: tagLinks.scaffoldId,
  retirement: sql<Tag['retirement']>`case when retirement_reason is not null then json_build_object(
    'retiredAt', ${formatTimestamp(tagLinks.unlinkedAt)}, 'reason', retirement_reason) end`,
};

/** A unique index allows each tag at most one such link. */
export const isOpenOrRetiredLink = and(
  eq(tagLinks.tagId, tags.id),
  or(isNull(tagLinks.unlinkedAt), isNotNull(tagLinks.retirementReason)),
);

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

/** Throws the same error whether `input` is malformed, unknown or another company's code. */
export async function lookUpTag(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { companyId }: Actor,
  input: string,
): Promise<TagLookup> {
  const [row] = await getLookupQuery(database).execute({ companyId, code: parseTagCode(input) });
  if (!row) throw new ApiError('TAG_NOT_FOUND', 'code matches no tag of this company');
  return { ...row, scaffold: row.scaffold && applyEffectiveStatus(row.scaffold, clock) };
}
