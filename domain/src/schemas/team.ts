import * as z from 'zod';
import { emailSchema, timestampSchema } from './fields';
import { createPageSchema } from './pagination';
import { memberSchema, ROLES } from './user';

export const memberPageSchema = createPageSchema(memberSchema);

export const updateMemberRequestSchema = z
  .object({ role: z.enum(ROLES), active: z.boolean() })
  .partial();
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;

export const createInviteRequestSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES, 'Choose a role'),
});
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;

export const inviteSchema = z.object({
  id: z.string(),
  email: z.string(),
  role: z.enum(ROLES),
  inviteUrl: z.string(),
  expiresAt: timestampSchema,
  /** `inviteUrl` is refused until the invite is resent. */
  isExpired: z.boolean(),
});
export type Invite = z.infer<typeof inviteSchema>;

export const invitePageSchema = createPageSchema(inviteSchema).extend({
  isEmailEnabled: z.boolean(),
});
export type InvitePage = z.infer<typeof invitePageSchema>;

export const inviteLookupSchema = inviteSchema
  .pick({ email: true, role: true })
  .extend({ companyName: z.string(), inviterName: z.string() });
export type InviteLookup = z.infer<typeof inviteLookupSchema>;
