import type { CookieSerializeOptions } from '@fastify/cookie';
import { TOKEN_TRANSPORT_HEADER, type SessionResponse } from '@putlog/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { SESSION_IDLE_TIMEOUT_MS, type Session } from './sessions';

const COOKIE_NAME = 'putlog_refresh_token';
const COOKIE_OPTIONS: CookieSerializeOptions = {
  path: '/api/auth',
  httpOnly: true,
  sameSite: 'strict',
  maxAge: SESSION_IDLE_TIMEOUT_MS / 1000,
};

/** Another origin cannot send this header, so it also guards the cookie against forged requests. */
function usesCookieTransport({ headers }: FastifyRequest): boolean {
  return headers[TOKEN_TRANSPORT_HEADER] === 'cookie';
}

/** Returns the request's refresh token, or an empty string, which matches no session. */
export function readRefreshToken(request: FastifyRequest, bodyToken = ''): string {
  return usesCookieTransport(request) ? (request.cookies[COOKIE_NAME] ?? '') : bodyToken;
}

/** Signs an access token, and puts the refresh token in the cookie or else in the body. */
export function createSessionResponse(
  reply: FastifyReply,
  { user, refreshToken }: Session,
): SessionResponse {
  const { id, companyId, role } = user;
  const accessToken = reply.server.jwt.sign({ sub: id, companyId, role });
  if (!usesCookieTransport(reply.request)) return { accessToken, refreshToken, user };
  reply.setCookie(COOKIE_NAME, refreshToken, COOKIE_OPTIONS);
  return { accessToken, user };
}

export function clearSessionCookie(reply: FastifyReply): void {
  if (usesCookieTransport(reply.request)) reply.clearCookie(COOKIE_NAME, COOKIE_OPTIONS);
}
