import { accessTokenResponseSchema, MINUTE_MS } from '@putlog/domain';
import { jwtDecode } from 'jwt-decode';
import type { PlatformServices } from '../../platform/PlatformServices';
import { toFailure } from '../errors';
import { AppError, type FailureCode } from '../failure';
import {
  type ApiResponse,
  createTransport,
  type TransportListener,
  type TransportRequest,
} from './transport';

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;

export type SessionRefusal = 'expired' | 'deactivated';

const SESSION_REFUSALS: Partial<Record<FailureCode, SessionRefusal>> = {
  ACCESS_TOKEN_INVALID: 'expired',
  REFRESH_TOKEN_INVALID: 'expired',
  USER_DEACTIVATED: 'deactivated',
};

export interface ApiRequest<Body = unknown> extends TransportRequest<Body> {
  /** Sends no access token. */
  isPublic?: boolean;
  /** The request is sent only with an access token whose subject is this user. */
  authorId?: string;
}

export interface HttpClient {
  /** Without `accessToken`, the first request obtains one with the stored refresh token. */
  setSession(userId: string, accessToken?: string): void;
  clearSession(): void;
  getAuthorizationHeaders(forceRefresh: boolean): Promise<Record<string, string>>;
  /** Rejects with `SESSION_CHANGED` when the user signs out before the response arrives. */
  requestResponse<Body>(request: ApiRequest<Body>): Promise<ApiResponse<Body>>;
  requestBody<Body>(request: ApiRequest<Body>): Promise<Body>;
}

interface AccessToken {
  value: string;
  subject: string | undefined;
  /** Device time, so that a wrong device clock does not shorten the token's lifetime. */
  refreshAt: number;
}

interface Session {
  userId: string;
  token: AccessToken | null;
  pendingRefresh: Promise<AccessToken> | null;
}

export function createHttpClient(
  services: PlatformServices,
  listener: TransportListener & { onSessionRefused: (refusal: SessionRefusal) => void },
): HttpClient {
  const { deviceClock, tokenStore } = services;
  const sendRequest = createTransport(services, listener);
  let currentSession: Session | null = null;

  function decodeToken(value: string): AccessToken {
    const { sub, iat = 0, exp = 0 } = jwtDecode(value);
    const refreshAt = deviceClock.getTime() + (exp - iat) * 1000 - TOKEN_EXPIRY_MARGIN_MS;
    return { value, subject: sub, refreshAt };
  }

  function assertSignedIn(session: Session | null): asserts session is Session {
    if (!session || session.userId !== currentSession?.userId) {
      throw new AppError('SESSION_CHANGED', 'the user of this request is not signed in');
    }
  }

  async function refreshToken(session: Session): Promise<AccessToken> {
    const { body } = await sendRequest({
      url: '/auth/refresh',
      method: 'POST',
      data: { refreshToken: (await tokenStore.readRefreshToken()) ?? undefined },
      schema: accessTokenResponseSchema,
    });
    const token = decodeToken(body.accessToken);
    // Browser tabs share the cookie, which another user's sign-in replaces.
    if (token.subject !== session.userId) {
      throw new AppError('REFRESH_TOKEN_INVALID', `token subject is not user ${session.userId}`);
    }
    session.token = token;
    return token;
  }

  /** Concurrent callers share one refresh. */
  async function getToken(session: Session, refused?: AccessToken | null): Promise<AccessToken> {
    assertSignedIn(session);
    const { token } = session;
    if (token && token !== refused && deviceClock.getTime() < token.refreshAt) return token;
    session.pendingRefresh ??= refreshToken(session).finally(() => {
      session.pendingRefresh = null;
    });
    return session.pendingRefresh;
  }

  function getHeaders(session: Session, token: AccessToken): Record<string, string> {
    assertSignedIn(session);
    return { Authorization: `Bearer ${token.value}` };
  }

  async function runInSession<Result>(
    task: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    const session = currentSession;
    assertSignedIn(session);
    try {
      return await task(session);
    } catch (error) {
      const refusal = SESSION_REFUSALS[toFailure(error).code];
      if (refusal && session === currentSession) listener.onSessionRefused(refusal);
      throw error;
    }
  }

  function requestResponse<Body>(request: ApiRequest<Body>): Promise<ApiResponse<Body>> {
    if (request.isPublic) return sendRequest(request);
    return runInSession(async (session) => {
      if (request.authorId && request.authorId !== session.userId) {
        throw new AppError('SESSION_CHANGED', `author ${request.authorId} is not signed in`);
      }
      const sendWithToken = (token: AccessToken): Promise<ApiResponse<Body>> =>
        sendRequest({ ...request, headers: { ...request.headers, ...getHeaders(session, token) } });
      const firstToken = await getToken(session);
      const response = await sendWithToken(firstToken).catch(async (error: unknown) => {
        if (toFailure(error).code !== 'ACCESS_TOKEN_INVALID') throw error;
        return sendWithToken(await getToken(session, firstToken));
      });
      assertSignedIn(session);
      return response;
    });
  }

  return {
    setSession(userId, accessToken) {
      const token = accessToken ? decodeToken(accessToken) : null;
      currentSession = { userId, token, pendingRefresh: null };
    },
    clearSession() {
      currentSession = null;
    },
    getAuthorizationHeaders: (forceRefresh) =>
      runInSession(async (session) =>
        getHeaders(session, await getToken(session, forceRefresh ? session.token : null)),
      ),
    requestResponse,
    requestBody: async (request) => (await requestResponse(request)).body,
  };
}
