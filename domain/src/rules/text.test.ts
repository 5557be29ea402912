import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty } from '../../test/arbitraries';
import {
  createReferenceMatcher,
  createSearchMatcher,
  getReferenceKey,
  normalizeSearchText,
  sortNaturally,
  truncateText,
} from './text';

it('ignores case, outer spaces and Unicode form in a reference, but not accents', () => {
  expect(getReferenceKey(' GERU\u0308ST 1 ')).toBe(getReferenceKey('Gerüst 1'));
  expect(getReferenceKey('Gerust 1')).not.toBe(getReferenceKey('Gerüst 1'));
});

it.each([
  ['', true],
  ['  CAFE   john ', true],
  ["john's", true],
  ['st johns', true],
  ['1a', true],
  ['1/a', true],
  ['2/3', true],
  ['23', false],
  ['c/a', false],
  ['s-01', true],
  ['100%', true],
  ['🚧', true],
  ['c_fe', false],
  ['.*', false],
  ['cafe tower', false],
])('matches the query %j: %s', (query, isMatchExpected) => {
  const text = normalizeSearchText('St. John’s Café S–01 1/A 2/3 100% 🚧');
  expect(createSearchMatcher(query)(text)).toBe(isMatchExpected);
});

it.each(['s1', 'S01', ' s-1 ', 's 001'])(
  'matches only S-01 and S1 for the reference %j',
  (query) => {
    const references = ['S-01', 'S1 North', 'S-10', 'LS-01', 'T-01'];
    const isMatch = createReferenceMatcher(query);
    expect(references.filter((reference) => isMatch(normalizeSearchText(reference)))).toEqual([
      'S-01',
      'S1 North',
    ]);
  },
);

it('sorts references by the value of their numbers', () => {
  assertProperty(fc.array(fc.nat()), (numbers) => {
    const getReference = (number) => `${number % 2 ? 'S' : 's'}-${number}`;
    expect(sortNaturally(numbers, getReference)).toEqual(
      numbers.toSorted((left, right) => left - right),
    );
  });
});

it('truncates to maxLength code points without splitting one', () => {
  assertProperty(
    fc.string({ unit: 'binary' }),
    fc.integer({ min: 1, max: 12 }),
    (text, maxLength) => {
      const truncatedText = truncateText(text, maxLength);
      expect([...truncatedText]).toHaveLength(Math.min([...text].length, maxLength));
      expect(truncatedText.isWellFormed()).toBe(true);
    },
  );
});
