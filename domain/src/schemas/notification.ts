import * as z from 'zod';
import { timestampSchema } from './fields';
import { inspectionResultSchema } from './findings';
import { createPageSchema, pageQuerySchema } from './pagination';

export const NOTIFICATION_KINDS = ['upcoming', 'expired', 'unsafe', 'conflict'] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export const notificationPreferencesSchema = z.object({
  kinds: z.record(z.enum(NOTIFICATION_KINDS), z.boolean()),
  channels: z.object({ email: z.boolean(), push: z.boolean() }),
});
export type NotificationPreferences = z.infer<typeof notificationPreferencesSchema>;

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  kinds: { upcoming: true, expired: true, unsafe: true, conflict: true },
  channels: { email: true, push: true },
};

const notificationSchema = z.object({
  id: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  scaffoldId: z.string(),
  scaffoldRef: z.string(),
  projectName: z.string(),
  /** `lastResult` and `dismantledAt` are the scaffold's current values, not those at `sentAt`. */
  lastResult: inspectionResultSchema.nullable(),
  dismantledAt: timestampSchema.nullable(),
  dueAt: timestampSchema,
  sentAt: timestampSchema,
  readAt: timestampSchema.nullable(),
});
export type ScaffoldNotification = z.infer<typeof notificationSchema>;

export const notificationPageSchema = createPageSchema(notificationSchema).extend({
  unreadCount: z.int(),
  /** False when the server has no SMTP settings. */
  isEmailEnabled: z.boolean(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;

const notificationIdSchema = z.string().regex(/^\d{1,15}$/, 'Use an id from the notification list');

export const notificationPageQuerySchema = pageQuerySchema.extend({
  cursor: notificationIdSchema.optional(),
});

/** With neither field, every notification of the user is marked. */
export const markNotificationsReadRequestSchema = z.object({
  ids: z.array(notificationIdSchema).optional(),
  /** Leaves unread whatever was sent after this notification. */
  newestId: notificationIdSchema.optional(),
});
export type MarkNotificationsReadRequest = z.infer<typeof markNotificationsReadRequestSchema>;
