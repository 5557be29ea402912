import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { createNotifications, type NotificationDelivery } from './createNotifications';
import { selectProjectRecipients } from './recipients';

/**
 * Stores the status `expired` on each scaffold that is past due at `delivery.sentAt`, and notifies
 * the recipients of those scaffolds and of the ones inside their company's reminder window.
 */
export async function sendDueNotifications(
  transaction: Transaction,
  delivery: NotificationDelivery,
): Promise<void> {
  const now = sql`${delivery.sentAt.toISOString()}::timestamptz`;
  const { rows: expiredScaffolds } = await transaction.execute<{ id: string }>(sql`
    update scaffolds set status = 'expired', version = version + 1, updated_at = ${now}
    where status in ('safe', 'unsafe', 'incomplete') and next_due_at < ${now}
    returning id`);
  const expiredIds = sql.param(expiredScaffolds.map(({ id }) => id));
  await createNotifications(
    transaction,
    sql`
      with due_scaffold as (
        select id, project_id, next_due_at, 'expired' as kind
        from scaffolds
        where id = any(${expiredIds}::uuid[])
        union all
        select scaffolds.id, project_id, next_due_at, 'upcoming'
        from scaffolds join companies on companies.id = scaffolds.company_id
        where status in ('safe', 'unsafe', 'incomplete') and next_due_at > ${now}
          and next_due_at <= ${now} + make_interval(hours => companies.reminder_hours)
      )
      select user_id, id as scaffold_id, kind, next_due_at as due_at
      from due_scaffold
      join (${selectProjectRecipients(sql`select project_id from due_scaffold`)}) as recipient
        using (project_id)`,
    delivery,
  );
}
