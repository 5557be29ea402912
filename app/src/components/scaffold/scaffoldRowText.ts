import {
  DO_NOT_USE_LABEL,
  formatDateTime,
  formatDuration,
  formatRelativeDateTime,
  isUseProhibited,
  joinPhrases,
  preventLineBreaks,
  type TimeContext,
} from '@putlog/domain';
import type { ScaffoldItem } from '../../store';

/** Returns the due line of a list row, such as "Due in 10 h" or "Overdue by 1 day 3 h". */
export function getDueText({ scaffold, assessment }: ScaffoldItem, context: TimeContext): string {
  if (scaffold.dismantledAt !== null)
    return `Dismantled ${formatDateTime(scaffold.dismantledAt, context)}`;
  if (scaffold.nextDueAt === null) return 'Not inspected yet';
  const remainingMs = Date.parse(scaffold.nextDueAt) - context.now;
  const duration = preventLineBreaks(formatDuration(Math.abs(remainingMs)));
  if (assessment.status === 'expired') return `Overdue by ${duration}`;
  return assessment.isExpiring
    ? `Due in ${duration}`
    : `Due ${formatDateTime(scaffold.nextDueAt, context)}`;
}

/** Returns the last line of a scaffold card, which starts with "Do not use" where that applies. */
export function getCardText(item: ScaffoldItem, context: TimeContext): string {
  const {
    scaffold: { lastInspection },
    assessment: { status },
  } = item;
  const dueText = getDueText(item, context);
  if (!isUseProhibited(status)) return dueText;
  const detail =
    status === 'unsafe' && lastInspection
      ? `since ${formatRelativeDateTime(lastInspection.inspectedAt, context)}`
      : dueText.replace(/^./, (initial) => initial.toLowerCase());
  return joinPhrases([DO_NOT_USE_LABEL, detail]);
}
