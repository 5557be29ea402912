import { type ClockState, userSchema } from '@putlog/domain';
import * as z from 'zod';
import { defineRecordFormat } from './storedRecord';

/** The signed-in user. Without this record the app never uses a refresh token. */
export const sessionFormat = defineRecordFormat(1, userSchema);

const signOutNoticeSchema = z.object({
  reason: z.enum(['requested', 'expired', 'deactivated']),
  unsentCount: z.int(),
  unsentUnsafeCount: z.int(),
});
export type SignOutNotice = z.infer<typeof signOutNoticeSchema>;

export const signOutNoticeFormat = defineRecordFormat(1, signOutNoticeSchema);

export const clockFormat = defineRecordFormat<ClockState>(
  1,
  z.object({
    offsetMs: z.number(),
    now: z.number(),
    lastServerTime: z.number().nullable(),
    isClockUnreliable: z.boolean(),
  }),
);

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  jobTitleAskedUserIds: z.array(z.string()),
});
export type Preferences = z.infer<typeof preferencesSchema>;
export type Appearance = Preferences['appearance'];

export const preferencesFormat = defineRecordFormat(1, preferencesSchema);
