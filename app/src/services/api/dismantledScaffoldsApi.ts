import type { Page, Scaffold } from '@putlog/domain';
import { baseApi, CURSOR_PAGINATION_OPTIONS } from './baseApi';
import { scaffoldRequests } from './scaffoldRequests';

export const dismantledScaffoldsApi = baseApi
  .enhanceEndpoints({ addTagTypes: ['DismantledScaffolds'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getDismantledScaffolds: build.infiniteQuery<Page<Scaffold>, string, string | null>({
        infiniteQueryOptions: CURSOR_PAGINATION_OPTIONS,
        query: ({ queryArg: projectId, pageParam }) =>
          scaffoldRequests.listScaffolds({
            project_id: projectId,
            dismantled: true,
            cursor: pageParam ?? undefined,
          }),
        providesTags: ['DismantledScaffolds'],
      }),
    }),
  });

export const { useGetDismantledScaffoldsInfiniteQuery } = dismantledScaffoldsApi;
