import fc from 'fast-check';
import { INSPECTION_RESULTS } from '../src';

export const NOW = Date.parse('2027-01-04T09:00:00Z');

export const resultArbitrary = fc.constantFrom(...INSPECTION_RESULTS);

/** Epoch milliseconds at most `rangeMs` from NOW. */
export function createTimeArbitrary(rangeMs) {
  return fc.integer({ min: NOW - rangeMs, max: NOW + rangeMs });
}

/** Checks a property with a fixed seed. The arguments are those of `fc.property`. */
export function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: 1, numRuns: 300 });
}
