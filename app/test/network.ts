import { HTTP_STATUS_BY_ERROR_CODE, SERVER_TIME_HEADER } from '@putlog/domain';
import { AxiosError } from 'axios';

export function dropRequest() {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
}

export function timeOutRequest() {
  return Promise.reject(new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT));
}

export async function dropResponse(_config, forwardRequest) {
  await forwardRequest();
  return dropRequest();
}

export async function truncateResponse(_config, forwardRequest) {
  const response = await forwardRequest();
  return { ...response, data: response.data.slice(0, -5) };
}

export async function createErrorResponse(server, code) {
  return {
    status: HTTP_STATUS_BY_ERROR_CODE[code],
    headers: { [SERVER_TIME_HEADER]: server.clock.now().toISOString() },
    data: JSON.stringify({ error: { code, message: 'injected failure' } }),
  };
}

/**
 * Lets the server handle the next request whose URL ends with `urlSuffix`. Resolves with a function
 * that delivers the response.
 */
export function delayNextResponse(device, urlSuffix) {
  return new Promise((resolve) => {
    device.interceptRequest = async ({ url }, forwardRequest) => {
      if (!url.endsWith(urlSuffix)) return forwardRequest();
      device.interceptRequest = null;
      const response = await forwardRequest();
      return new Promise((deliverResponse) => resolve(() => deliverResponse(response)));
    };
  });
}
