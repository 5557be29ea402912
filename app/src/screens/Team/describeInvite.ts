import {
  formatRelativeDateTime,
  type Invite,
  joinPhrases,
  ROLE_LABELS,
  type TimeContext,
} from '@putlog/domain';

export function describeInvite(
  { role, isExpired, expiresAt }: Invite,
  timeContext: TimeContext,
): string {
  return joinPhrases([
    ROLE_LABELS[role],
    isExpired ? 'link expired' : `join by ${formatRelativeDateTime(expiresAt, timeContext)}`,
  ]);
}
