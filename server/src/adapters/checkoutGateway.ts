interface CheckoutRequest {
  /** The payment provider returns this as `data.companyId` in its webhook events. */
  companyId: string;
  /** The page that the customer returns to after the checkout. */
  returnUrl: string;
}

export interface CheckoutGateway {
  getCheckoutUrl(request: CheckoutRequest): string;
}
