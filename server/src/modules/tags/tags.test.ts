import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { signUpCompany } from '../../../test/accounts';
import { forceRace } from '../../../test/races';
import { countOutcomes, getOutcome } from '../../../test/responses';
import {
  createProject,
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
} from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';
import { tags } from '../../database/schema/tags';

const { server, manager, inspector } = setUpTestCompany();

const lookUpTag = (input) => inspector.get(`/tags/${encodeURIComponent(input)}`);

async function getTagStates(codes) {
  const { body } = await inspector.get('/sync/tags');
  return body.tags
    .filter(({ code }) => codes.includes(code))
    .map(({ state }) => state)
    .sort();
}

describe('tag batches', () => {
  it('generates up to 1,000 distinct codes, and names the limit beyond that', async () => {
    expect(new Set(await createTagCodes(manager, 1000)).size).toBe(1000);
    const response = await manager.post('/tag-batches', { quantity: 1001 });
    expect(response.body.error.details).toEqual([
      { path: 'quantity', message: 'Enter a number of tags from 1 to 1,000' },
    ]);
  });
});

describe('tag lookup', () => {
  it('finds the same tag however its code is typed', async () => {
    const [generatedCode] = await createTagCodes(manager, 1);
    await server.database
      .update(tags)
      .set({ code: '7KQ2M9XD01' })
      .where(eq(tags.code, generatedCode));
    for (const input of [' 7kq2m-9xd01 ', 'TAG:7KQ2M9XD01', '7KQ2M 9XDOl']) {
      expect((await lookUpTag(input)).body).toEqual({
        code: '7KQ2M9XD01',
        state: 'unassigned',
        scaffoldId: null,
        retirement: null,
        scaffold: null,
      });
    }
  });

  it("returns the same error for an unknown, a malformed and another company's code", async () => {
    const [foreignCode] = await createTagCodes(await signUpCompany(server), 1);
    const responses = await Promise.all(
      [foreignCode, 'ZZZZZZZZZZ', 'https://example.com/menu', '%', '\0'].map(lookUpTag),
    );
    expect(countOutcomes(responses)).toEqual({ '404 TAG_NOT_FOUND': 5 });
    expect(new Set(responses.map(({ body }) => body.error.message)).size).toBe(1);
  });
});

describe('tag replacement', () => {
  it('retires the old tag and shows every inspection through the new one', async () => {
    const scaffold = await createScaffold(manager);
    for (let index = 0; index < 3; index += 1) await recordInspection(server, inspector, scaffold);
    const [newTagCode] = await createTagCodes(manager, 1);

    await replaceTag(inspector, scaffold, newTagCode, 'lost');

    const { body: newTag } = await lookUpTag(newTagCode);
    expect(newTag).toMatchObject({ state: 'linked', scaffold: { status: 'safe' } });
    const { body: history } = await inspector.get(`/scaffolds/${newTag.scaffoldId}/history`);
    expect(history.items.filter(({ type }) => type === 'inspection')).toHaveLength(3);
    expect((await lookUpTag(scaffold.currentTagCode)).body).toMatchObject({
      state: 'retired',
      scaffoldId: scaffold.id,
      retirement: { reason: 'lost', retiredAt: '2027-01-04T09:00:00.000Z' },
    });
  });

  it.each([
    ['tagged', {}, 'damaged'],
    ['untagged', { tagCode: null }, 'new'],
  ])('accepts a repeat for a scaffold that was %s', async (_description, fields, reason) => {
    const scaffold = await createScaffold(manager, fields);
    const [newTagCode] = await createTagCodes(manager, 1);

    const { body } = await replaceTag(inspector, scaffold, newTagCode, reason);
    expect(body.currentTagCode).toBe(newTagCode);
    expect((await replaceTag(inspector, scaffold, newTagCode, reason)).body).toEqual(body);
    expect((await inspector.get(`/scaffolds/${scaffold.id}/history`)).body.counts.all).toBe(2);
  });

  it('returns 409 when currentTagId does not match the linked tag', async () => {
    const scaffold = await createScaffold(manager);
    const [newTagCode] = await createTagCodes(manager, 1);
    const responses = [
      await replaceTag(inspector, { ...scaffold, currentTagId: null }, newTagCode),
      await replaceTag(inspector, { ...scaffold, currentTagId: randomUUID() }, newTagCode),
      await replaceTag(
        inspector,
        { ...scaffold, currentTagId: randomUUID() },
        scaffold.currentTagCode,
      ),
    ];
    expect(countOutcomes(responses)).toEqual({ '409 CURRENT_TAG_MISMATCH': 3 });
  });

  it('keeps the current tag when the new one is retired, linked or foreign', async () => {
    const originalScaffold = await createScaffold(manager);
    const [tagCode] = await createTagCodes(manager, 1);
    const [foreignCode] = await createTagCodes(await signUpCompany(server), 1);
    const { body: scaffold } = await replaceTag(inspector, originalScaffold, tagCode);

    const responses = await Promise.all(
      [originalScaffold.currentTagCode, tagCode, foreignCode].map((code) =>
        replaceTag(inspector, scaffold, code),
      ),
    );

    expect(responses.map(getOutcome)).toEqual([
      '409 TAG_RETIRED',
      '409 TAG_ALREADY_LINKED',
      '404 TAG_NOT_FOUND',
    ]);
    expect((await lookUpTag(tagCode)).body).toMatchObject({ state: 'linked', scaffold });
  });
});

describe('concurrent tag replacement', () => {
  const raceReplacements = (lockedRow, replacements) =>
    forceRace(server, lockedRow, async (waitUntilBlocked) => {
      const requests = replacements.map(([scaffold, code]) =>
        replaceTag(inspector, scaffold, code),
      );
      await waitUntilBlocked(Math.min(requests.length, 5));
      return requests;
    });

  it('applies one of 50 replacements on one scaffold', async () => {
    const scaffold = await createScaffold(manager);
    const codes = await createTagCodes(manager, 50);

    const responses = await raceReplacements(
      { table: 'scaffolds', id: scaffold.id },
      codes.map((code) => [scaffold, code]),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 1, '409 CURRENT_TAG_MISMATCH': 49 });
    expect(await getTagStates(codes)).toEqual(['linked', ...Array(49).fill('unassigned')]);
  });

  it('links one tag to one of 50 scaffolds', async () => {
    const { id: projectId } = await createProject(manager);
    const [newTagCode, ...codes] = await createTagCodes(manager, 51);
    const scaffolds = await Promise.all(
      codes.map((tagCode) => createScaffold(manager, { projectId, ref: tagCode, tagCode })),
    );
    const [{ id }] = await server.database.select().from(tags).where(eq(tags.code, newTagCode));

    const responses = await raceReplacements(
      { table: 'tags', id },
      scaffolds.map((scaffold) => [scaffold, newTagCode]),
    );

    expect(countOutcomes(responses)).toEqual({ 200: 1, '409 TAG_ALREADY_LINKED': 49 });
    expect(await getTagStates(codes)).toEqual([...Array(49).fill('linked'), 'retired']);
  });

  it("does not deadlock when two scaffolds request each other's tag", async () => {
    const [firstScaffold, secondScaffold] = [
      await createScaffold(manager),
      await createScaffold(manager),
    ];
    const responses = await raceReplacements({ table: 'tags', id: firstScaffold.currentTagId }, [
      [firstScaffold, secondScaffold.currentTagCode],
      [secondScaffold, firstScaffold.currentTagCode],
    ]);
    expect(countOutcomes(responses)).toEqual({ '409 TAG_ALREADY_LINKED': 2 });
  });
});
