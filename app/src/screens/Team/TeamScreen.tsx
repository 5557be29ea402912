import type { Invite, Member } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import type { HeaderAction } from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { Sheet } from '../../components/overlay/Sheet';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Skeleton } from '../../components/ui/Skeleton';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { getErrorMessage, selectTimeContext, selectWriteAccess, useAppSelector } from '../../store';
import { describeInvite } from './describeInvite';
import { InviteForm } from './InviteForm';
import { InviteSheet } from './InviteSheet';
import { MEMBER_COLUMNS, MemberRow } from './MemberRow';
import { MemberSheet } from './MemberSheet';
import { useTeam } from './useTeam';

type OpenSheet =
  { type: 'newInvite' } | { type: 'invite'; invite: Invite } | { type: 'member'; member: Member };

export default function TeamScreen(): ReactNode {
  const isWide = useIsWideLayout();
  const timeContext = useAppSelector(selectTimeContext);
  const hasWriteAccess = useAppSelector(selectWriteAccess).isAllowed;
  const { team, error, refetch } = useTeam();
  const { members = [], invites = [], isEmailEnabled = true } = team ?? {};
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const showInvite = (invite: Invite): void => setSheet({ type: 'invite', invite });
  const refreshAction: HeaderAction = {
    label: 'Refresh',
    icon: 'refresh',
    onPress: () => void refetch(),
  };
  const inviteAction: HeaderAction = {
    label: 'Invite member',
    icon: 'person-add',
    variant: 'filled',
    isDisabled: !hasWriteAccess,
    onPress: () => setSheet({ type: 'newInvite' }),
  };

  const inviteList = invites.length > 0 && (
    <RowGroup title="Invited">
      {invites.map((invite) => (
        <ListRow
          key={invite.id}
          title={invite.email}
          subtitle={describeInvite(invite, timeContext)}
          icon={invite.isExpired ? 'time' : 'mail'}
          tone={invite.isExpired ? 'neutral' : 'primary'}
          onPress={() => showInvite(invite)}
        />
      ))}
    </RowGroup>
  );
  const firstInvitePrompt = members.length === 1 && (
    <EmptyState
      icon="people"
      title="It is just you so far"
      message="Invite your inspectors, so that each inspection carries the name of the person who did it."
    />
  );

  return (
    <>
      <ListScreen
        title="Team"
        caption={team?.summary}
        actions={isWide ? [refreshAction, inviteAction] : [refreshAction]}
        items={members}
        columns={MEMBER_COLUMNS}
        getKey={({ id }) => id}
        renderItem={(member) => (
          <MemberRow member={member} onPress={() => setSheet({ type: 'member', member })} />
        )}
        emptyContent={
          error === undefined ? <Skeleton /> : <ErrorState error={error} onRetry={refetch} />
        }
        endContent={inviteList || firstInvitePrompt}
        onRefresh={refetch}
      >
        <ReadOnlyBanner />
        {team && error !== undefined && (
          <Banner
            icon="cloud-offline"
            title="This list may be out of date"
            message={getErrorMessage(error)}
          />
        )}
        {!isEmailEnabled && (
          <Banner
            icon="mail"
            title="Email is off"
            message="Invites, alerts and password resets are not emailed. Send each invite link yourself."
          />
        )}
        {!isWide && <Button {...inviteAction} />}
      </ListScreen>
      <Sheet
        isOpen={sheet?.type === 'newInvite'}
        title="Invite member"
        icon="person-add"
        onClose={closeSheet}
      >
        <InviteForm isEmailEnabled={isEmailEnabled} onInvited={showInvite} />
      </Sheet>
      {sheet?.type === 'invite' && (
        <InviteSheet
          invite={sheet.invite}
          isEmailEnabled={isEmailEnabled}
          onResent={showInvite}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'member' && <MemberSheet member={sheet.member} onClose={closeSheet} />}
    </>
  );
}
