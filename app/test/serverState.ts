import { createProject, createScaffold, createTagCodes } from '@putlog/server/test/scaffolds';

/** Creates the tagged scaffolds S-1 to S-`count` in a new project. */
export async function createScaffolds(manager, count) {
  const { id: projectId } = await createProject(manager);
  const tagCodes = await createTagCodes(manager, count);
  return Promise.all(
    tagCodes.map((tagCode, index) =>
      createScaffold(manager, { projectId, tagCode, ref: `S-${index + 1}` }),
    ),
  );
}

/** Returns the inspections that the server has for `scaffold`, newest first. */
export async function getInspections(member, scaffold) {
  return (await member.get(`/scaffolds/${scaffold.id}/history?filter=inspections`)).body.items;
}

export async function getServerStatus(member, scaffold) {
  return (await member.get(`/scaffolds/${scaffold.id}`)).body.status;
}

export function advanceTime({ clock }, durationMs) {
  clock.setTime(clock.now().getTime() + durationMs);
}
