import type { Scaffold, ScaffoldStatus } from '../schemas/scaffold';
import { HOUR_MS } from './time';

/** `unconfirmed` replaces `safe` while the device clock is unreliable. */
export type DisplayStatus = ScaffoldStatus | 'unconfirmed';

/** Mutually exclusive groups, in the order in which lists show them. */
export const SCAFFOLD_CATEGORIES = [
  'unsafe',
  'overdue',
  'expiring',
  'incomplete',
  'unconfirmed',
  'current',
  'dismantled',
] as const;
export type ScaffoldCategory = (typeof SCAFFOLD_CATEGORIES)[number];

export interface AssessmentContext {
  now: number;
  reminderHours: number;
  isClockUnreliable: boolean;
}

export interface ScaffoldAssessment {
  status: DisplayStatus;
  /** An expired scaffold whose last result was Unsafe has the category `unsafe`. */
  category: ScaffoldCategory;
  isExpiring: boolean;
}

export function getEffectiveStatus(
  { status, nextDueAt }: Pick<Scaffold, 'status' | 'nextDueAt'>,
  now: number,
): ScaffoldStatus {
  const isPastDue = nextDueAt !== null && now > Date.parse(nextDueAt);
  return status !== 'dismantled' && isPastDue ? 'expired' : status;
}

export function assessScaffold(
  scaffold: Pick<Scaffold, 'status' | 'nextDueAt' | 'lastInspection'>,
  { now, reminderHours, isClockUnreliable }: AssessmentContext,
): ScaffoldAssessment {
  const status = getEffectiveStatus(scaffold, now);
  if (status === 'dismantled') return { status, category: status, isExpiring: false };
  if (status === 'expired') {
    const category = scaffold.lastInspection?.result === 'unsafe' ? 'unsafe' : 'overdue';
    return { status, category, isExpiring: false };
  }
  const remainingMs = scaffold.nextDueAt === null ? 0 : Date.parse(scaffold.nextDueAt) - now;
  const isExpiring = remainingMs > 0 && remainingMs <= reminderHours * HOUR_MS;
  if (status !== 'safe') return { status, category: status, isExpiring };
  if (isClockUnreliable) return { status: 'unconfirmed', category: 'unconfirmed', isExpiring };
  return { status, category: isExpiring ? 'expiring' : 'current', isExpiring };
}

/** Filters overlap: an Unsafe scaffold can also be overdue or expiring. */
export const SCAFFOLD_FILTERS = {
  attention: ({ category }) => category !== 'current' && category !== 'dismantled',
  overdue: ({ status }) => status === 'expired',
  expiring: ({ isExpiring }) => isExpiring,
  current: ({ category }) => category === 'current',
  unsafe: ({ category }) => category === 'unsafe',
  incomplete: ({ category }) => category === 'incomplete',
} satisfies Record<string, (assessment: ScaffoldAssessment) => boolean>;
export type ScaffoldFilter = keyof typeof SCAFFOLD_FILTERS;

export function isUseProhibited(status: DisplayStatus): boolean {
  return status === 'unsafe' || status === 'incomplete' || status === 'expired';
}
