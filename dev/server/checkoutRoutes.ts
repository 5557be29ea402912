import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ServerDependencies } from '@putlog/server/dependencies';
import type { FastifyInstance } from 'fastify';
import { Webhook } from 'standardwebhooks';
import * as z from 'zod';
import { FAKE_CHECKOUT_PATH, FAKE_WEBHOOK_SECRET } from '../fakes/server';

const querySchema = z.object({ reference: z.string(), return_url: z.url().optional() });

/** Simulates the payment provider: a checkout page that posts a signed event to the real webhook. */
export function registerFakeCheckoutRoutes(
  server: FastifyInstance,
  { clock }: Pick<ServerDependencies, 'clock'>,
): void {
  server.get(FAKE_CHECKOUT_PATH, async (_request, reply) =>
    reply.type('text/html').send(await readFile(new URL('checkout.html', import.meta.url))),
  );

  server.post(FAKE_CHECKOUT_PATH, async (request, reply) => {
    const { reference: companyId, return_url: returnUrl } = querySchema.parse(request.query);
    const state = new URLSearchParams(z.string().trim().parse(request.body)).get('state');
    const payload = JSON.stringify({
      type: 'subscription.updated',
      timestamp: clock.now(),
      data: { companyId, customerId: `customer_${companyId}`, state },
    });
    const eventId = randomUUID();
    const sentAt = new Date();
    const response = await server.inject({
      method: 'POST',
      url: '/api/billing/webhook',
      headers: {
        'content-type': 'application/json',
        'webhook-id': eventId,
        'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
        'webhook-signature': new Webhook(FAKE_WEBHOOK_SECRET).sign(eventId, sentAt, payload),
      },
      payload,
    });
    if (response.statusCode === 204 && returnUrl) return reply.redirect(returnUrl, 303);
    return reply.code(response.statusCode).send(response.body);
  });
}
