import type { Page } from '@putlog/domain';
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

/** The `infiniteQueryOptions` of a list that is paged by `nextCursor`. */
export const CURSOR_PAGINATION_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: Page<unknown>): string | null => nextCursor,
};

/** Holds server data that is not in the snapshot. Each resource injects its own endpoints. */
export const baseApi = createApi({
  baseQuery: sendQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
