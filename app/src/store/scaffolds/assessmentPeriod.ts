import { HOUR_MS, type Scaffold } from '@putlog/domain';
import { selectAssessmentContext } from '../clock/timeSelectors';
import { createStableSelector } from '../createStableSelector';
import { findPartitionIndex } from './findPartitionIndex';
import { selectScaffoldsByDueTime } from './scaffoldSelectors';

function getDueTime(scaffold: Scaffold | undefined): number {
  return scaffold?.nextDueAt ? Date.parse(scaffold.nextDueAt) : Infinity;
}

/**
 * The period around `now`, `startsAt` included and `endsAt` excluded, in which no scaffold starts
 * expiring or expires. Lists are assessed once per period instead of once per clock tick.
 */
export const selectAssessmentPeriod = createStableSelector(
  [selectScaffoldsByDueTime, selectAssessmentContext],
  (scaffolds, { now, reminderHours }) => {
    const period = { startsAt: 0, endsAt: Infinity };
    // A scaffold starts expiring `reminderHours` before its due time, and expires 1 ms after it.
    for (const offsetMs of [-reminderHours * HOUR_MS, 1]) {
      const index = findPartitionIndex(scaffolds, (row) => getDueTime(row) + offsetMs <= now);
      if (index > 0) {
        period.startsAt = Math.max(period.startsAt, getDueTime(scaffolds[index - 1]) + offsetMs);
      }
      period.endsAt = Math.min(period.endsAt, getDueTime(scaffolds[index]) + offsetMs);
    }
    return period;
  },
);

/** Gives each scaffold in service the assessment that it has now. */
export const selectPeriodAssessmentContext = createStableSelector(
  [selectAssessmentContext, selectAssessmentPeriod],
  (context, { startsAt }) => ({ ...context, now: startsAt }),
);
