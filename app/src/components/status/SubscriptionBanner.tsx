import { formatCount } from '@putlog/domain';
import type { ReactNode } from 'react';
import { selectCompany, selectIsManager, selectWriteAccess, useAppSelector } from '../../store';
import { Banner } from '../ui/Banner';
import type { ButtonProps } from '../ui/Button';

function useBillingAction(label: string): ButtonProps | undefined {
  return useAppSelector(selectIsManager) ? { label, to: { screen: 'Billing' } } : undefined;
}

/** Appears only while the company cannot save. */
export function ReadOnlyBanner(): ReactNode {
  const { isAllowed } = useAppSelector(selectWriteAccess);
  const action = useBillingAction('Subscribe');
  return (
    !isAllowed && (
      <Banner
        icon="lock-closed"
        title="Subscription needed"
        message={
          action ? 'Putlog is read-only.' : 'Putlog is read-only until a manager subscribes.'
        }
        action={action}
      />
    )
  );
}

/** The days left of the trial or grace period, and then the read-only notice. */
export function SubscriptionBanner(): ReactNode {
  const { isAllowed, remainingDays } = useAppSelector(selectWriteAccess);
  const isTrial = useAppSelector(selectCompany)?.subState === 'trial';
  const action = useBillingAction(isTrial ? 'Subscribe' : 'Pay now');
  if (!isAllowed) return <ReadOnlyBanner />;
  return (
    remainingDays !== null && (
      <Banner
        icon="hourglass-outline"
        title={`${isTrial ? 'Free trial' : 'Payment overdue'}: ${formatCount(remainingDays, 'day')} left`}
        action={action}
      />
    )
  );
}
