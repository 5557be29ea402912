import {
  type AcceptInviteRequest,
  type SessionResponse,
  type SignInRequest,
  type SignUpRequest,
  timeZoneSchema,
} from '@putlog/domain';
import type { ApiRequest } from '../../services/api/httpClient';
import { sessionRequests } from '../../services/api/sessionRequests';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { endSession } from './endSession';
import { adoptSession } from './startSession';

/** Keeps a late sign-out response from clearing the cookie of the next sign-in. */
const AUTH_LOCK_NAME = 'auth';

function requestSession(request: ApiRequest<SessionResponse>): AsyncAppThunk {
  return (dispatch, _getState, { httpClient, instanceCoordinator }) =>
    instanceCoordinator.runExclusive(AUTH_LOCK_NAME, async () =>
      dispatch(adoptSession(await httpClient.requestBody(request))),
    );
}

/** `timeZone` defaults to the device's. */
export function signUp(request: SignUpRequest): AsyncAppThunk {
  return (dispatch, _getState, { deviceClock }) => {
    const timeZone = request.timeZone ?? timeZoneSchema.safeParse(deviceClock.getTimeZone()).data;
    return dispatch(requestSession(sessionRequests.signUp({ ...request, timeZone })));
  };
}

export function signIn(request: SignInRequest): AsyncAppThunk {
  return requestSession(sessionRequests.signIn(request));
}

export function acceptInvite(request: AcceptInviteRequest): AsyncAppThunk {
  return requestSession(sessionRequests.acceptInvite(request));
}

/** Resolves without waiting for the server to revoke the refresh token. */
export function signOut(): AsyncAppThunk {
  return async (dispatch, _getState, { httpClient, instanceCoordinator, tokenStore }) => {
    const refreshToken = await tokenStore.readRefreshToken().catch(() => null);
    await dispatch(endSession('requested'));
    const request = sessionRequests.signOut(refreshToken);
    instanceCoordinator
      .runExclusive(AUTH_LOCK_NAME, () => httpClient.requestBody(request))
      .catch(ignoreFailure);
  };
}

/** For requests that bypass the HTTP client. Pass `forceRefresh` after a 401. */
export function getAuthorizationHeaders(
  forceRefresh: boolean,
): AsyncAppThunk<Record<string, string>> {
  return (_dispatch, _getState, { httpClient }) => httpClient.getAuthorizationHeaders(forceRefresh);
}
