import {
  assessScaffold,
  getNaturalSortKey,
  HOUR_MS,
  INITIAL_CLOCK_STATE,
  SCAFFOLD_CATEGORIES,
  toTimestamp,
} from '@putlog/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  selectMatchingProjects,
  selectMatchingScaffoldItems,
  selectProjectScaffoldCounts,
  selectProjectScaffoldItems,
  selectScaffoldCounts,
  selectScaffoldItems,
} from '..';
import { createSnapshotState } from '../../../test/snapshot';
import { setClock } from '../clock/clockSlice';
import { rootReducer } from '../rootReducer';
import { updateSnapshotState } from '../snapshot/snapshotSlice';

const START_TIME = Date.parse('2027-01-04T09:00:00Z');

function setTime(state, offsetMs) {
  return rootReducer(state, setClock({ ...INITIAL_CLOCK_STATE, now: START_TIME + offsetMs }));
}

function createDueFields(status, dueInHours) {
  return { status, nextDueAt: toTimestamp(START_TIME + dueInHours * HOUR_MS) };
}

function getRefs(items) {
  return items.map(({ scaffold }) => scaffold.ref);
}

it('lists what assessing and sorting every scaffold at the current time would', () => {
  const createRows = (...statuses) =>
    fc.array(
      fc.tuple(fc.constantFrom(...statuses), fc.nat(60)).map((args) => createDueFields(...args)),
    );
  fc.assert(
    fc.property(
      createRows('safe', 'unsafe', 'incomplete'),
      createRows('safe', 'unsafe', 'dismantled'),
      fc.array(fc.tuple(fc.nat(60), fc.constantFrom(-1, 1)), { minLength: 1 }),
      (baseRows, changedRows, times) => {
        const baseState = createSnapshotState({ scaffolds: [...baseRows, {}] });
        const changed = createSnapshotState({ scaffolds: changedRows }).snapshot.base.scaffolds;
        const changes = changed.map((scaffold) => ({ id: scaffold.id, scaffold }));
        const state = rootReducer(baseState, updateSnapshotState({ changes }));
        const scaffolds = [...changed, ...baseState.snapshot.base.scaffolds.slice(changed.length)];
        const getSortKey = ({ scaffold, assessment }) =>
          [
            SCAFFOLD_CATEGORIES.indexOf(assessment.category),
            String(scaffold.nextDueAt),
            getNaturalSortKey(scaffold.ref),
          ].join();

        for (const [hourCount, deltaMs] of times) {
          const offsetMs = hourCount * HOUR_MS + deltaMs;
          const context = {
            now: START_TIME + offsetMs,
            reminderHours: 24,
            isClockUnreliable: false,
          };
          const expectedItems = scaffolds
            .filter(({ status }) => status !== 'dismantled')
            .map((scaffold) => ({ scaffold, assessment: assessScaffold(scaffold, context) }))
            .sort((left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1));
          expect(selectScaffoldItems(setTime(state, offsetMs))).toMatchObject(expectedItems);
        }
      },
    ),
    { seed: 20270104 },
  );
});

it('keeps the list across clock ticks, and changes only the item that expires', () => {
  const state = createSnapshotState({
    scaffolds: [createDueFields('safe', 2), createDueFields('safe', 99)],
  });
  const items = selectScaffoldItems(setTime(state, 0));
  expect(selectScaffoldItems(setTime(state, 2 * HOUR_MS))).toBe(items);

  const laterItems = selectScaffoldItems(setTime(state, 2 * HOUR_MS + 1));

  expect(laterItems[0].assessment.status).toBe('expired');
  expect(laterItems[1]).toBe(items[1]);
});

it('counts and orders the scaffolds of the company and of each project', () => {
  const scaffolds = [
    { ref: 'S-10', ...createDueFields('safe', 50) },
    { ref: 'S-2', ...createDueFields('safe', 60) },
    { ref: 'S-30', ...createDueFields('unsafe', 5) },
    { projectId: 'project-1', ...createDueFields('safe', -1) },
  ];
  const state = setTime(createSnapshotState({ projects: [{}, {}, {}], scaffolds }), 0);

  expect(getRefs(selectProjectScaffoldItems(state, 'project-0'))).toEqual(['S-30', 'S-2', 'S-10']);
  expect(selectScaffoldCounts(state)).toMatchObject({
    total: 4,
    byCategory: { unsafe: 1, overdue: 1, expiring: 0, current: 2 },
    byFilter: { attention: 2, overdue: 1, expiring: 1, current: 2 },
  });
  expect(selectProjectScaffoldCounts(state, 'project-1')).toMatchObject({
    total: 1,
    byFilter: { overdue: 1 },
  });
  expect(selectProjectScaffoldCounts(state, 'project-2').total).toBe(0);
});

it.each([
  [' gerust ', ['Gerüst 1']],
  ['north RIVER', ['Gerüst 1']],
  ['100%', ['S-01']],
  ['s-01', ['S-01']],
  ['9xd4t', ['Gerüst 1']],
  ['tag:7kso1-9xd4t', ['Gerüst 1']],
  ['.*', []],
])('searches scaffolds for %j', (query, expectedRefs) => {
  const state = createSnapshotState({
    scaffolds: [
      { ref: 'Gerüst 1', location: 'North face', currentTagCode: '7KS019XD4T' },
      { ref: 'S-01', location: '100% boarded' },
    ],
  });
  expect(getRefs(selectMatchingScaffoldItems(state, query))).toEqual(expectedRefs);
});

it.each([
  ['', ['Block 2', 'Block 10']],
  ['cafe', ['Block 10']],
  ['mill lane', ['Block 2']],
  ['null', []],
])('searches projects for %j', (query, expectedNames) => {
  const state = createSnapshotState({
    projects: [
      { name: 'Block 10', client: 'Café Homes' },
      { name: 'Block 2', address: '4 Mill Lane' },
    ],
  });
  expect(selectMatchingProjects(state, query).map(({ name }) => name)).toEqual(expectedNames);
});
