import * as z from 'zod';
import { companySchema } from './company';

export const billingSchema = companySchema
  .pick({ subState: true, trialEndsAt: true, pastDueSince: true })
  .extend({ isCheckoutAvailable: z.boolean(), supportEmail: z.string().nullable() });
export type Billing = z.infer<typeof billingSchema>;

export const checkoutSchema = z.object({ checkoutUrl: z.string() });
export type Checkout = z.infer<typeof checkoutSchema>;
