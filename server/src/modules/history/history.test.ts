import { describe, expect, it } from 'vitest';
import { getOutcome } from '../../../test/responses';
import {
  createScaffold,
  createTagCodes,
  recordInspection,
  replaceTag,
} from '../../../test/scaffolds';
import { setUpTestCompany } from '../../../test/testCompany';

const { server, manager, inspector } = setUpTestCompany();

const getHistory = async ({ id }, query = '') =>
  (await inspector.get(`/scaffolds/${id}/history?${query}`)).body;
const getEntryTypes = async (scaffold, query) =>
  (await getHistory(scaffold, query)).items.map(({ type }) => type);

async function createInspectedScaffold() {
  return (await recordInspection(server, inspector, await createScaffold(manager))).scaffold;
}

describe('scaffold history', () => {
  it('lists each kind of entry, newest first, with its actor and time', async () => {
    const scaffold = await createScaffold(manager, { tagCode: null });
    const [firstCode, secondCode] = await createTagCodes(manager, 2);
    const { body: taggedScaffold } = await replaceTag(inspector, scaffold, firstCode, 'new');
    server.clock.setTime('2027-01-05T09:00:00Z');
    const inspection = await recordInspection(server, inspector, scaffold);
    server.clock.setTime('2027-01-20T09:00:00Z');
    await replaceTag(inspector, taggedScaffold, secondCode, 'damaged');
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);

    expect(await getHistory(scaffold)).toMatchObject({
      items: [
        {
          type: 'dismantled',
          actorName: 'Test Manager',
          tagCode: secondCode,
          occurredAt: '2027-01-20T09:00:00.000Z',
        },
        {
          type: 'tag_replaced',
          actorName: 'Test Inspector',
          tagCode: secondCode,
          previousTagCode: firstCode,
          reason: 'damaged',
        },
        { type: 'expired', occurredAt: '2027-01-12T09:00:00.000Z' },
        {
          type: 'inspection',
          id: inspection.id,
          inspectorName: 'Test Inspector',
          occurredAt: '2027-01-05T09:00:00.000Z',
        },
        { type: 'tag_linked', actorName: 'Test Inspector', tagCode: firstCode },
        { type: 'created', actorName: 'Test Manager', tagCode: null },
      ],
      counts: { all: 6, inspections: 1, tags: 3 },
      nextCursor: null,
    });
    expect(await getEntryTypes(scaffold, 'filter=inspections')).toEqual(['inspection']);
    expect(await getEntryTypes(scaffold, 'filter=tags')).toEqual([
      'dismantled',
      'tag_replaced',
      'tag_linked',
    ]);
  });

  it('shows an expiry although the scaffold was inspected again before any job ran', async () => {
    const scaffold = await createInspectedScaffold();
    server.clock.setTime('2027-01-11T09:10:00Z');
    await recordInspection(server, inspector, scaffold);
    expect(await getEntryTypes(scaffold)).toEqual([
      'inspection',
      'expired',
      'inspection',
      'created',
    ]);
  });

  it('drops the expiry when an on-time inspection is uploaded late', async () => {
    const scaffold = await createInspectedScaffold();
    server.clock.setTime('2027-01-12T09:00:00Z');
    expect(await getEntryTypes(scaffold)).toEqual(['expired', 'inspection', 'created']);

    await recordInspection(server, inspector, scaffold, { inspectedAt: scaffold.nextDueAt });
    expect(await getEntryTypes(scaffold)).toEqual(['inspection', 'inspection', 'created']);
  });

  it('shows no expiry after the dismantling', async () => {
    const scaffold = await createInspectedScaffold();
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    server.clock.setTime('2027-03-01T09:00:00Z');
    expect(await getEntryTypes(scaffold)).toEqual(['dismantled', 'inspection', 'created']);
  });

  it('paginates equal timestamps without omissions or duplicates while entries are added', async () => {
    const scaffold = await createScaffold(manager);
    for (const result of ['safe', 'unsafe', 'incomplete', 'unsafe', 'safe']) {
      await recordInspection(server, inspector, scaffold, { result });
    }
    server.clock.setTime('2027-02-01T09:00:00Z');
    const { items: expectedItems } = await getHistory(scaffold);
    const { lastInspection } = (await manager.get(`/scaffolds/${scaffold.id}`)).body;
    expect(expectedItems).toHaveLength(7);
    expect(expectedItems.slice(0, 2)).toMatchObject([
      { type: 'expired' },
      { id: lastInspection.id },
    ]);

    let page = await getHistory(scaffold, 'limit=2');
    const items = [...page.items];
    while (page.nextCursor) {
      await recordInspection(server, inspector, scaffold);
      page = await getHistory(scaffold, `limit=2&cursor=${page.nextCursor}`);
      items.push(...page.items);
    }
    expect(items).toEqual(expectedItems);
  });

  it.each(['cursor=x', `cursor=${'9'.repeat(20)}_0`, 'limit=0', 'limit=201', 'filter=x'])(
    'refuses the query %s',
    async (query) => {
      const { id } = await createScaffold(manager);
      expect(getOutcome(await inspector.get(`/scaffolds/${id}/history?${query}`))).toBe(
        '400 VALIDATION_FAILED',
      );
    },
  );
});
