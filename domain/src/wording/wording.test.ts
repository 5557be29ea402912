import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/time';
import { formatCount } from './quantity';
import { formatDuration, formatRelativeDateTime } from './time';

it.each([
  [0, '0 scaffolds'],
  [1, '1 scaffold'],
  [1200, '1,200 scaffolds'],
])('formats the count %i as %s', (count, expectedText) => {
  expect(formatCount(count, 'scaffold')).toBe(expectedText);
});

it.each([
  [MINUTE_MS - 1, 'under 1 min'],
  [12 * MINUTE_MS, '12 min'],
  [HOUR_MS, '1 h'],
  [10 * HOUR_MS - 1, '9 h 59 min'],
  [DAY_MS + MINUTE_MS, '1 day'],
  [5 * DAY_MS - 1, '4 days 23 h'],
])('formats the duration %i ms as %s', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

it.each([
  ['2027-06-09T22:59:00Z', 'yesterday, 23:59'],
  ['2027-06-09T23:00:00Z', 'today, 00:00'],
  ['2027-06-11T22:59:00Z', 'tomorrow, 23:59'],
  ['2027-06-11T23:00:00Z', 'Sat 12 Jun, 00:00'],
  ['2026-06-10T08:00:00Z', 'Wed 10 Jun 2026, 09:00'],
])("formats %s in the company's time zone as %s", (instant, expectedText) => {
  const context = { now: Date.parse('2027-06-10T08:00:00Z'), timeZone: 'Europe/London' };
  expect(formatRelativeDateTime(instant, context)).toBe(expectedText);
});
