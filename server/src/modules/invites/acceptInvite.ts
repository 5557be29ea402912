import { hash } from '@node-rs/argon2';
import { toTimestamp, type AcceptInviteRequest } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { runInTransaction } from '../../database/connection';
import { invites } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';
import { createSession, type Session } from '../auth/sessions';
import { createUser } from '../users/createUser';
import { getUsableInvite } from './getUsableInvite';

export function acceptInvite(
  dependencies: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
  { token, name, password }: AcceptInviteRequest,
): Promise<Session> {
  const createdAt = toTimestamp(dependencies.clock.now());
  return runInTransaction(dependencies.database, async (transaction) => {
    const { id, companyId, email, role } = await getUsableInvite(transaction, dependencies, token);
    const passwordHash = await hash(password);
    const user = await createUser(transaction, {
      companyId,
      name,
      email,
      passwordHash,
      role,
      createdAt,
    });
    await transaction.update(invites).set({ acceptedAt: createdAt }).where(eq(invites.id, id));
    return createSession(transaction, user);
  });
}
