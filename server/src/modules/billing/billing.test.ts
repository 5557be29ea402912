import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, toTimestamp } from '@putlog/domain';
import fc from 'fast-check';
import { Webhook } from 'standardwebhooks';
import { describe, expect, it } from 'vitest';
import { signUpCompany } from '../../../test/accounts';
import { createWebhookSecret, setUpTestServer } from '../../../test/testServer';
import { createHostedCheckoutGateway } from '../../adapters/hostedCheckoutGateway';

function postWebhook(
  server,
  body,
  { id = randomUUID(), secret, signedAt = new Date(), signedBody = body } = {},
) {
  return server.post('/billing/webhook', body, {
    'content-type': 'application/json',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret ?? server.settings.billingWebhookSecret).sign(
      id,
      signedAt,
      signedBody,
    ),
  });
}

describe('with billing configured', () => {
  const server = setUpTestServer({
    checkoutGateway: createHostedCheckoutGateway('https://pay.example.com/checkout?plan=standard'),
  });

  function createEventBody({ user }, state, { timestamp = server.clock.now(), ...data } = {}) {
    const event = {
      type: 'subscription.updated',
      timestamp: toTimestamp(timestamp),
      data: { companyId: user.companyId, state, ...data },
    };
    return JSON.stringify(event, null, 1);
  }

  async function getSubscription(manager) {
    const { subState, pastDueSince } = (await manager.get('/billing')).body;
    const { rows } = await server.database.$client.query(
      'select payment_customer_id from companies where id = $1',
      [manager.user.companyId],
    );
    return { subState, pastDueSince, customerId: rows[0].payment_customer_id };
  }

  async function getWriteStatus(manager) {
    return (await manager.post('/projects', { name: 'Riverside' })).status;
  }

  it('restores write access and stores the customer id on an active event', async () => {
    const manager = await signUpCompany(server);
    server.clock.advanceBy(15 * DAY_MS);
    expect(await getWriteStatus(manager)).toBe(402);

    const checkoutUrl = new URL((await manager.post('/billing/checkout', {})).body.checkoutUrl);
    expect(Object.fromEntries(checkoutUrl.searchParams)).toEqual({
      plan: 'standard',
      reference: manager.user.companyId,
      return_url: `${server.settings.publicUrl}/billing`,
    });

    const response = await postWebhook(
      server,
      createEventBody(manager, 'active', { customerId: 'cus_ü1' }),
    );
    expect(response.status).toBe(204);
    expect(await getSubscription(manager)).toEqual({
      subState: 'active',
      pastDueSince: null,
      customerId: 'cus_ü1',
    });
    expect(await getWriteStatus(manager)).toBe(201);

    await postWebhook(server, createEventBody(manager, 'expired'));
    expect(await getSubscription(manager)).toMatchObject({
      subState: 'expired',
      customerId: 'cus_ü1',
    });
    expect(await getWriteStatus(manager)).toBe(402);
  });

  it('does not extend the 7-day grace period on a second past_due event', async () => {
    const manager = await signUpCompany(server);
    await postWebhook(server, createEventBody(manager, 'past_due'));
    server.clock.advanceBy(7 * DAY_MS - HOUR_MS);
    await postWebhook(server, createEventBody(manager, 'past_due'));
    expect(await getWriteStatus(manager)).toBe(201);

    server.clock.advanceBy(HOUR_MS);
    expect(await getWriteStatus(manager)).toBe(402);
  });

  it('refuses a forged, altered, replayed or unsigned request with 401', async () => {
    const manager = await signUpCompany(server);
    const body = createEventBody(manager, 'active');
    const responses = [
      await postWebhook(server, body, { secret: createWebhookSecret() }),
      await postWebhook(server, body, { signedBody: createEventBody(manager, 'expired') }),
      await postWebhook(server, body, { signedAt: new Date(Date.now() - 6 * MINUTE_MS) }),
      await server.post('/billing/webhook', JSON.parse(body)),
    ];
    for (const response of responses) {
      expect(response).toMatchObject({
        status: 401,
        body: { error: { code: 'SIGNATURE_INVALID' } },
      });
    }
    expect((await getSubscription(manager)).subState).toBe('trial');
  });

  it.each([
    ['malformed JSON', 400, () => '{"type":'],
    ['an empty body', 400, () => ''],
    ['an unknown state', 400, (manager) => createEventBody(manager, 'paused')],
    [
      'a NUL in customerId',
      400,
      (manager) => createEventBody(manager, 'active', { customerId: '\0' }),
    ],
    [
      'a future timestamp',
      400,
      (manager) => createEventBody(manager, 'active', { timestamp: '2999-01-01' }),
    ],
    [
      'an unknown company',
      404,
      (manager) => createEventBody(manager, 'active', { companyId: randomUUID() }),
    ],
    [
      'another event type',
      204,
      (manager) => createEventBody(manager, 'active').replace('subscription.', 'invoice.'),
    ],
  ])('answers %s with %i and changes nothing', async (_description, expectedStatus, createBody) => {
    const manager = await signUpCompany(server);
    expect((await postWebhook(server, createBody(manager))).status).toBe(expectedStatus);
    expect((await getSubscription(manager)).subState).toBe('trial');
  });

  it('ignores a repeated webhook-id, whatever its body', async () => {
    const manager = await signUpCompany(server);
    await postWebhook(server, createEventBody(manager, 'expired'), { id: 'repeated' });
    const response = await postWebhook(server, createEventBody(manager, 'active'), {
      id: 'repeated',
    });
    expect(response.status).toBe(204);
    expect((await getSubscription(manager)).subState).toBe('expired');
  });

  it('reaches the same subscription for every arrival order, sequential or concurrent', async () => {
    const states = ['active', 'past_due', 'active', 'past_due', 'past_due'];
    const deliveries = [...states.keys(), ...states.keys()];
    const startTime = server.clock.now().getTime() - DAY_MS;
    const getEventTime = (index) => startTime + index * HOUR_MS;
    const arrivalOrders = fc.shuffledSubarray(deliveries, { minLength: deliveries.length });

    await fc.assert(
      fc.asyncProperty(arrivalOrders, fc.boolean(), async (indexes, isConcurrent) => {
        const manager = await signUpCompany(server);
        const deliverEvent = (index) => {
          const fields = { timestamp: getEventTime(index), customerId: `cus_${index}` };
          return postWebhook(server, createEventBody(manager, states[index], fields), {
            id: `${manager.user.id}_${index}`,
          });
        };
        if (isConcurrent) await Promise.all(indexes.map(deliverEvent));
        else for (const index of indexes) await deliverEvent(index);

        expect(await getSubscription(manager)).toEqual({
          subState: 'past_due',
          pastDueSince: toTimestamp(getEventTime(3)),
          customerId: 'cus_4',
        });
      }),
      { seed: 1, numRuns: 8 },
    );
  });
});

describe('without billing configured', () => {
  const server = setUpTestServer({ settings: { billingWebhookSecret: null } });

  it('reports no checkout and refuses every webhook', async () => {
    const manager = await signUpCompany(server);
    expect((await manager.get('/billing')).body).toMatchObject({
      subState: 'trial',
      isCheckoutAvailable: false,
      supportEmail: 'support@example.com',
    });
    expect((await manager.post('/billing/checkout')).body.error.code).toBe(
      'CHECKOUT_NOT_CONFIGURED',
    );
    expect((await postWebhook(server, '{}', { secret: createWebhookSecret() })).status).toBe(401);
  });
});
