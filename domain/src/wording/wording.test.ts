import { expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/time';
import { describeNotification } from './notification';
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

it.each([
  ['expired', false, 'danger', 'Do not use. Was due Thu 14 Jan, 09:00.'],
  ['upcoming', false, 'danger', 'Do not use. It is Unsafe. Inspect by Thu 14 Jan, 09:00.'],
  ['upcoming', true, 'neutral', 'It has since been dismantled.'],
  ['expired', true, 'neutral', 'It has since been dismantled.'],
  ['unsafe', true, 'neutral', 'It has since been dismantled.'],
  ['conflict', true, 'danger', expect.stringContaining('Scan the tag and inspect again.')],
])(
  'describes the notification kind %s when isDismantled is %s',
  (kind, isDismantled, tone, detail) => {
    const dueAt = '2027-01-14T09:00:00.000Z';
    const notification = {
      kind,
      dueAt,
      lastResult: 'unsafe',
      dismantledAt: isDismantled ? dueAt : null,
    };
    const context = { now: Date.parse(dueAt), timeZone: 'UTC' };
    expect(describeNotification(notification, context)).toMatchObject({ tone, detail });
  },
);
