import { rootReducer } from '../src/store/rootReducer';
import { updateSnapshotState } from '../src/store/snapshot/snapshotSlice';

/** Returns the state of a store that holds these rows. Each row needs only the fields under test. */
export function createSnapshotState({ projects = [{}], scaffolds = [] }) {
  const base = {
    company: { reminderHours: 24, timeZone: 'Europe/London' },
    tags: [],
    projects: projects.map((fields, index) => ({
      id: `project-${index}`,
      name: 'Riverside',
      client: null,
      address: '',
      ...fields,
    })),
    scaffolds: scaffolds.map((fields, index) => ({
      id: `scaffold-${index}`,
      projectId: 'project-0',
      ref: `S-${index}`,
      location: '',
      status: 'incomplete',
      nextDueAt: null,
      lastInspection: null,
      currentTagCode: null,
      createdAt: '2027-01-01T00:00:00.000Z',
      version: 1,
      ...fields,
    })),
  };
  return rootReducer(undefined, updateSnapshotState({ base }));
}
