import {
  describeNotificationCounts,
  DO_NOT_USE_LABEL,
  HOUR_MS,
  isUseProhibited,
  type NotificationKind,
  type Scaffold,
  type ScaffoldNotification,
  type Snapshot,
} from '@putlog/domain';
import type { DeviceNotification } from '../../platform/notifications';

/** iOS holds at most 64 pending notifications. */
export const MAX_REMINDER_COUNT = 48;
const MAX_NAMED_SCAFFOLD_COUNT = 3;
const REMINDER_KINDS = ['expired', 'upcoming'] as const;

export interface ReminderSource extends Omit<Snapshot, 'tags'> {
  sentNotifications: ScaffoldNotification[];
}

interface Reminder {
  /** Server time in epoch milliseconds: the hour at which the server's job would notify. */
  remindAt: number;
  /** The `getDueKey` of each due time that the reminder announces. */
  dueKeys: string[];
  notification: DeviceNotification;
}

interface DueEvent {
  kind: NotificationKind;
  dueKey: string;
  scaffold: Scaffold;
}

export function getDueKey(kind: NotificationKind, dueAt: string): string {
  return `${kind}:${dueAt}`;
}

function isProhibited({ kind, scaffold }: DueEvent): boolean {
  return kind === 'expired' || isUseProhibited(scaffold.status);
}

function createReminder(
  remindAt: number,
  events: DueEvent[],
  projectNameById: Map<string, string>,
): Reminder {
  const counts = REMINDER_KINDS.map((kind) => ({
    kind,
    totalCount: events.filter((event) => event.kind === kind).length,
  })).filter(({ totalCount }) => totalCount > 0);
  const orderedEvents = [
    ...events.filter(isProhibited),
    ...events.filter((event) => !isProhibited(event)),
  ];
  const names = orderedEvents.slice(0, MAX_NAMED_SCAFFOLD_COUNT).map((event) => {
    const { scaffold } = event;
    const name = `${scaffold.ref} at ${projectNameById.get(scaffold.projectId) ?? ''}`;
    return isProhibited(event) ? `${name} (${DO_NOT_USE_LABEL})` : name;
  });
  const omittedCount = events.length - names.length;
  const onlyEvent = events.length === 1 ? events[0] : undefined;
  return {
    remindAt,
    dueKeys: events.map(({ dueKey }) => dueKey),
    notification: {
      id: `reminder-${remindAt}`,
      title: describeNotificationCounts(counts),
      body: `${names.join(', ')}${omittedCount > 0 ? ` and ${omittedCount} more` : ''}, as of last sync.`,
      path: onlyEvent ? `/scaffolds/${onlyEvent.scaffold.id}` : '/',
    },
  };
}

/**
 * Returns the user's earliest reminders after `now`, one for each hour in which something is due.
 * A due time that one of `sentNotifications` has announced gets no reminder of that kind.
 */
export function planReminders(
  { user, company, projects, scaffolds, sentNotifications }: ReminderSource,
  now: number,
): Reminder[] {
  const { kinds, channels } = user.notificationPreferences;
  const enabledKinds = REMINDER_KINDS.filter((kind) => channels.push && kinds[kind]);
  const projectNameById = new Map(
    projects
      .filter(
        ({ inspectorIds }) =>
          user.role === 'manager' || inspectorIds.length === 0 || inspectorIds.includes(user.id),
      )
      .map(({ id, name }) => [id, name]),
  );
  const sentKeys = new Set(sentNotifications.map(({ kind, dueAt }) => getDueKey(kind, dueAt)));

  const eventsByHour = new Map<number, DueEvent[]>();
  for (const scaffold of scaffolds) {
    if (scaffold.nextDueAt === null || !projectNameById.has(scaffold.projectId)) continue;
    const dueAt = Date.parse(scaffold.nextDueAt);
    for (const kind of enabledKinds) {
      const leadTimeMs = kind === 'upcoming' ? company.reminderHours * HOUR_MS : 0;
      const remindAt = Math.ceil((dueAt - leadTimeMs) / HOUR_MS) * HOUR_MS;
      const dueKey = getDueKey(kind, scaffold.nextDueAt);
      if (remindAt <= now || sentKeys.has(dueKey)) continue;
      const events = eventsByHour.get(remindAt) ?? [];
      events.push({ kind, dueKey, scaffold });
      eventsByHour.set(remindAt, events);
    }
  }

  return [...eventsByHour]
    .sort(([left], [right]) => left - right)
    .slice(0, MAX_REMINDER_COUNT)
    .map(([remindAt, events]) => createReminder(remindAt, events, projectNameById));
}
