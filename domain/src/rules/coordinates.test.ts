import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty } from '../../test/arbitraries';
import { formatCoordinates, parseCoordinates } from './coordinates';

const matchCoordinates = (lat, lng) => ({
  lat: expect.closeTo(lat, 4),
  lng: expect.closeTo(lng, 4),
});

it.each([
  '51.5075, -0.1275',
  ' (51.5075,-0.1275) ',
  '51.5075\t\u22120.1275',
  '51,5075; -0,1275',
  '51,5075, -0,1275',
  '51.5075° n, 0.1275° w',
  `51°30'27"N 0°07'39"W`,
  '51° 30.45′ N, 0° 7.65′ W',
])('parses %j', (input) => {
  expect(parseCoordinates(input)).toEqual(matchCoordinates(51.5075, -0.1275));
});

it.each(['', 'London', '51.5075', '91, 0', '0, -181', '1, 2, 3'])(
  'returns null for %j',
  (input) => {
    expect(parseCoordinates(input)).toBeNull();
  },
);

it('parses whatever it formats', () => {
  const createAngleArbitrary = (max) => fc.double({ min: -max, max, noNaN: true });
  assertProperty(createAngleArbitrary(90), createAngleArbitrary(180), (lat, lng) => {
    expect(parseCoordinates(formatCoordinates({ lat, lng }))).toEqual(matchCoordinates(lat, lng));
  });
});

it('formats zero, and returns null for a missing coordinate', () => {
  expect(formatCoordinates({ lat: 51.5, lng: 0 })).toBe('51.50000, 0.00000');
  expect(formatCoordinates({ lat: 51.5, lng: null })).toBeNull();
});
