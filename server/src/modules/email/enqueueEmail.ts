import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/connection';
import type { AddressedEmail, EmailContent } from './EmailContent';

export const SEND_EMAIL_TASK = 'sendEmail';

/** Adds one retried job for each of `emails`. The jobs exist only if `transaction` commits. */
export async function enqueueEmails(
  transaction: Transaction,
  emails: AddressedEmail[],
): Promise<void> {
  await transaction.execute(sql`
    select count(graphile_worker.add_job(${SEND_EMAIL_TASK}, payload))
    from json_array_elements(${JSON.stringify(emails)}::json) as payload`);
}

export function enqueueEmail(
  transaction: Transaction,
  to: string,
  content: EmailContent,
): Promise<void> {
  return enqueueEmails(transaction, [{ to, content }]);
}
