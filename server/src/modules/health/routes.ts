import { timestampSchema } from '@putlog/domain';
import * as z from 'zod';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { getLastHourlyJobRun } from '../../jobs/runHourlyJob';

const healthSchema = z.object({
  database: z.literal('ok'),
  lastJobRunAt: timestampSchema.nullable(),
});

export const registerHealthRoutes: RoutePlugin = (server, { database }) => {
  server.get(
    '/health',
    { config: { access: 'public' }, logLevel: 'warn', schema: { response: { 200: healthSchema } } },
    // An unreachable database fails the query, which the error handler answers with 503.
    async () => ({ database: 'ok' as const, lastJobRunAt: await getLastHourlyJobRun(database) }),
  );
};
