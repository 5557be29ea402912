import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { toFailure } from '../errors';
import type { Failure } from '../failure';
import type { ApiRequest, HttpClient } from './httpClient';

export async function toQueryResult<Data>(
  promise: Promise<Data>,
): Promise<{ data: Data } | { error: Failure }> {
  try {
    return { data: await promise };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

const sendQuery: BaseQueryFn<ApiRequest, unknown, Failure> = (request, { extra }) =>
  toQueryResult((extra as { httpClient: HttpClient }).httpClient.requestBody(request));

/** Holds server data that is not in the snapshot. Each resource injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
