import { type Billing, billingSchema, type Checkout, checkoutSchema } from '@putlog/domain';
import { baseApi } from './baseApi';

export const { useGetBillingQuery, useCreateCheckoutMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getBilling: build.query<Billing, undefined>({
      query: () => ({ url: '/billing', schema: billingSchema }),
    }),
    createCheckout: build.mutation<Checkout, undefined>({
      query: () => ({ url: '/billing/checkout', method: 'POST', data: {}, schema: checkoutSchema }),
    }),
  }),
});
