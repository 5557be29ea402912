import { joinPhrases, type Member, ROLE_LABELS, type UpdateMemberRequest } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { Sheet } from '../../components/overlay/Sheet';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useUpdateMemberMutation } from '../../services/api/membersApi';
import {
  getErrorMessage,
  refreshSnapshot,
  selectUserId,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { ContactDetails } from './ContactDetails';
import { RoleField } from './RoleField';

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const isCurrentUser = useAppSelector(selectUserId) === member.id;
  const [role, setRole] = useState(member.role);
  const [updateMember, { error, isLoading, originalArgs }] = useUpdateMemberMutation();
  const isSavingRole = isLoading && originalArgs?.role !== undefined;

  async function saveChanges(changes: UpdateMemberRequest, successMessage: string): Promise<void> {
    const { data } = await updateMember({ id: member.id, ...changes });
    if (!data) return;
    onClose();
    showToast(successMessage);
    if (isCurrentUser) await dispatch(refreshSnapshot());
  }

  async function toggleActive(): Promise<void> {
    if (!member.active) return saveChanges({ active: true }, `${member.name} can sign in again`);
    const isConfirmed = await confirm({
      title: isCurrentUser ? 'Deactivate your own account?' : `Deactivate ${member.name}?`,
      message: isCurrentUser
        ? 'You are signed out at once, and only another manager can reactivate you.'
        : 'They are signed out at once. Their inspections stay in the history, but any still on their phone are not sent until you reactivate them.',
      icon: 'ban',
      tone: 'danger',
      confirmLabel: 'Deactivate',
    });
    if (isConfirmed) await saveChanges({ active: false }, `${member.name} is deactivated`);
  }

  return (
    <Sheet
      isOpen
      title={member.name}
      subtitle={joinPhrases([member.jobTitle, member.active ? 'Active' : 'Deactivated'])}
      icon="person"
      onClose={onClose}
    >
      <ContactDetails member={member} />
      <RoleField value={role} onChange={setRole} />
      {error && <Banner tone="danger" title={getErrorMessage(error)} />}
      <Button
        label="Change role"
        isDisabled={role === member.role}
        isLoading={isSavingRole}
        onPress={() => void saveChanges({ role }, `Role changed to ${ROLE_LABELS[role]}`)}
      />
      <Button
        label={member.active ? 'Deactivate member' : 'Reactivate member'}
        variant="outlined"
        tone={member.active ? 'danger' : 'primary'}
        isLoading={isLoading && !isSavingRole}
        onPress={() => void toggleActive()}
      />
    </Sheet>
  );
}
