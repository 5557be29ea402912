import * as z from 'zod';
import { MAX_REMINDER_HOURS } from '../limits';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';

export const SUBSCRIPTION_STATES = ['trial', 'active', 'past_due', 'expired'] as const;
export type SubscriptionState = (typeof SUBSCRIPTION_STATES)[number];

export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  timeZone: z.string(),
  reminderHours: z.int(),
  subState: z.enum(SUBSCRIPTION_STATES),
  trialEndsAt: timestampSchema,
  pastDueSince: timestampSchema.nullable(),
});
export type Company = z.infer<typeof companySchema>;

export const companySettingsSchema = z.object({
  name: createRequiredTextSchema('Enter your company name'),
  timeZone: timeZoneSchema,
  reminderHours: createIntegerSchema('hours', 1, MAX_REMINDER_HOURS),
});

export const updateCompanyRequestSchema = companySettingsSchema.partial();
export type UpdateCompanyRequest = z.infer<typeof updateCompanyRequestSchema>;
