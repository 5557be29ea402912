import type { CheckoutGateway } from './checkoutGateway';

/** Adds the query parameters `reference` (the company id) and `return_url` to `checkoutUrl`. */
export function createHostedCheckoutGateway(checkoutUrl: string): CheckoutGateway {
  return {
    getCheckoutUrl({ companyId, returnUrl }) {
      const url = new URL(checkoutUrl);
      url.searchParams.set('reference', companyId);
      url.searchParams.set('return_url', returnUrl);
      return url.href;
    },
  };
}
