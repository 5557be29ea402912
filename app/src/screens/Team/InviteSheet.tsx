import { type Invite, INVITE_VALIDITY_DAYS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { TextField } from '../../components/form/TextField';
import { Sheet } from '../../components/overlay/Sheet';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useRevokeInviteMutation, useSendInviteMutation } from '../../services/api/invitesApi';
import { selectTimeContext, useAppSelector } from '../../store';
import { describeInvite } from './describeInvite';

interface InviteSheetProps {
  invite: Invite;
  isEmailEnabled: boolean;
  onResent: (invite: Invite) => void;
  onClose: () => void;
}

export function InviteSheet({
  invite,
  isEmailEnabled,
  onResent,
  onClose,
}: InviteSheetProps): ReactNode {
  const { id, email, role, inviteUrl, isExpired } = invite;
  const confirm = useConfirm();
  const showToast = useToast();
  const { linkHandler } = usePlatformServices();
  const timeContext = useAppSelector(selectTimeContext);
  const [sendInvite] = useSendInviteMutation();
  const [revokeInvite] = useRevokeInviteMutation();

  const [shareLink] = useAsyncAction(async () => {
    if ((await linkHandler.shareUrl(inviteUrl)) === 'copied') showToast('Link copied');
  });
  const [resendInvite, isResending] = useAsyncAction(async () => {
    onResent(await sendInvite({ email, role }).unwrap());
    showToast(
      isEmailEnabled ? 'Invite sent again' : `Link renewed for ${INVITE_VALIDITY_DAYS} days`,
    );
  });
  const [handleRevoke, isRevoking] = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: `Revoke the invite for ${email}?`,
      message: 'Its link stops working. You can invite them again later.',
      icon: 'close-circle',
      tone: 'danger',
      confirmLabel: 'Revoke',
    });
    if (!isConfirmed) return;
    await revokeInvite(id).unwrap();
    onClose();
    showToast('Invite revoked');
  });

  return (
    <Sheet
      isOpen
      title={email}
      subtitle={describeInvite(invite, timeContext)}
      icon="mail"
      onClose={onClose}
    >
      {isExpired ? (
        <Banner
          icon="time"
          title="This link has expired"
          message={`You can give them another ${INVITE_VALIDITY_DAYS} days to join.`}
        />
      ) : (
        <>
          <TextField
            label="Invite link"
            value={inviteUrl}
            hint={`${isEmailEnabled ? 'We have emailed this link.' : 'Email is off, so send them this link yourself.'} It works once, for whoever opens it.`}
            readOnly
            selectTextOnFocus
          />
          <Button
            label={Platform.OS === 'web' ? 'Copy link' : 'Share link'}
            icon="link"
            onPress={shareLink}
          />
        </>
      )}
      <Button
        label={isEmailEnabled ? 'Resend invite' : 'Renew link'}
        variant={isExpired ? 'filled' : 'outlined'}
        isLoading={isResending}
        onPress={resendInvite}
      />
      <Button
        label="Revoke invite"
        variant="text"
        tone="danger"
        isLoading={isRevoking}
        onPress={handleRevoke}
      />
    </Sheet>
  );
}
