import { isUseProhibited } from '../rules/scaffoldStatus';
import type { NotificationKind, ScaffoldNotification } from '../schemas/notification';
import { DO_NOT_USE_LABEL, STATUS_LABELS } from './labels';
import { joinPhrases } from './phrases';
import { formatCount } from './quantity';
import { formatDateTime, type TimeContext } from './time';

export const RESCAN_INSTRUCTION =
  'Its tag may now be on another scaffold. Scan the tag and inspect again.';

interface NotificationWording {
  tone: 'danger' | 'warning';
  /** Follows the scaffold's reference, or the count "1 scaffold". */
  singularPredicate: string;
  pluralPredicate: string;
  formatDetail: (dueTime: string) => string;
}

const WORDING_BY_KIND: Record<NotificationKind, NotificationWording> = {
  upcoming: {
    tone: 'warning',
    singularPredicate: 'is due for inspection',
    pluralPredicate: 'are due for inspection',
    formatDetail: (dueTime) => `Inspect by ${dueTime}.`,
  },
  expired: {
    tone: 'danger',
    singularPredicate: 'has expired',
    pluralPredicate: 'have expired',
    formatDetail: (dueTime) => `${DO_NOT_USE_LABEL}. Was due ${dueTime}.`,
  },
  unsafe: {
    tone: 'danger',
    singularPredicate: 'was marked Unsafe',
    pluralPredicate: 'were marked Unsafe',
    formatDetail: () => `${DO_NOT_USE_LABEL} until passed as Safe.`,
  },
  conflict: {
    tone: 'danger',
    singularPredicate: 'was inspected after dismantling',
    pluralPredicate: 'were inspected after dismantling',
    formatDetail: () => RESCAN_INSTRUCTION,
  },
};

export type NotificationFields = Omit<ScaffoldNotification, 'id' | 'sentAt' | 'readAt'>;

interface NotificationDescription {
  tone: NotificationWording['tone'] | 'neutral';
  title: string;
  detail: string;
  /** The project name and `detail` on one line. */
  body: string;
}

function describeDetail(
  { kind, dueAt, lastResult, dismantledAt }: NotificationFields,
  context: TimeContext,
): Pick<NotificationDescription, 'tone' | 'detail'> {
  // A `conflict` always refers to a dismantled scaffold, and still requires a new scan.
  if (dismantledAt && kind !== 'conflict') {
    return { tone: 'neutral', detail: 'It has since been dismantled.' };
  }
  const { tone, formatDetail } = WORDING_BY_KIND[kind];
  const detail = formatDetail(formatDateTime(dueAt, context));
  if (kind === 'upcoming' && lastResult && isUseProhibited(lastResult)) {
    return {
      tone: 'danger',
      detail: `${DO_NOT_USE_LABEL}. It is ${STATUS_LABELS[lastResult]}. ${detail}`,
    };
  }
  return { tone, detail };
}

export function describeNotification(
  notification: NotificationFields,
  context: TimeContext,
): NotificationDescription {
  const { kind, scaffoldRef, projectName } = notification;
  const { tone, detail } = describeDetail(notification, context);
  return {
    tone,
    title: `${scaffoldRef} ${WORDING_BY_KIND[kind].singularPredicate}`,
    detail,
    body: joinPhrases([projectName, detail]),
  };
}

/** Returns, for example, "3 scaffolds have expired and 1 scaffold is due for inspection". */
export function describeNotificationCounts(
  counts: { kind: NotificationKind; totalCount: number }[],
): string {
  return counts
    .map(({ kind, totalCount }) => {
      const { singularPredicate, pluralPredicate } = WORDING_BY_KIND[kind];
      const predicate = totalCount === 1 ? singularPredicate : pluralPredicate;
      return `${formatCount(totalCount, 'scaffold')} ${predicate}`;
    })
    .join(' and ');
}
