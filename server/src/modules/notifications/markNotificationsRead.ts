import type { MarkNotificationsReadRequest } from '@putlog/domain';
import { and, eq, inArray, isNull, lte } from 'drizzle-orm';
import { notifications } from '../../database/schema/notifications';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';

/** Ids that are not the user's are ignored. */
export async function markNotificationsRead(
  { database, clock }: Pick<ServerDependencies, 'database' | 'clock'>,
  { userId }: Pick<Actor, 'userId'>,
  { ids, newestId }: MarkNotificationsReadRequest,
): Promise<void> {
  await database
    .update(notifications)
    .set({ readAt: clock.now().toISOString() })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        ids && inArray(notifications.id, ids.map(Number)),
        newestId === undefined ? undefined : lte(notifications.id, Number(newestId)),
      ),
    );
}
