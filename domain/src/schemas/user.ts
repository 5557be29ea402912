import * as z from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { createNullableTextSchema, createRequiredTextSchema } from './fields';
import { notificationPreferencesSchema } from './notification';

const MAX_PHONE_LENGTH = 40;
const MAX_PUSH_ENDPOINT_LENGTH = 2000;

export const ROLES = ['manager', 'inspector'] as const;
export type Role = (typeof ROLES)[number];

export const memberSchema = z.object({
  id: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  jobTitle: z.string().nullable(),
  role: z.enum(ROLES),
  active: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const userSchema = memberSchema.extend({
  companyId: z.string(),
  notificationPreferences: notificationPreferencesSchema,
});
export type User = z.infer<typeof userSchema>;

export const profileSchema = z.object({
  name: createRequiredTextSchema('Enter your name'),
  phone: createNullableTextSchema(MAX_PHONE_LENGTH),
  jobTitle: createNullableTextSchema(MAX_NAME_LENGTH),
});

export const updateUserRequestSchema = profileSchema
  .extend({
    notificationPreferences: notificationPreferencesSchema,
    pushEndpoint: createNullableTextSchema(MAX_PUSH_ENDPOINT_LENGTH),
  })
  .partial();
export type UpdateUserRequest = z.infer<typeof updateUserRequestSchema>;
