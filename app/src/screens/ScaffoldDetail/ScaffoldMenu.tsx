import { formatTagCode } from '@putlog/domain';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../components/overlay/ActionSheet';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConnectionGuard } from '../../hooks/useConnectionGuard';
import { useNavigate } from '../../navigation/useNavigate';
import {
  dismantleScaffold,
  type ScaffoldItem,
  selectIsManager,
  useAppDispatch,
  useAppSelector,
} from '../../store';

interface ScaffoldMenuProps {
  item: ScaffoldItem;
  isOpen: boolean;
  onClose: () => void;
}

export function ScaffoldMenu({
  item: { scaffold, project },
  isOpen,
  onClose,
}: ScaffoldMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();
  const requireConnection = useConnectionGuard();
  const { navigate, popTo } = useNavigate();
  const isManager = useAppSelector(selectIsManager);
  const params = { scaffoldId: scaffold.id };

  const [handleDismantle] = useAsyncAction(async () => {
    const tagNote = scaffold.currentTagCode
      ? `, and tag ${formatTagCode(scaffold.currentTagCode)} becomes a spare`
      : '';
    const isConfirmed = await confirm({
      icon: 'archive',
      tone: 'danger',
      title: `Mark ${scaffold.ref} dismantled?`,
      subtitle: project.name,
      message: `This cannot be undone. Its history is kept${tagNote}.`,
      confirmLabel: 'Mark dismantled',
    });
    if (!isConfirmed) return;
    // Drops the scanned tag from the route, so that the screen stays on the scaffold.
    popTo({ screen: 'ScaffoldDetail', params });
    await dispatch(dismantleScaffold(scaffold.id));
    showToast(`${scaffold.ref} marked dismantled`);
  });

  return (
    <ActionSheet
      title={scaffold.ref}
      subtitle={project.name}
      isOpen={isOpen}
      onClose={onClose}
      actions={[
        {
          icon: 'create',
          title: 'Edit scaffold',
          subtitle: 'Reference, location, description and notes',
          onPress: () =>
            requireConnection('Editing a scaffold', () =>
              navigate({ screen: 'EditScaffold', params }),
            ),
        },
        isManager && {
          icon: 'archive',
          tone: 'danger',
          title: 'Mark dismantled',
          subtitle: 'Ends its inspections and frees its tag',
          onPress: () => requireConnection('Marking a scaffold dismantled', handleDismantle),
        },
      ]}
    />
  );
}
