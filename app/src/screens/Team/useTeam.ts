import { formatCount, type Invite, joinPhrases, type Member } from '@putlog/domain';
import { useGetInvitesQuery } from '../../services/api/invitesApi';
import { useGetMembersQuery } from '../../services/api/membersApi';

interface Team {
  members: Member[];
  invites: Invite[];
  isEmailEnabled: boolean;
  /** For example "7 members · 1 invited". */
  summary: string;
}

interface TeamQuery {
  /** Undefined until both members and invites have loaded. */
  team: Team | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function useTeam(): TeamQuery {
  const { data: members, ...membersQuery } = useGetMembersQuery(undefined);
  const { data: invitePage, ...invitesQuery } = useGetInvitesQuery(undefined);
  return {
    team: members &&
      invitePage && {
        members,
        invites: invitePage.items,
        isEmailEnabled: invitePage.isEmailEnabled,
        summary: joinPhrases([
          formatCount(members.filter(({ active }) => active).length, 'member'),
          invitePage.items.length > 0 && `${invitePage.items.length} invited`,
        ]),
      },
    error: membersQuery.error ?? invitesQuery.error,
    refetch: () => Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  };
}
