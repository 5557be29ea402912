import { verify } from '@node-rs/argon2';
import type { ChangePasswordRequest } from '@putlog/domain';
import { runInTransaction } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import type { Session } from '../auth/sessions';
import { lockPasswordHash } from './lockPasswordHash';
import { replacePassword } from './replacePassword';

export function changePassword(
  { database }: Pick<ServerDependencies, 'database'>,
  userId: string,
  { currentPassword, newPassword }: ChangePasswordRequest,
): Promise<Session> {
  return runInTransaction(database, async (transaction) => {
    if (!(await verify(await lockPasswordHash(transaction, userId), currentPassword))) {
      throw new ApiError('CURRENT_PASSWORD_INCORRECT', 'currentPassword does not match', [
        { path: 'currentPassword', message: 'This is not your current password' },
      ]);
    }
    return replacePassword(transaction, userId, newPassword);
  });
}
