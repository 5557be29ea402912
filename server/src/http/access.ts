import fastifyJwt from '@fastify/jwt';
import { getWriteAccess, type Role } from '@putlog/domain';
import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { companies, users } from '../database/schema/accounts';
import type { ServerDependencies } from '../dependencies';
import { ApiError } from './ApiError';

const ACCESS_TOKEN_LIFETIME = '15m';
const BEARER_PREFIX_PATTERN = /^Bearer /i;

/** The signed-in user, as read from the database at the start of the request. */
export interface Actor {
  userId: string;
  companyId: string;
  role: Role;
  hasWriteAccess: boolean;
}

interface AccessTokenClaims {
  sub: string;
  companyId: string;
  role: Role;
}

declare module '@fastify/jwt' {
  interface FastifyJWT {
    payload: AccessTokenClaims;
  }
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Required on every API route. */
    access?: 'public' | 'member' | 'manager';
    /** Defaults to true for GET and HEAD, and to false for other methods. */
    isAllowedWhileReadOnly?: boolean;
  }

  interface FastifyRequest {
    /** Not set on public routes. */
    actor: Actor;
  }
}

export function assertUserActive({ id, active }: { id: string; active: boolean }): void {
  if (!active) throw new ApiError('USER_DEACTIVATED', `user ${id} is deactivated`);
}

export function assertWriteAccess({ companyId, hasWriteAccess }: Actor): void {
  if (!hasWriteAccess) {
    throw new ApiError('SUBSCRIPTION_REQUIRED', `company ${companyId} is read-only`);
  }
}

function verifyAccessToken({ server, headers }: FastifyRequest): AccessTokenClaims {
  try {
    return server.jwt.verify((headers.authorization ?? '').replace(BEARER_PREFIX_PATTERN, ''));
  } catch {
    throw new ApiError('ACCESS_TOKEN_INVALID', 'Bearer token is missing, invalid or expired');
  }
}

/** Enforces each route's `config.access` and read-only mode before its body is read. */
export async function registerAccessControl(
  server: FastifyInstance,
  { database, clock, settings }: ServerDependencies,
): Promise<void> {
  await server.register(fastifyJwt, {
    secret: settings.jwtSecret,
    sign: { expiresIn: ACCESS_TOKEN_LIFETIME },
    verify: { algorithms: ['HS256'], cache: true },
  });

  const accountQuery = database
    .select({
      id: users.id,
      companyId: users.companyId,
      role: users.role,
      active: users.active,
      subState: companies.subState,
      trialEndsAt: companies.trialEndsAt,
      pastDueSince: companies.pastDueSince,
    })
    .from(users)
    .innerJoin(companies, eq(companies.id, users.companyId))
    .where(eq(users.id, sql.placeholder('userId')))
    .prepare('select_account');

  server.decorateRequest('actor');

  server.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`route ${url} must declare config.access`);
  });

  server.addHook('onRequest', async (request) => {
    const isRead = request.method === 'GET' || request.method === 'HEAD';
    const { access, isAllowedWhileReadOnly = isRead } = request.routeOptions.config;
    if (access === 'public' || request.is404) return;

    const userId = verifyAccessToken(request).sub;
    const [account] = await accountQuery.execute({ userId });
    if (!account) throw new ApiError('ACCESS_TOKEN_INVALID', `user ${userId} does not exist`);
    assertUserActive(account);

    const { companyId, role } = account;
    if (access === 'manager' && role !== 'manager') {
      throw new ApiError('MANAGER_ROLE_REQUIRED', `role must be manager, received ${role}`);
    }
    const hasWriteAccess = getWriteAccess(account, clock.now().getTime()).isAllowed;
    request.actor = { userId, companyId, role, hasWriteAccess };
    if (!isAllowedWhileReadOnly) assertWriteAccess(request.actor);
  });
}
