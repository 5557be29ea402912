import {
  type CreateInviteRequest,
  type Invite,
  type InviteLookup,
  inviteLookupSchema,
  type InvitePage,
  invitePageSchema,
  inviteSchema,
} from '@putlog/domain';
import { baseApi } from './baseApi';
import { noContentSchema } from './transport';

const invitesApi = baseApi.enhanceEndpoints({ addTagTypes: ['Invites'] }).injectEndpoints({
  endpoints: (build) => ({
    getInvites: build.query<InvitePage, undefined>({
      query: () => ({ url: '/invites', schema: invitePageSchema }),
      providesTags: ['Invites'],
    }),
    /** Creates an invite, or resends the open invite of the same address. */
    sendInvite: build.mutation<Invite, CreateInviteRequest>({
      query: (data) => ({ url: '/invites', method: 'POST', data, schema: inviteSchema }),
      invalidatesTags: ['Invites'],
    }),
    revokeInvite: build.mutation<null, string>({
      query: (inviteId) => ({
        url: `/invites/${inviteId}`,
        method: 'DELETE',
        schema: noContentSchema,
      }),
      invalidatesTags: ['Invites'],
    }),
    lookUpInvite: build.query<InviteLookup, string>({
      query: (token) => ({
        url: '/auth/invite/lookup',
        method: 'POST',
        data: { token },
        schema: inviteLookupSchema,
        isPublic: true,
      }),
    }),
  }),
});

export const {
  useGetInvitesQuery,
  useLookUpInviteQuery,
  useRevokeInviteMutation,
  useSendInviteMutation,
} = invitesApi;
