import type { InspectionResult, NotificationPage, PageQuery } from '@putlog/domain';
import { and, desc, eq, isNull, lt, sql } from 'drizzle-orm';
import { notifications } from '../../database/schema/notifications';
import { projects } from '../../database/schema/projects';
import { scaffolds } from '../../database/schema/scaffolds';
import type { ServerDependencies } from '../../dependencies';
import type { Actor } from '../../http/access';

/** Returns the user's notifications, newest first. */
export async function listNotifications(
  { database, mailer }: Pick<ServerDependencies, 'database' | 'mailer'>,
  { userId, companyId }: Actor,
  { cursor, limit }: PageQuery,
): Promise<NotificationPage> {
  const [rows, unreadCount] = await Promise.all([
    database
      .select({
        id: sql<string>`${notifications.id}::text`,
        kind: notifications.kind,
        scaffoldId: notifications.scaffoldId,
        scaffoldRef: scaffolds.ref,
        projectName: projects.name,
        lastResult: sql<InspectionResult | null>`${scaffolds.lastInspection} ->> 'result'`,
        dismantledAt: scaffolds.dismantledAt,
        dueAt: notifications.dueAt,
        sentAt: notifications.sentAt,
        readAt: notifications.readAt,
      })
      .from(notifications)
      .innerJoin(scaffolds, eq(scaffolds.id, notifications.scaffoldId))
      .innerJoin(projects, eq(projects.id, scaffolds.projectId))
      .where(
        and(
          eq(notifications.userId, userId),
          eq(notifications.companyId, companyId),
          cursor === undefined ? undefined : lt(notifications.id, Number(cursor)),
        ),
      )
      .orderBy(desc(notifications.id))
      .limit(limit + 1),
    database.$count(
      notifications,
      and(eq(notifications.userId, userId), isNull(notifications.readAt)),
    ),
  ]);
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? (items.at(-1)?.id ?? null) : null;
  return { items, nextCursor, unreadCount, isEmailEnabled: mailer !== null };
}
