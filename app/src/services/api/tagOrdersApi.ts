import {
  type CreateTagOrderRequest,
  type Page,
  type TagOrder,
  tagOrderPageSchema,
  tagOrderSchema,
} from '@putlog/domain';
import { baseApi } from './baseApi';

export const { useGetTagOrdersQuery, useCreateTagOrderMutation } = baseApi
  .enhanceEndpoints({ addTagTypes: ['TagOrders'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getTagOrders: build.query<Page<TagOrder>, undefined>({
        query: () => ({ url: '/tag-orders', schema: tagOrderPageSchema }),
        providesTags: ['TagOrders'],
      }),
      createTagOrder: build.mutation<TagOrder, CreateTagOrderRequest>({
        query: (data) => ({ url: '/tag-orders', method: 'POST', data, schema: tagOrderSchema }),
        invalidatesTags: ['TagOrders'],
      }),
    }),
  });
