import { billingSchema, checkoutSchema } from '@putlog/domain';
import * as z from 'zod';
import { ApiError } from '../../http/ApiError';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getBilling } from './getBilling';
import { receiveWebhook } from './receiveWebhook';

export const registerBillingRoutes: RoutePlugin = (server, dependencies) => {
  const { checkoutGateway, settings } = dependencies;

  // The webhook's signature covers the body as sent, so this scope leaves JSON unparsed.
  server.removeContentTypeParser('application/json');
  server.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, body, done) => {
    done(null, body);
  });

  server.get(
    '/billing',
    {
      config: { access: 'manager' },
      schema: { summary: 'Read the subscription state', response: { 200: billingSchema } },
    },
    ({ actor }) => getBilling(dependencies, actor.companyId),
  );

  server.post(
    '/billing/checkout',
    {
      config: { access: 'manager', isAllowedWhileReadOnly: true },
      schema: { summary: "Get the company's checkout URL", response: { 200: checkoutSchema } },
    },
    ({ actor: { companyId } }) => {
      if (!checkoutGateway)
        throw new ApiError('CHECKOUT_NOT_CONFIGURED', 'no checkout URL is configured');
      const returnUrl = `${settings.publicUrl}/billing`;
      return { checkoutUrl: checkoutGateway.getCheckoutUrl({ companyId, returnUrl }) };
    },
  );

  server.post(
    '/billing/webhook',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Receive a subscription event signed to the Standard Webhooks specification',
        body: z.string(),
      },
    },
    async (request, reply) => {
      await receiveWebhook(dependencies, request);
      return reply.status(204).send();
    },
  );
};
