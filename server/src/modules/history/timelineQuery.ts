import type { HistoryEntry, HistoryPage } from '@putlog/domain';
import { sql } from 'drizzle-orm';
import { defineQuery } from '../../database/queries';

/** A history entry in which an inspection is only a reference. */
export type TimelineEntry = { sortKey: string } & (
  | Exclude<HistoryEntry, { type: 'inspection' }>
  | { type: 'inspection'; id: string; occurredAt: string }
);

const companyId = sql.placeholder('companyId');
const scaffoldId = sql.placeholder('scaffoldId');

/**
 * Every entry of one scaffold. An expiry is derived wherever a due time precedes the next
 * inspection, the dismantling and `now`. `sortKey` orders entries of the same millisecond.
 */
const timelineSql = sql`
  with inspection as (
    select id, inspected_at, result, next_due_at,
      lead(inspected_at) over (order by inspected_at, result, id) as superseded_at
    from inspections
    where company_id = ${companyId} and scaffold_id = ${scaffoldId}
  )
  select type::text, 'event-' || id as id, occurred_at as "occurredAt",
    case type when 'created' then '0' else '5' end || lpad(id::text, 19, '0') as "sortKey",
    case when tag_code is not null then 'tags' end as category,
    actor_name as "actorName", tag_code as "tagCode",
    previous_tag_code as "previousTagCode", reason::text
  from scaffold_events
  where company_id = ${companyId} and scaffold_id = ${scaffoldId}
  union all
  select 'inspection', id::text, inspected_at,
    case result when 'safe' then '1' when 'incomplete' then '2' else '3' end || id,
    'inspections', null, null, null, null
  from inspection
  union all
  select 'expired', 'expiry-' || id, next_due_at, '4' || id, null, null, null, null, null
  from inspection
  where next_due_at < least(superseded_at, scaffolds.dismantled_at, ${sql.placeholder('now')})`;

const pageSql = sql`
  select * from timeline
  where ${sql.placeholder('filter')} in ('all', category)
    and ("occurredAt", "sortKey" collate "C")
      < (${sql.placeholder('beforeTime')}, ${sql.placeholder('beforeSortKey')})
  order by "occurredAt" desc, "sortKey" collate "C" desc
  limit ${sql.placeholder('limit')}`;

const countsSql = sql`
  select json_build_object(
    'all', count(*),
    'inspections', count(*) filter (where category = 'inspections'),
    'tags', count(*) filter (where category = 'tags'))
  from timeline`;

/** Returns no row when the company has no such scaffold. */
export const getTimelineQuery = defineQuery((executor) =>
  executor
    .select({ entries: sql<TimelineEntry[]>`entries`, counts: sql<HistoryPage['counts']>`counts` })
    .from(
      sql`scaffolds, lateral (
        with timeline as (${timelineSql})
        select to_json(array(select page from (${pageSql}) as page)) as entries, (${countsSql}) as counts
      ) as history`,
    )
    .where(sql`scaffolds.company_id = ${companyId} and scaffolds.id = ${scaffoldId}`)
    .prepare('select_timeline'),
);
