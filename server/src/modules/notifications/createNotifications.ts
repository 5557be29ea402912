import { type SQL, sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { enqueueEmails } from '../email/enqueueEmail';
import { createNotificationEmail, type NotificationDigest } from './createNotificationEmail';

const MAX_EMAIL_ITEMS_PER_KIND = 25;

export interface NotificationDelivery {
  sentAt: Date;
  publicUrl: string;
}

/**
 * Stores the rows `(user_id, scaffold_id, kind, due_at)` of the query `candidates` that do not
 * exist yet, and enqueues one email per user for them. A kind that the user has disabled is
 * stored as read: it is listed, and causes no badge, email or device notification.
 */
export async function createNotifications(
  transaction: Transaction,
  candidates: SQL,
  { sentAt, publicUrl }: NotificationDelivery,
): Promise<void> {
  const sentAtSql = sql`${sentAt.toISOString()}::timestamptz`;
  const { rows: digests } = await transaction.execute<NotificationDigest>(sql`
    with inserted as (
      insert into notifications (company_id, user_id, scaffold_id, kind, due_at, sent_at, read_at)
      select users.company_id, user_id, scaffold_id, kind::notification_kind, due_at, ${sentAtSql},
        case when users.notification_preferences -> 'kinds' -> kind = 'false' then ${sentAtSql} end
      from (${candidates}) as candidate
      join users on users.id = candidate.user_id
      order by due_at desc, scaffold_id
      on conflict do nothing
      returning user_id, scaffold_id, kind, due_at, read_at
    ), ranked as (
      select *, count(*) over by_kind as total_count,
        row_number() over (by_kind order by due_at, scaffold_id) as row_index
      from inserted
      where read_at is null
      window by_kind as (partition by user_id, kind)
    ), grouped as (
      select user_id, min(due_at) as first_due_at, json_build_object(
        'kind', kind,
        'totalCount', total_count,
        'items', json_agg(json_build_object(
          'scaffoldId', scaffolds.id, 'scaffoldRef', scaffolds.ref,
          'projectName', projects.name, 'location', scaffolds.location, 'dueAt', due_at,
          'lastInspection', scaffolds.last_inspection,
          'dismantledAt', scaffolds.dismantled_at) order by row_index)) as content
      from ranked
      join scaffolds on scaffolds.id = ranked.scaffold_id
      join projects on projects.id = scaffolds.project_id
      where row_index <= ${MAX_EMAIL_ITEMS_PER_KIND}
      group by user_id, kind, total_count
    )
    select users.email, companies.time_zone as "timeZone",
      json_agg(grouped.content order by first_due_at) as groups
    from grouped
    join users on users.id = grouped.user_id
    join companies on companies.id = users.company_id
    where users.notification_preferences -> 'channels' -> 'email' = 'true'
    group by users.id, companies.id`);
  await enqueueEmails(
    transaction,
    digests.map((digest) => createNotificationEmail(digest, publicUrl, sentAt)),
  );
}
