import { NOTIFICATION_KINDS } from '@putlog/domain';
import { isNull } from 'drizzle-orm';
import { bigint, index, pgEnum, pgTable, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { createTenantForeignKey, instant } from './columns';
import { scaffolds } from './scaffolds';

export const notificationKindEnum = pgEnum('notification_kind', NOTIFICATION_KINDS);

export const notifications = pgTable(
  'notifications',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    companyId: uuid().notNull(),
    userId: uuid().notNull(),
    scaffoldId: uuid().notNull(),
    kind: notificationKindEnum().notNull(),
    dueAt: instant().notNull(),
    sentAt: instant().notNull(),
    readAt: instant(),
  },
  (table) => [
    unique('notifications_due_time_unique').on(
      table.scaffoldId,
      table.companyId,
      table.kind,
      table.dueAt,
      table.userId,
    ),
    createTenantForeignKey('notifications_user_fk', [table.companyId, table.userId], users),
    createTenantForeignKey(
      'notifications_scaffold_fk',
      [table.companyId, table.scaffoldId],
      scaffolds,
    ),
    index('notifications_user_index').on(table.userId, table.companyId, table.id),
    index('notifications_unread_index').on(table.userId).where(isNull(table.readAt)),
  ],
);
