import { TZDateMini, tzOffset } from '@date-fns/tz';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DEFAULT_TIME_ZONE = 'Europe/London';

/** An ISO 8601 string, epoch milliseconds or a Date. */
export type Instant = string | number | Date;

export function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

/** Returns a Date whose getters read in `timeZone`. */
export function toZonedDate(instant: Instant, timeZone: string): Date {
  return new TZDateMini(new Date(instant).getTime(), timeZone);
}

/** Returns the wall-clock time of `instant` in `timeZone` as `YYYY-MM-DDTHH:mm`. */
export function getLocalDateTime(instant: Instant, timeZone: string): string {
  const date = new Date(instant);
  return toTimestamp(date.getTime() + tzOffset(timeZone, date) * MINUTE_MS).slice(0, 16);
}

/** Returns the calendar date of `instant` in `timeZone` as `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toTimestamp(Date.parse(localDate) + dayCount * DAY_MS).slice(0, 10);
}

/** Returns the first instant of `localDate` in `timeZone`, in epoch milliseconds. */
export function getLocalDateStart(localDate: string, timeZone: string): number {
  const date = new Date(localDate);
  return new TZDateMini(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    timeZone,
  ).getTime();
}

export function isValidTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}
