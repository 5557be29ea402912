import { type DateRange, formatZonedTime, type Instant } from '@putlog/domain';

export const NOT_RECORDED_LABEL = 'Not recorded';
export const TIME_ADJUSTED_LABEL = 'Time adjusted';
export const CURRENT_STATUS_NOTICE =
  'A result applies at the time of inspection. Scan the tag for the current status.';

export function formatTickState(isTicked: boolean): string {
  return isTicked ? 'Ticked' : 'Not ticked';
}

/** Returns "Thu 7 Jan 2027, 09:00". */
export function formatDocumentTime(instant: Instant, timeZone: string): string {
  return formatZonedTime(instant, timeZone, 'EEE d MMM yyyy, HH:mm');
}

/** Returns "Europe/London (GMT+1)". */
export function formatTimeZone(instant: Instant, timeZone: string): string {
  return `${timeZone} (${formatZonedTime(instant, timeZone, 'O')})`;
}

export function formatPeriod({ from, to }: DateRange): string {
  const [start, end] = [from, to].map((date) => date && formatZonedTime(date, 'UTC', 'd MMM yyyy'));
  if (start && end) return start === end ? start : `${start} to ${end}`;
  if (start) return `From ${start}`;
  return end ? `Up to ${end}` : 'All dates';
}
