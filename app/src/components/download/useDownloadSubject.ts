import type { DownloadSubject } from '../../services/api/downloadRequests';
import { selectProject, selectScaffold, useAppSelector } from '../../store';

/** Returns the scaffold with `scaffoldId` or, without one, the whole project. */
export function useDownloadSubject(projectId: string, scaffoldId?: string): DownloadSubject {
  const name = useAppSelector((state) =>
    scaffoldId ? selectScaffold(state, scaffoldId)?.ref : selectProject(state, projectId)?.name,
  );
  return {
    url: scaffoldId ? `/scaffolds/${scaffoldId}` : `/projects/${projectId}`,
    name: name ?? '',
  };
}
