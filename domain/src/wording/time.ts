import { format } from 'date-fns/format';
import { DAY_MS, getLocalDate, HOUR_MS, type Instant, MINUTE_MS, toZonedDate } from '../rules/time';
import { formatCount } from './quantity';

export interface TimeContext {
  now: number;
  timeZone: string;
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'yesterday',
  0: 'today',
  1: 'tomorrow',
};

/** Formats `instant` in `timeZone` with a date-fns `pattern`. */
export function formatZonedTime(instant: Instant, timeZone: string, pattern: string): string {
  return format(toZonedDate(instant, timeZone), pattern);
}

/** Returns "Tue 5 Jan, 09:00". The year appears when `instant` is over 180 days from `now`. */
export function formatDateTime(instant: Instant, { now, timeZone }: TimeContext): string {
  const isYearAmbiguous = Math.abs(new Date(instant).getTime() - now) > 180 * DAY_MS;
  return formatZonedTime(
    instant,
    timeZone,
    isYearAmbiguous ? 'EEE d MMM yyyy, HH:mm' : 'EEE d MMM, HH:mm',
  );
}

/** Returns "today, 08:15" for yesterday, today and tomorrow, and otherwise the full date. */
export function formatRelativeDateTime(instant: Instant, context: TimeContext): string {
  const { now, timeZone } = context;
  const dayOffset =
    (Date.parse(getLocalDate(instant, timeZone)) - Date.parse(getLocalDate(now, timeZone))) /
    DAY_MS;
  const dayName = RELATIVE_DAY_NAMES[dayOffset];
  return dayName
    ? `${dayName}, ${formatZonedTime(instant, timeZone, 'HH:mm')}`
    : formatDateTime(instant, context);
}

/** Returns the two largest units, rounded down: "4 days 22 h", "9 h 59 min", "12 min". */
export function formatDuration(durationMs: number): string {
  if (durationMs < MINUTE_MS) return 'under 1 min';
  const dayCount = Math.floor(durationMs / DAY_MS);
  const hourCount = Math.floor((durationMs % DAY_MS) / HOUR_MS);
  const minuteCount = Math.floor((durationMs % HOUR_MS) / MINUTE_MS);
  return [
    dayCount > 0 && formatCount(dayCount, 'day'),
    hourCount > 0 && `${hourCount} h`,
    dayCount === 0 && minuteCount > 0 && `${minuteCount} min`,
  ]
    .filter(Boolean)
    .join(' ');
}
