import type { NotificationKind, ScaffoldNotification } from '../schemas/notification';
import { DO_NOT_USE_LABEL } from './labels';
import { joinPhrases } from './phrases';
import { formatCount } from './quantity';
import { formatDateTime, type TimeContext } from './time';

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
    formatDetail: (dueTime) => `${DO_NOT_USE_LABEL}. Due ${dueTime}.`,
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
    formatDetail: () => 'Its tag may now be on another scaffold. Scan the tag and inspect again.',
  },
};

interface NotificationDescription {
  tone: NotificationWording['tone'];
  title: string;
  detail: string;
  /** The project name and `detail` on one line. */
  body: string;
}

export function describeNotification(
  {
    kind,
    scaffoldRef,
    projectName,
    dueAt,
  }: Pick<ScaffoldNotification, 'kind' | 'scaffoldRef' | 'projectName' | 'dueAt'>,
  context: TimeContext,
): NotificationDescription {
  const { tone, singularPredicate, formatDetail } = WORDING_BY_KIND[kind];
  const detail = formatDetail(formatDateTime(dueAt, context));
  return {
    tone,
    title: `${scaffoldRef} ${singularPredicate}`,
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
