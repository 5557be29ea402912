import {
  type Member,
  memberPageSchema,
  memberSchema,
  type Page,
  type UpdateMemberRequest,
} from '@putlog/domain';
import { baseApi } from './baseApi';

const membersApi = baseApi.enhanceEndpoints({ addTagTypes: ['Members'] }).injectEndpoints({
  endpoints: (build) => ({
    getMembers: build.query<Member[], undefined>({
      query: () => ({ url: '/members', schema: memberPageSchema }),
      transformResponse: ({ items }: Page<Member>) => items,
      providesTags: ['Members'],
    }),
    updateMember: build.mutation<Member, UpdateMemberRequest & { id: string }>({
      query: ({ id, ...data }) => ({
        url: `/members/${id}`,
        method: 'PATCH',
        data,
        schema: memberSchema,
      }),
      invalidatesTags: ['Members'],
    }),
  }),
});

export const { useGetMembersQuery, useUpdateMemberMutation } = membersApi;
