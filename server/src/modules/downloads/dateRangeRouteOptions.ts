import { dateRangeSchema, idParamsSchema } from '@putlog/domain';

export const dateRangeRouteOptions = {
  config: { access: 'member' },
  schema: { params: idParamsSchema, querystring: dateRangeSchema },
} as const;
