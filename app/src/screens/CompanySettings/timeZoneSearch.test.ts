import { expect, it } from 'vitest';
import { getTimeZoneLabel, searchTimeZones } from './timeZoneSearch';

it.each([
  [' london ', 'Europe/London'],
  ['Glasgow', 'Europe/London'],
  ['India', 'Asia/Kolkata'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['new zea', 'Pacific/Auckland'],
  ['America/New_York', 'America/New_York'],
])('finds %j as %s', (query, expectedTimeZone) => {
  expect(searchTimeZones(query)[0]).toBe(expectedTimeZone);
});

it('lists every zone of a country, and none for an unknown name', () => {
  expect(searchTimeZones('Australia')).toEqual(
    expect.arrayContaining(['Australia/Perth', 'Australia/Sydney']),
  );
  expect(searchTimeZones('Atlantis')).toEqual([]);
});

it('labels a zone by its city and, where listed, its country', () => {
  expect(['America/New_York', 'UTC'].map(getTimeZoneLabel)).toEqual([
    'New York, United States',
    'UTC',
  ]);
});
