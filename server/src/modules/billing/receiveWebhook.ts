import type { IncomingHttpHeaders } from 'node:http';
import {
  createNullableTextSchema,
  idSchema,
  MINUTE_MS,
  requestTimestampSchema,
  toTimestamp,
} from '@putlog/domain';
import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as z from 'zod';
import { runInTransaction } from '../../database/connection';
import type { ServerDependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { recordSubscriptionEvent } from './recordSubscriptionEvent';

const SUBSCRIPTION_EVENT_TYPE = 'subscription.updated';
const MAX_EXTERNAL_ID_LENGTH = 255;

/** An event dated further ahead would override the events that follow it. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

const headersSchema = z.object({ 'webhook-id': z.string().max(MAX_EXTERNAL_ID_LENGTH) });
const envelopeSchema = z.object({ type: z.string() });
const subscriptionEventSchema = z.object({
  timestamp: requestTimestampSchema,
  data: z.object({
    companyId: idSchema,
    customerId: createNullableTextSchema(MAX_EXTERNAL_ID_LENGTH),
    state: z.enum(['active', 'past_due', 'expired']),
  }),
});

interface WebhookRequest {
  headers: IncomingHttpHeaders;
  /** The body exactly as it was signed. */
  body: string;
}

function verifyPayload(secret: string | null, { headers, body }: WebhookRequest): unknown {
  if (secret === null) throw new ApiError('SIGNATURE_INVALID', 'no webhook secret is configured');
  try {
    return new Webhook(secret).verify(body, headers as Record<string, string>);
  } catch (error) {
    if (error instanceof WebhookVerificationError)
      throw new ApiError('SIGNATURE_INVALID', error.message);
    if (error instanceof SyntaxError) throw new ApiError('VALIDATION_FAILED', 'body must be JSON');
    throw error;
  }
}

/** Verifies a Standard Webhooks request and records its event. Other event types are ignored. */
export async function receiveWebhook(
  { database, clock, settings }: ServerDependencies,
  request: WebhookRequest,
): Promise<void> {
  const payload = verifyPayload(settings.billingWebhookSecret, request);
  if (envelopeSchema.parse(payload).type !== SUBSCRIPTION_EVENT_TYPE) return;

  const id = headersSchema.parse(request.headers)['webhook-id'];
  const { timestamp, data } = subscriptionEventSchema.parse(payload);
  if (Date.parse(timestamp) > clock.now().getTime() + MAX_CLOCK_SKEW_MS) {
    throw new ApiError(
      'VALIDATION_FAILED',
      `timestamp must not be in the future, received ${timestamp}`,
    );
  }
  await runInTransaction(database, (transaction) =>
    recordSubscriptionEvent(transaction, { ...data, id, occurredAt: toTimestamp(timestamp) }),
  );
}
