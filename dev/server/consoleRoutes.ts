import type { EmailMessage } from '@putlog/server/adapters/mailer';
import { runHourlyJob } from '@putlog/server/jobs/runHourlyJob';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';
import type { DevDependencies } from './createDevDependencies';

const MAX_LISTED_EMAIL_COUNT = 50;
const clockRequestSchema = z.object({ durationMs: z.int().positive() });

export interface DevServerState {
  now: number;
  /** Newest first. */
  emails: (EmailMessage & { index: number })[];
}

export function registerConsoleRoutes(
  server: FastifyInstance,
  dependencies: DevDependencies,
): void {
  const { clock, mailer } = dependencies;

  server.get('/dev/state', (): DevServerState => ({
    now: clock.now().getTime(),
    emails: mailer.sentEmails
      .map((email, index) => ({ ...email, index }))
      .slice(-MAX_LISTED_EMAIL_COUNT)
      .reverse(),
  }));

  server.post('/dev/clock', (request, reply) => {
    clock.advanceBy(clockRequestSchema.parse(request.body).durationMs);
    return reply.code(204).send();
  });

  server.post('/dev/hourly-job', async (_request, reply) => {
    await runHourlyJob(dependencies);
    return reply.code(204).send();
  });
}
