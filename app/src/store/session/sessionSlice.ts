import type { User } from '@putlog/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SignOutNotice } from '../../services/sync/deviceRecords';

type SessionState =
  | { status: 'restoring' | 'restoreFailed'; user?: undefined }
  | { status: 'signedOut'; user?: undefined; notice: SignOutNotice | null }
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
