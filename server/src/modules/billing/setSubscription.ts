import { randomUUID } from 'node:crypto';
import { type Company, DAY_MS, type SubscriptionState, toTimestamp } from '@putlog/domain';
import { eq, max } from 'drizzle-orm';
import { runInTransaction, type Transaction } from '../../database/connection';
import { companies, users } from '../../database/schema/accounts';
import { subscriptionEvents } from '../../database/schema/billing';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { getCompany } from '../companies/getCompany';
import { lockCompany } from '../companies/lockCompany';
import { recordSubscriptionEvent } from './recordSubscriptionEvent';

interface SubscriptionChange {
  /** The email address of any member of the company. */
  email: string;
  state: SubscriptionState;
  /** With the state `trial`, the trial ends this many days from now. */
  trialDays: number;
}

/** Returns `now`, or 1 ms after the company's latest event, whose time can be ahead of `now`. */
async function getNextEventTime(
  transaction: Transaction,
  companyId: string,
  now: number,
): Promise<number> {
  const [latest] = await transaction
    .select({ occurredAt: max(subscriptionEvents.occurredAt) })
    .from(subscriptionEvents)
    .where(eq(subscriptionEvents.companyId, companyId));
  return latest?.occurredAt ? Math.max(now, Date.parse(latest.occurredAt) + 1) : now;
}

/** Records an operator's change as the latest event, and returns the updated company. */
export function setSubscription(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { email, state, trialDays }: SubscriptionChange,
): Promise<Company> {
  return runInTransaction(database, async (transaction) => {
    const [member] = await transaction
      .select({ companyId: users.companyId })
      .from(users)
      .where(eq(users.email, email));
    if (!member) throw new ApiError('NOT_FOUND', `no user has the email ${email}`);

    await lockCompany(transaction, member.companyId);
    const now = clock.now().getTime();
    await recordSubscriptionEvent(transaction, {
      id: `operator_${randomUUID()}`,
      companyId: member.companyId,
      state,
      occurredAt: toTimestamp(await getNextEventTime(transaction, member.companyId, now)),
    });
    if (state === 'trial') {
      const trialEndsAt = toTimestamp(now + trialDays * DAY_MS);
      await transaction
        .update(companies)
        .set({ trialEndsAt })
        .where(eq(companies.id, member.companyId));
    }
    return getCompany(transaction, member.companyId);
  });
}
