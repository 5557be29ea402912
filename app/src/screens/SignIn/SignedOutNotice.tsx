import { formatCount } from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatUnsentUnsafeWarning } from '../../components/status/syncText';
import { Banner } from '../../components/ui/Banner';
import { selectSession, useAppSelector } from '../../store';

const TITLES_BY_REASON = {
  requested: 'You have signed out',
  expired: 'You have been signed out',
  deactivated: 'Your account has been deactivated',
};

/** Explains a sign-out that the user did not ask for, or that left inspections unsent. */
export function SignedOutNotice(): ReactNode {
  const session = useAppSelector(selectSession);
  if (session.status !== 'signedOut' || session.notice === null) return null;
  const { reason, unsentCount, unsentUnsafeCount } = session.notice;
  if (reason === 'requested' && unsentCount === 0) return null;
  const instruction =
    reason === 'deactivated'
      ? 'Ask a manager to reactivate your account, then sign in here'
      : 'Sign in again';
  return (
    <Banner
      tone={unsentUnsafeCount > 0 ? 'danger' : 'primary'}
      title={TITLES_BY_REASON[reason]}
      message={
        unsentCount > 0
          ? `This device holds ${formatCount(unsentCount, 'unsent inspection')}. ${instruction} to send ${unsentCount === 1 ? 'it' : 'them'}. ${formatUnsentUnsafeWarning(unsentUnsafeCount)}`.trim()
          : `${instruction}.`
      }
    />
  );
}
