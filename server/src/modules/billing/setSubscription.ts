import { randomUUID } from 'node:crypto';
import { type Company, DAY_MS, type SubscriptionState, toTimestamp } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { companies, users } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { getCompany } from '../companies/getCompany';
import { recordSubscriptionEvent } from './recordSubscriptionEvent';

interface SubscriptionChange {
  /** The email address of any member of the company. */
  email: string;
  state: SubscriptionState;
  /** With the state `trial`, the trial ends this many days from now. */
  trialDays: number;
}

/** Records an operator's change and returns the company as it is afterwards. */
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

    const now = clock.now().getTime();
    await recordSubscriptionEvent(transaction, {
      id: `operator_${randomUUID()}`,
      companyId: member.companyId,
      state,
      occurredAt: toTimestamp(now),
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
