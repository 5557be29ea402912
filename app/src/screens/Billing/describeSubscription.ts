import {
  type Company,
  DAY_MS,
  formatCount,
  formatDateTime,
  getWriteAccess,
  GRACE_PERIOD_DAYS,
  type TimeContext,
  TRIAL_DAYS,
} from '@putlog/domain';
import type { IconName } from '../../components/ui/Icon';

export interface SubscriptionDescription {
  icon: IconName;
  caption: string;
  title: string;
  message: string;
  /** The part of the trial or grace period that remains. */
  remainingFraction?: number;
  /** The label of the checkout button; absent when there is nothing to pay. */
  checkoutLabel?: string;
}

const READ_ONLY_CAPTIONS = {
  trial: 'Free trial ended',
  past_due: 'Payment overdue',
  expired: 'Subscription ended',
};

export function describeSubscription(
  company: Company,
  timeContext: TimeContext,
): SubscriptionDescription {
  const { subState, trialEndsAt, pastDueSince } = company;
  if (subState === 'active') {
    return {
      icon: 'checkmark-circle',
      caption: 'Subscription',
      title: 'Active',
      message: 'Your whole team has full use of Putlog.',
    };
  }

  const { remainingDays } = getWriteAccess(company, timeContext.now);
  const checkoutLabel = subState === 'past_due' ? 'Pay now' : 'Subscribe';
  if (!remainingDays) {
    return {
      icon: 'lock-closed',
      caption: READ_ONLY_CAPTIONS[subState],
      title: 'Subscription needed',
      message:
        'Your records are all here to read and download, but nobody can save. Inspections waiting on phones are sent once you pay.',
      checkoutLabel,
    };
  }

  const title = `${formatCount(remainingDays, 'day')} left`;
  if (subState === 'past_due' && pastDueSince !== null) {
    const deadline = formatDateTime(
      Date.parse(pastDueSince) + GRACE_PERIOD_DAYS * DAY_MS,
      timeContext,
    );
    return {
      icon: 'card',
      caption: 'Payment overdue',
      title,
      message: `Your last payment failed. Pay by ${deadline}, or Putlog becomes read-only.`,
      remainingFraction: remainingDays / GRACE_PERIOD_DAYS,
      checkoutLabel,
    };
  }
  return {
    icon: 'hourglass',
    caption: 'Free trial',
    title,
    message: `Ends ${formatDateTime(trialEndsAt, timeContext)}. After that, Putlog is read-only until you subscribe.`,
    remainingFraction: remainingDays / TRIAL_DAYS,
    checkoutLabel,
  };
}
