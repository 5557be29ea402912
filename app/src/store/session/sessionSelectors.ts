import { type Company, getWriteAccess, type User, type WriteAccess } from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import { createStableSelector } from '../createStableSelector';
import type { RootState } from '../rootReducer';
import { selectBase, selectChanges } from '../snapshot/snapshotSelectors';
import { selectSession } from './sessionSlice';

export function selectUserId(state: RootState): string | null {
  return state.session.user?.id ?? null;
}

export const selectUser = createSelector(
  [selectSession, selectBase, selectChanges],
  (session, base, changes): User | null =>
    session.user
      ? changes.reduce<User>((user, change) => change.user ?? user, base?.user ?? session.user)
      : null,
);

export const selectCompany = createSelector([selectBase, selectChanges], (base, changes) =>
  changes.reduce<Company | null>(
    (company, change) => change.company ?? company,
    base?.company ?? null,
  ),
);

export function selectIsManager(state: RootState): boolean {
  return selectUser(state)?.role === 'manager';
}

/** An unreliable `now` may be held at a false future date, which must not block an Unsafe. */
function selectWriteAccessTime({ clock }: RootState): number {
  return clock.isClockUnreliable ? (clock.lastServerTime ?? clock.now) : clock.now;
}

/** Until the company is known, the server alone decides. */
export const selectWriteAccess = createStableSelector(
  [selectCompany, selectWriteAccessTime],
  (company, now): WriteAccess =>
    company ? getWriteAccess(company, now) : { isAllowed: true, remainingDays: null },
);

export function selectWasJobTitleAsked(state: RootState): boolean {
  return state.preferences.jobTitleAskedUserIds.includes(selectUserId(state) ?? '');
}
