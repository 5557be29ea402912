import type { CheckoutGateway } from '@putlog/server/adapters/checkoutGateway';
import { createHostedCheckoutGateway } from '@putlog/server/adapters/hostedCheckoutGateway';

/** The web build's service worker answers every navigation outside /api with the app. */
export const FAKE_CHECKOUT_PATH = '/api/dev/checkout';
export const FAKE_WEBHOOK_SECRET = `whsec_${btoa('development-only-webhook-secret')}`;

/** Points "Subscribe" at the page that `registerFakeCheckoutRoutes` serves. */
export function createFakeCheckoutGateway(publicUrl: string): CheckoutGateway {
  return createHostedCheckoutGateway(publicUrl + FAKE_CHECKOUT_PATH);
}
