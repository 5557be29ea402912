import { hash } from '@node-rs/argon2';
import {
  DAY_MS,
  FIRST_TAG_BATCH_SIZE,
  toTimestamp,
  TRIAL_DAYS,
  type SignUpRequest,
} from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import { getOnlyRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { createTagBatch } from '../tags/createTagBatch';
import { createUser } from '../users/createUser';
import { createSession, type Session } from './sessions';

/** Creates a company on trial, with its first manager and its first tag batch. */
export async function signUp(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { name, companyName, email, password, timeZone }: SignUpRequest,
): Promise<Session> {
  const passwordHash = await hash(password);
  const createdAt = toTimestamp(clock.now());
  const trialEndsAt = toTimestamp(Date.parse(createdAt) + TRIAL_DAYS * DAY_MS);

  return runInTransaction(database, async (transaction) => {
    const { companyId } = getOnlyRow(
      await transaction
        .insert(companies)
        .values({ name: companyName, timeZone, trialEndsAt, createdAt })
        .returning({ companyId: companies.id }),
    );
    const user = await createUser(transaction, {
      companyId,
      name,
      email,
      passwordHash,
      role: 'manager',
      createdAt,
    });
    await createTagBatch(transaction, { companyId, quantity: FIRST_TAG_BATCH_SIZE, createdAt });
    return createSession(transaction, user);
  });
}
