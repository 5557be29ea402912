import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty, createTimeArbitrary, NOW } from '../../test/arbitraries';
import { SCAFFOLD_STATUSES } from '../schemas/scaffold';
import { assessScaffold, isUseProhibited, SCAFFOLD_FILTERS } from './scaffoldStatus';
import { DAY_MS, toTimestamp } from './time';

const CONTEXT = { now: NOW, reminderHours: 24, isClockUnreliable: false };
const createScaffold = (status, dueTime) => ({
  status,
  nextDueAt: toTimestamp(dueTime),
  lastInspection: { result: status },
});

it.each([
  ['safe', DAY_MS + 1, 'safe', 'current', ['current']],
  ['safe', DAY_MS, 'safe', 'expiring', ['attention', 'expiring']],
  ['safe', 1, 'safe', 'expiring', ['attention', 'expiring']],
  ['safe', -1, 'expired', 'overdue', ['attention', 'overdue']],
  ['unsafe', 1, 'unsafe', 'unsafe', ['attention', 'expiring', 'unsafe']],
  ['unsafe', -1, 'expired', 'unsafe', ['attention', 'overdue', 'unsafe']],
  ['incomplete', 2 * DAY_MS, 'incomplete', 'incomplete', ['attention', 'incomplete']],
  ['incomplete', -1, 'expired', 'overdue', ['attention', 'overdue']],
  ['dismantled', -1, 'dismantled', 'dismantled', []],
])(
  'assesses %s, due in %i ms, as %s in the category %s',
  (storedStatus, remainingMs, status, category, expectedFilters) => {
    const assessment = assessScaffold(createScaffold(storedStatus, NOW + remainingMs), CONTEXT);
    expect(assessment).toMatchObject({ status, category });
    expect(
      Object.keys(SCAFFOLD_FILTERS).filter((name) => SCAFFOLD_FILTERS[name](assessment)),
    ).toEqual(expectedFilters);
  },
);

it('never expires a scaffold that has not been inspected', () => {
  const scaffold = { status: 'incomplete', nextDueAt: null, lastInspection: null };
  expect(assessScaffold(scaffold, CONTEXT)).toEqual({
    status: 'incomplete',
    category: 'incomplete',
    isExpiring: false,
  });
});

it('reads Safe only when it is stored as safe, is not past due and the clock is reliable', () => {
  assertProperty(
    fc.constantFrom(...SCAFFOLD_STATUSES),
    createTimeArbitrary(2),
    fc.boolean(),
    (storedStatus, dueTime, isClockUnreliable) => {
      const { status } = assessScaffold(createScaffold(storedStatus, dueTime), {
        ...CONTEXT,
        isClockUnreliable,
      });
      expect(status === 'safe').toBe(
        storedStatus === 'safe' && dueTime >= NOW && !isClockUnreliable,
      );
    },
  );
});

it('prohibits the use of incomplete, unsafe and expired scaffolds', () => {
  expect(SCAFFOLD_STATUSES.filter(isUseProhibited)).toEqual(['incomplete', 'unsafe', 'expired']);
});
