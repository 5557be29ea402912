import * as z from 'zod';
import { companySettingsSchema } from './company';
import { emailSchema, existingPasswordSchema, newPasswordSchema, timeZoneSchema } from './fields';
import { profileSchema, userSchema } from './user';

export const PASSWORD_RESET_VALIDITY_MINUTES = 60;

const MAX_TOKEN_LENGTH = 200;
const tokenSchema = z.string().min(1).max(MAX_TOKEN_LENGTH);

export const signUpRequestSchema = z.object({
  name: profileSchema.shape.name,
  companyName: companySettingsSchema.shape.name,
  email: emailSchema,
  password: newPasswordSchema,
  timeZone: timeZoneSchema.optional(),
});
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;

export const signInRequestSchema = z.object({
  email: emailSchema,
  password: existingPasswordSchema,
});
export type SignInRequest = z.infer<typeof signInRequestSchema>;

export const accessTokenResponseSchema = z.object({ accessToken: z.string() });

export const sessionResponseSchema = accessTokenResponseSchema.extend({
  /** Absent when the client asked for cookie transport. */
  refreshToken: z.string().optional(),
  user: userSchema,
});
export type SessionResponse = z.infer<typeof sessionResponseSchema>;

export const refreshTokenRequestSchema = z.object({ refreshToken: tokenSchema.optional() });

/** Identifies an invite or a password reset by the last segment of its link. */
export const linkTokenRequestSchema = z.object({ token: tokenSchema });

export const acceptInviteRequestSchema = linkTokenRequestSchema.extend({
  name: profileSchema.shape.name,
  password: newPasswordSchema,
});
export type AcceptInviteRequest = z.infer<typeof acceptInviteRequestSchema>;

export const forgotPasswordRequestSchema = z.object({ email: emailSchema });

/** The same for every address, whether or not it has an account. */
export const forgotPasswordResponseSchema = z.object({
  isEmailEnabled: z.boolean(),
  supportEmail: z.string().nullable(),
});
export type ForgotPasswordResponse = z.infer<typeof forgotPasswordResponseSchema>;

export const passwordResetLookupSchema = userSchema.pick({ email: true });

export const resetPasswordRequestSchema = linkTokenRequestSchema.extend({
  password: newPasswordSchema,
});
export type ResetPasswordRequest = z.infer<typeof resetPasswordRequestSchema>;

export const changePasswordRequestSchema = z.object({
  currentPassword: existingPasswordSchema,
  newPassword: newPasswordSchema,
});
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
