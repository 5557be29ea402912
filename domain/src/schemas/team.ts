import * as z from 'zod';
import { emailSchema } from './fields';
import { ROLES } from './user';

export const updateMemberRequestSchema = z
  .object({ role: z.enum(ROLES), active: z.boolean() })
  .partial();
export type UpdateMemberRequest = z.infer<typeof updateMemberRequestSchema>;

export const createInviteRequestSchema = z.object({
  email: emailSchema,
  role: z.enum(ROLES, 'Choose a role'),
});
export type CreateInviteRequest = z.infer<typeof createInviteRequestSchema>;
