import { randomUUID } from 'node:crypto';
import {
  CHECKLIST_ITEMS,
  DAY_MS,
  HOUR_MS,
  type Project,
  type Scaffold,
  type Snapshot,
  toTimestamp,
} from '@putlog/domain';
import { createServer } from '@putlog/server/createServer';
import type { ServerDependencies } from '@putlog/server/dependencies';
import { runHourlyJob } from '@putlog/server/jobs/runHourlyJob';
import { createPhotoGenerator } from './createPhotoGenerator';
import { type DemoInspection, getDemoHistory } from './getDemoHistory';
import { DEMO_PROJECTS, type DemoProject } from './projects';
import { type DemoTeam, seedDemoTeam } from './seedDemoTeam';

interface SeedContext extends DemoTeam {
  now: number;
  unassignedTagCodes: string[];
  getNextPhoto: () => Blob;
}

interface SeedStep {
  time: number;
  runStep: () => Promise<unknown>;
}

async function seedInspection(
  { requestAsInspector, getNextPhoto }: SeedContext,
  target: Pick<Project, 'lat' | 'lng'> & { scaffoldId: string },
  { time, result = 'safe', untickedItems = [], photoCount = 0, ...notes }: DemoInspection,
): Promise<void> {
  const id = randomUUID();
  const inspectedAt = toTimestamp(time);
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  const checklist = Object.fromEntries(
    CHECKLIST_ITEMS.map((item) => [item, !untickedItems.includes(item)]),
  );
  const inspection = { id, result, checklist, inspectedAt, photoIds, ...target, ...notes };
  await requestAsInspector('POST', '/inspections', inspection);
  await Promise.all(
    photoIds.map((photoId) => {
      const formData = new FormData();
      formData.append('id', photoId);
      formData.append('takenAt', inspectedAt);
      formData.append('file', getNextPhoto(), 'photo.jpg');
      return requestAsInspector('POST', `/inspections/${id}/photos`, formData);
    }),
  );
}

/** Creates the project, and returns the steps that create its scaffolds and their history. */
async function seedProject(context: SeedContext, demoProject: DemoProject): Promise<SeedStep[]> {
  const { requestAsManager, requestAsInspector, unassignedTagCodes, now } = context;
  const { scaffolds, inspectionAgeDays, archived, ...fields } = demoProject;
  const { id: projectId, lat, lng } = await requestAsManager<Project>('POST', '/projects', fields);
  const steps: SeedStep[] = [];
  const addStep = (time: number | undefined, runStep: SeedStep['runStep']): void => {
    if (time !== undefined) steps.push({ time, runStep });
  };

  scaffolds.forEach((details, index) => {
    const history = getDemoHistory(demoProject, index, now);
    let scaffold: Scaffold;
    addStep(history.createdAt, async () => {
      scaffold = await requestAsManager('POST', '/scaffolds', {
        ...details,
        projectId,
        description: `Tube and fitting, ${4 - (index % 3)} lifts, general purpose`,
        tagCode: unassignedTagCodes.pop(),
      });
    });
    for (const inspection of history.inspections) {
      addStep(inspection.time, () =>
        seedInspection(context, { scaffoldId: scaffold.id, lat, lng }, inspection),
      );
    }
    addStep(history.tagReplacedAt, () =>
      requestAsInspector('POST', '/tags/replace', {
        scaffoldId: scaffold.id,
        currentTagId: scaffold.currentTagId,
        newTagCode: unassignedTagCodes.pop(),
        reason: 'lost',
      }),
    );
    addStep(history.dismantledAt, () =>
      requestAsManager('POST', `/scaffolds/${scaffold.id}/dismantle`),
    );
  });
  if (archived)
    addStep(now, () => requestAsManager('PATCH', `/projects/${projectId}`, { archived }));
  return steps;
}

/** Replays four weeks of work in time order. The trial starts now, so all of it remains. */
export async function seedDemoCompany(dependencies: ServerDependencies): Promise<void> {
  const now = dependencies.clock.now().getTime();
  let replayTime = now;
  const replayDependencies = { ...dependencies, clock: { now: () => new Date(replayTime) } };
  const server = createServer(replayDependencies);

  const [team, getNextPhoto] = await Promise.all([seedDemoTeam(server), createPhotoGenerator()]);
  replayTime = now - 30 * DAY_MS;
  await team.requestAsManager('POST', '/tag-batches', { quantity: 40 });
  const { tags } = await team.requestAsManager<Snapshot>('GET', '/sync/tags');
  const context = { ...team, now, getNextPhoto, unassignedTagCodes: tags.map((tag) => tag.code) };

  const steps: SeedStep[] = [];
  for (const project of DEMO_PROJECTS) steps.push(...(await seedProject(context, project)));
  for (const hoursAgo of [26.5, 13, 1]) {
    steps.push({ time: now - hoursAgo * HOUR_MS, runStep: () => runHourlyJob(replayDependencies) });
  }
  for (const step of steps.sort((first, second) => first.time - second.time)) {
    replayTime = step.time;
    await step.runStep();
  }
  await server.close();
}
