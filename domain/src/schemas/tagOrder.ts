import * as z from 'zod';
import { MAX_ADDRESS_LENGTH } from '../limits';
import { createRequiredTextSchema, timestampSchema } from './fields';
import { createPageSchema } from './pagination';
import { createTagBatchRequestSchema } from './tag';

export const TAG_ORDER_STATES = ['requested', 'shipped'] as const;

export const tagOrderSchema = z.object({
  id: z.string(),
  quantity: z.int(),
  deliveryAddress: z.string(),
  state: z.enum(TAG_ORDER_STATES),
  requestedAt: timestampSchema,
  shippedAt: timestampSchema.nullable(),
});
export type TagOrder = z.infer<typeof tagOrderSchema>;

export const tagOrderPageSchema = createPageSchema(tagOrderSchema);

export const createTagOrderRequestSchema = createTagBatchRequestSchema.extend({
  deliveryAddress: createRequiredTextSchema('Enter a delivery address', MAX_ADDRESS_LENGTH),
});
export type CreateTagOrderRequest = z.infer<typeof createTagOrderRequestSchema>;
