import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import { createNotifications, type NotificationDelivery } from './createNotifications';
import { selectProjectRecipients } from './recipients';

interface ImmediateAlert extends NotificationDelivery {
  kind: 'unsafe' | 'conflict';
  scaffoldId: string;
  /** The author of the inspection. */
  inspectorId: string;
  /** The inspection's own due time. A second alert with the same `dueAt` is ignored. */
  dueAt: Date;
}

/** `unsafe` goes to the project's recipients; `conflict` to the author and the managers. */
export function sendImmediateAlert(
  transaction: Transaction,
  { kind, scaffoldId, inspectorId, dueAt, ...delivery }: ImmediateAlert,
): Promise<void> {
  const recipients =
    kind === 'unsafe'
      ? selectProjectRecipients(sql`select project_id from scaffolds where id = ${scaffoldId}`)
      : sql`
          select users.id as user_id
          from scaffolds join users using (company_id)
          where scaffolds.id = ${scaffoldId} and users.active
            and (users.role = 'manager' or users.id = ${inspectorId})`;
  return createNotifications(
    transaction,
    sql`
      select user_id, ${scaffoldId}::uuid as scaffold_id, ${kind}::text as kind,
        ${dueAt.toISOString()}::timestamptz as due_at
      from (${recipients}) as recipient`,
    delivery,
  );
}
