import { formatZonedTime, getLocalDateStart, isValidTimeZone } from '@putlog/domain';

jest.mock('react-native-get-random-values', () => ({}));

let systemTimeZone;
let nativeDeviceClock;

// Reduces Intl to what Hermes offers, with a DateTimeFormat that only reports the system's zone.
beforeAll(() => {
  const { Collator, NumberFormat, getCanonicalLocales } = Intl;
  delete NumberFormat.prototype.formatToParts;
  class DateTimeFormat {
    resolvedOptions = () => ({ timeZone: systemTimeZone });
  }
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  require('./polyfills');
  ({ nativeDeviceClock } = require('./nativeDeviceClock'));
});

it.each([
  ['2027-03-22T09:00Z', 'Europe/London', '03-22 09:00'],
  ['2027-03-29T09:00Z', 'Europe/London', '03-29 10:00'],
  ['2027-01-15T09:00Z', 'America/St_Johns', '01-15 05:30'],
  ['2027-01-15T09:00Z', 'Asia/Kolkata', '01-15 14:30'],
  ['2027-01-15T09:00Z', 'Asia/Calcutta', '01-15 14:30'],
  ['2027-01-15T12:00Z', 'Pacific/Chatham', '01-16 01:45'],
  ['2027-07-15T09:00Z', 'Antarctica/Troll', '07-15 11:00'],
  ['2027-07-15T09:00Z', 'UTC', '07-15 09:00'],
])('formats %s in %s as %s', (instant, timeZone, expectedText) => {
  expect(isValidTimeZone(timeZone)).toBe(true);
  expect(formatZonedTime(instant, timeZone, 'MM-dd HH:mm')).toBe(expectedText);
});

it('finds the start of a local date', () => {
  expect(getLocalDateStart('2027-06-10', 'Europe/London')).toBe(Date.parse('2027-06-09T23:00Z'));
});

it.each([
  ['Europe/Warsaw', 'Europe/Warsaw'],
  ['GMT+0100', 'Europe/London'],
])('reports the system zone %s as %s', (timeZone, expectedTimeZone) => {
  systemTimeZone = timeZone;
  expect(nativeDeviceClock.getTimeZone()).toBe(expectedTimeZone);
});
