import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { assertProperty, createTimeArbitrary, NOW, resultArbitrary } from '../../test/arbitraries';
import { createChecklist } from '../schemas/findings';
import { applyInspection, compareInspections, summarizeInspection } from './inspectionOrder';
import { toTimestamp } from './time';

const NEW_SCAFFOLD = { status: 'incomplete', nextDueAt: null, lastInspection: null };
const createSummary = (id, result, time) => ({ id, result, inspectedAt: toTimestamp(time) });

it('orders inspections by time, then severity, then id', () => {
  const expectedOrder = [
    createSummary('z', 'unsafe', NOW - 1),
    createSummary('y', 'safe', NOW),
    createSummary('x', 'incomplete', NOW),
    createSummary('a', 'unsafe', NOW),
    createSummary('b', 'unsafe', NOW),
  ];
  expect(expectedOrder.toReversed().sort(compareInspections)).toEqual(expectedOrder);
});

it('summarises the unticked items and shortens comments between code points', () => {
  const checklist = { ...createChecklist(true), access: false, ties: false };
  expect(summarizeInspection({ checklist, comments: '🚧'.repeat(161) })).toMatchObject({
    untickedItems: ['ties', 'access'],
    comments: `${'🚧'.repeat(159)}…`,
  });
});

describe('applyInspection', () => {
  const inspection = createSummary('a', 'safe', NOW);

  it('clears an expiry only with a later inspection', () => {
    const scaffold = { ...applyInspection(NEW_SCAFFOLD, inspection, 7), status: 'expired' };
    expect(applyInspection(scaffold, inspection, 7)).toBe(scaffold);
    expect(applyInspection(scaffold, createSummary('b', 'safe', NOW + 1), 1)).toMatchObject({
      status: 'safe',
      nextDueAt: '2027-01-05T09:00:00.001Z',
    });
  });

  it('leaves a dismantled scaffold unchanged', () => {
    const scaffold = { ...NEW_SCAFFOLD, status: 'dismantled' };
    expect(applyInspection(scaffold, inspection, 7)).toBe(scaffold);
  });

  it('gives the same scaffold for every arrival order, repeats included', () => {
    const inspectionArbitrary = fc.record({
      id: fc.uuid(),
      result: resultArbitrary,
      inspectedAt: createTimeArbitrary(1).map(toTimestamp),
      intervalDays: fc.integer({ min: 1, max: 30 }),
    });
    const arrivalOrdersArbitrary = fc
      .uniqueArray(inspectionArbitrary, { selector: ({ id }) => id })
      .chain((items) =>
        fc.tuple(
          fc.constant(items),
          fc.shuffledSubarray([...items, ...items], { minLength: 2 * items.length }),
        ),
      );
    const applyAll = (items) =>
      items.reduce(
        (scaffold, item) => applyInspection(scaffold, item, item.intervalDays),
        NEW_SCAFFOLD,
      );

    assertProperty(arrivalOrdersArbitrary, ([firstOrder, secondOrder]) => {
      expect(applyAll(secondOrder)).toEqual(applyAll(firstOrder));
    });
  });
});
