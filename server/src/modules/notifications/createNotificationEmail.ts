import {
  describeNotification,
  describeNotificationCounts,
  formatNumber,
  type NotificationKind,
  type ScaffoldNotification,
} from '@putlog/domain';
import type { AddressedEmail } from '../email/EmailContent';

interface NotificationGroup {
  kind: NotificationKind;
  /** Exceeds the length of `items` when the list is truncated. */
  totalCount: number;
  items: Pick<ScaffoldNotification, 'scaffoldId' | 'scaffoldRef' | 'projectName' | 'dueAt'>[];
}

/** One user's new notifications, grouped by kind. */
export interface NotificationDigest extends Record<string, unknown> {
  email: string;
  timeZone: string;
  groups: NotificationGroup[];
}

export function createNotificationEmail(
  { email, timeZone, groups }: NotificationDigest,
  publicUrl: string,
  sentAt: Date,
): AddressedEmail {
  const timeContext = { now: sentAt.getTime(), timeZone };
  const items = groups.flatMap((group) =>
    group.items.map((item) => {
      const { title, body, tone } = describeNotification(
        { ...item, kind: group.kind },
        timeContext,
      );
      return {
        label: title,
        description: body,
        tone,
        url: `${publicUrl}/scaffolds/${item.scaffoldId}`,
      };
    }),
  );
  const totalCount = groups.reduce((sum, group) => sum + group.totalCount, 0);
  const heading =
    totalCount === 1 && items[0] ? items[0].label : describeNotificationCounts(groups);
  return {
    to: email,
    content: {
      subject: heading,
      heading,
      paragraphs:
        totalCount > items.length
          ? [
              `This email lists ${items.length} of the ${formatNumber(totalCount)}. Open Alerts to see them all.`,
            ]
          : [],
      items,
      action: { label: 'Open Alerts', url: `${publicUrl}/alerts` },
      footer: 'To choose which emails you get, open Settings in Putlog, then Notifications.',
    },
  };
}
