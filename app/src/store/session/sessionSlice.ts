import type { User } from '@putlog/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionRefusal } from '../../services/api/httpClient';

export type SignOutReason = SessionRefusal | 'requested';

type SessionState =
  | { status: 'restoring' | 'restoreFailed'; user?: undefined }
  | { status: 'signedOut'; user?: undefined; reason: SignOutReason | null; unsentCount: number }
  | { status: 'signedIn'; user: User };

/** Empties every slice that holds a user's data. */
export const resetUserData = createAction('session/resetUserData');

export const sessionSlice = createSlice({
  name: 'session',
  initialState: (): SessionState => ({ status: 'restoring' }),
  reducers: { setSession: (_state, { payload }: PayloadAction<SessionState>) => payload },
  selectors: { selectSession: (session) => session },
});

export const { setSession } = sessionSlice.actions;
export const { selectSession } = sessionSlice.selectors;
