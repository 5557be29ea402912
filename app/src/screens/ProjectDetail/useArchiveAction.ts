import { formatCount, type Project } from '@putlog/domain';
import { useConfirm } from '../../components/overlay/useConfirm';
import { useToast } from '../../components/overlay/useToast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { updateProject, useAppDispatch } from '../../store';

/** Returns a function that archives `project` after a confirmation, or restores it. */
export function useArchiveAction(project: Project, inServiceCount: number): () => void {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showToast = useToast();

  async function confirmArchiving(): Promise<boolean> {
    if (inServiceCount === 0) {
      return confirm({
        icon: 'archive',
        title: `Archive ${project.name}?`,
        message: 'Its history and downloads stay available, and you can restore it at any time.',
        confirmLabel: 'Archive project',
      });
    }
    await confirm({
      icon: 'archive',
      title: `${project.name} cannot be archived yet`,
      message: `This project still has ${formatCount(inServiceCount, 'scaffold')} in service. Mark ${inServiceCount === 1 ? 'it' : 'them'} dismantled first.`,
      confirmLabel: 'OK',
      cancelLabel: null,
    });
    return false;
  }

  const [toggleArchived] = useAsyncAction(async () => {
    if (!project.archived && !(await confirmArchiving())) return;
    await dispatch(updateProject(project.id, { archived: !project.archived }));
    showToast(project.archived ? 'Project restored' : 'Project archived');
  });
  return toggleArchived;
}
