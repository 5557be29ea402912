import { normalizeIP, type RateLimitOptions } from '@fastify/rate-limit';
import { MINUTE_MS } from '@putlog/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError } from '../../http/ApiError';

/** Per route and IP address. High enough for many users behind one NAT gateway. */
export const IP_RATE_LIMIT: RateLimitOptions = { max: 300, timeWindow: 5 * MINUTE_MS };

const ACCOUNT_RATE_LIMIT = { max: 10, timeWindow: 15 * MINUTE_MS };

/** Includes the IP address, so that requests from another address cannot lock the account. */
function getAccountKey({ ip, body, actor }: FastifyRequest): string {
  const { email = actor.userId } = body as { email?: string };
  return `${normalizeIP(ip)} ${email}`;
}

interface AccountRateLimiter {
  /** A `preHandler` hook: it needs the validated `email`, or else a signed-in user. */
  countAttempt: (request: FastifyRequest, reply: FastifyReply) => Promise<void>;
  refundAttempt: (request: FastifyRequest) => Promise<unknown>;
}

export function createAccountRateLimiter(server: FastifyInstance): AccountRateLimiter {
  const applyLimit = server.createRateLimit({ ...ACCOUNT_RATE_LIMIT, keyGenerator: getAccountKey });
  return {
    countAttempt: async (request, reply) => {
      const limit = await applyLimit(request);
      if (limit.isAllowed || !limit.isExceeded) return;
      reply.header('retry-after', limit.ttlInSeconds);
      throw new ApiError(
        'RATE_LIMITED',
        `more than ${limit.max} attempts for this account; retry in ${limit.ttlInSeconds} s`,
      );
    },
    refundAttempt: (request) => applyLimit(request, { refund: true }),
  };
}
