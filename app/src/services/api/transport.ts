import { SERVER_TIME_HEADER, TOKEN_TRANSPORT_HEADER } from '@putlog/domain';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod';
import type { PlatformServices } from '../../platform/PlatformServices';
import { parseErrorBody } from '../errors';
import { AppError } from '../failure';
import { parseJson } from '../parseJson';

const DEFAULT_TIMEOUT_MS = 15_000;

/** The schema of a 204 response. */
export const noContentSchema = z.null();

export interface TransportRequest<Body> extends Pick<
  AxiosRequestConfig<unknown>,
  'method' | 'data' | 'timeout'
> {
  /** Relative to `/api`. */
  url: string;
  params?: object;
  headers?: Record<string, string>;
  /** Validates the response body, which is null for 204. */
  schema: z.ZodType<Body>;
}

export interface ApiResponse<Body> {
  body: Body;
  serverTime: number;
}

export interface TransportListener {
  /** The API answered; the server's clock read `serverTime` when the device's read `deviceTime`. */
  onServerReached: (serverTime: number, deviceTime: number) => void;
  onServerUnreachable: () => void;
}

type Transport = <Body>(request: TransportRequest<Body>) => Promise<ApiResponse<Body>>;

function parseResponseBody<Body>(
  { status, data }: AxiosResponse<string>,
  { url, schema }: TransportRequest<Body>,
): Body {
  if (status >= 300) throw parseErrorBody(data);
  const result = schema.safeParse(status === 204 ? null : parseJson(data));
  if (result.success) return result.data;
  throw new AppError('INVALID_RESPONSE', `invalid response from ${url}: ${result.error.message}`);
}

/** Returns a function that sends one request and rejects with an AppError. */
export function createTransport(
  { serverUrl, httpAdapter, tokenStore, deviceClock }: PlatformServices,
  listener: TransportListener,
): Transport {
  const axiosInstance = axios.create({
    baseURL: `${serverUrl}/api`,
    adapter: httpAdapter,
    headers: tokenStore.transport === 'cookie' ? { [TOKEN_TRANSPORT_HEADER]: 'cookie' } : {},
    responseType: 'text',
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  return async (request) => {
    const { url, method, params, headers, timeout = DEFAULT_TIMEOUT_MS } = request;
    // axios can label a POST without a body as a form, which the API refuses.
    const data = request.data ?? (method === 'POST' ? {} : undefined);
    const deadline = deviceClock.getTime() + timeout;
    const response = await axiosInstance
      .request<string>({ url, method, data, params, headers, timeout })
      .catch((error: unknown) => {
        listener.onServerUnreachable();
        const isTimeout = axios.isAxiosError(error) && error.code === AxiosError.ETIMEDOUT;
        throw new AppError(isTimeout ? 'TIMEOUT' : 'NETWORK_ERROR', `${url}: ${String(error)}`);
      });

    const serverTime = Date.parse(String(response.headers[SERVER_TIME_HEADER]));
    if (Number.isNaN(serverTime)) {
      listener.onServerUnreachable();
      throw new AppError(
        'INVALID_RESPONSE',
        `response ${response.status} from ${url} has no ${SERVER_TIME_HEADER} header`,
      );
    }
    // A suspended app handles its response late; that delay must not set the clock back.
    listener.onServerReached(serverTime, Math.min(deviceClock.getTime(), deadline));

    return { body: parseResponseBody(response, request), serverTime };
  };
}
