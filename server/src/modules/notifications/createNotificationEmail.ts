import {
  CHECKLIST_LABELS,
  describeNotification,
  describeNotificationCounts,
  formatDateTime,
  formatNumber,
  type InspectionSummary,
  joinPhrases,
  type NotificationFields,
  type NotificationKind,
  type Scaffold,
  type TimeContext,
} from '@putlog/domain';
import type { AddressedEmail, EmailContent } from '../email/EmailContent';

const FOOTER = 'To choose which emails you get, open Settings in Putlog, then Notifications.';

type EmailedNotification = NotificationFields & Pick<Scaffold, 'location' | 'lastInspection'>;

interface NotificationGroup {
  kind: NotificationKind;
  /** Exceeds the length of `items` when the list is truncated. */
  totalCount: number;
  items: Omit<EmailedNotification, 'kind' | 'lastResult'>[];
}

/** One user's new notifications, grouped by kind. */
export interface NotificationDigest extends Record<string, unknown> {
  email: string;
  timeZone: string;
  groups: NotificationGroup[];
}

interface EmailContext extends TimeContext {
  publicUrl: string;
}

function getScaffoldUrl({ scaffoldId }: EmailedNotification, { publicUrl }: EmailContext): string {
  return `${publicUrl}/scaffolds/${scaffoldId}`;
}

/** Returns no lines for a Safe inspection. */
function formatFindingLines(inspection: InspectionSummary, context: TimeContext): string[] {
  const { result, comments, untickedItems, inspectorName, inspectedAt } = inspection;
  if (result === 'safe') return [];
  const untickedLabels = untickedItems.map((item) => CHECKLIST_LABELS[item]).join(', ');
  return [
    comments && `Defects and comments: ${comments}`,
    untickedLabels && `Not ticked: ${untickedLabels}`,
    `Inspected by ${inspectorName} on ${formatDateTime(inspectedAt, context)}`,
  ].filter(Boolean);
}

function createScaffoldContent(
  notification: EmailedNotification,
  context: EmailContext,
): EmailContent {
  const { kind, scaffoldRef, projectName, location, lastInspection } = notification;
  const { title, detail, tone } = describeNotification(notification, context);
  // The inspection that causes a `conflict` never becomes `lastInspection`.
  const findingLines =
    lastInspection && kind !== 'conflict' ? formatFindingLines(lastInspection, context) : [];
  const description = [joinPhrases([projectName, location]), ...findingLines].join('\n');
  return {
    subject: title,
    heading: title,
    paragraphs: [],
    items: [{ label: detail, description, tone }],
    action: { label: `Open ${scaffoldRef}`, url: getScaffoldUrl(notification, context) },
  };
}

function createListContent(
  notifications: EmailedNotification[],
  groups: NotificationGroup[],
  context: EmailContext,
): EmailContent {
  const totalCount = groups.reduce((sum, group) => sum + group.totalCount, 0);
  const heading = describeNotificationCounts(groups);
  return {
    subject: heading,
    heading,
    paragraphs:
      totalCount > notifications.length
        ? [
            `This email lists ${notifications.length} of the ${formatNumber(totalCount)}. Open Alerts to see them all.`,
          ]
        : [],
    items: notifications.map((notification) => {
      const { title, detail, tone } = describeNotification(notification, context);
      return {
        label: title,
        description: `${joinPhrases([notification.projectName, notification.location])}\n${detail}`,
        tone,
        url: getScaffoldUrl(notification, context),
      };
    }),
    action: { label: 'Open Alerts', url: `${context.publicUrl}/alerts` },
  };
}

export function createNotificationEmail(
  { email, timeZone, groups }: NotificationDigest,
  publicUrl: string,
  sentAt: Date,
): AddressedEmail {
  const context = { now: sentAt.getTime(), timeZone, publicUrl };
  const notifications = groups.flatMap(({ kind, items }) =>
    items.map((item) => ({ ...item, kind, lastResult: item.lastInspection?.result ?? null })),
  );
  const content =
    notifications.length === 1 && notifications[0]
      ? createScaffoldContent(notifications[0], context)
      : createListContent(notifications, groups, context);
  return { to: email, content: { ...content, footer: FOOTER } };
}
