import type { CheckoutGateway } from '../../../server/src/adapters/checkoutGateway';
import { createHostedCheckoutGateway } from '../../../server/src/adapters/hostedCheckoutGateway';

export const FAKE_CHECKOUT_PATH = '/dev/checkout';

/** Points "Subscribe" at the page that `registerFakeCheckoutRoutes` serves. */
export function createFakeCheckoutGateway(publicUrl: string): CheckoutGateway {
  return createHostedCheckoutGateway(publicUrl + FAKE_CHECKOUT_PATH);
}
