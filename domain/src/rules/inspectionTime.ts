import type { InspectionRequest } from '../schemas/inspection';
import type { Scaffold } from '../schemas/scaffold';
import { CLOCK_TOLERANCE_MS, type ClockState } from './clock';
import { DAY_MS, toTimestamp } from './time';

type ReportedTime = Pick<InspectionRequest, 'inspectedAt' | 'lastServerTime' | 'isClockUnreliable'>;

/**
 * Returns the time fields of an inspection saved at `clock.now`. `inspectedAt` follows the
 * inspection that the author saw, even when a slow response has just moved the clock back.
 */
export function getReportedTime(
  clock: ClockState,
  { lastInspection }: Pick<Scaffold, 'lastInspection'>,
): ReportedTime {
  const earliestTime = lastInspection ? Date.parse(lastInspection.inspectedAt) + 1 : 0;
  return {
    inspectedAt: toTimestamp(Math.max(clock.now, earliestTime)),
    lastServerTime: clock.lastServerTime === null ? null : toTimestamp(clock.lastServerTime),
    isClockUnreliable: clock.isClockUnreliable,
  };
}

/**
 * Returns the time at which an inspection counts. When the true time is unknown, Safe takes the
 * earliest possible time and other results the latest, so that a clock error never yields Safe.
 */
export function resolveInspectionTime(
  request: ReportedTime & Pick<InspectionRequest, 'result' | 'sentAt'>,
  receivedAt: number,
  scaffoldCreatedAt: number,
): { inspectedAt: string; isTimeAdjusted: boolean } {
  const reportedAt = Date.parse(request.inspectedAt);
  const clockErrorMs = request.sentAt ? Math.abs(Date.parse(request.sentAt) - receivedAt) : 0;
  const isTimeAdjusted =
    request.isClockUnreliable ||
    clockErrorMs > CLOCK_TOLERANCE_MS ||
    reportedAt > receivedAt + CLOCK_TOLERANCE_MS;
  const earliestTime = request.lastServerTime
    ? Date.parse(request.lastServerTime)
    : scaffoldCreatedAt;
  const adjustedTime = request.result === 'safe' ? earliestTime : receivedAt;
  return {
    inspectedAt: toTimestamp(Math.min(isTimeAdjusted ? adjustedTime : reportedAt, receivedAt)),
    isTimeAdjusted,
  };
}

/** Adds exact hours, so a daylight saving change moves the local due time by one hour. */
export function getNextDueAt(inspectedAt: string, intervalDays: number): string {
  return toTimestamp(Date.parse(inspectedAt) + intervalDays * DAY_MS);
}
