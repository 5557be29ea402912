import { createChecklist } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { addMember, signUpCompany } from '../../../test/accounts';
import { raceRequests } from '../../../test/races';
import { countOutcomes, getOutcome } from '../../../test/responses';
import {
  createInspectionRequest,
  createProject,
  createScaffold,
  recordInspection,
} from '../../../test/scaffolds';
import { setSubscriptionState, setUpTestCompany } from '../../../test/testCompany';
import { inspections } from '../../database/schema/inspections';

const { server, manager, inspector } = setUpTestCompany();

const selectInspections = ({ id }) =>
  server.database.select().from(inspections).where(eq(inspections.scaffoldId, id));
const getScaffold = async ({ id }) => (await manager.get(`/scaffolds/${id}`)).body;

function raceInspections({ id }, bodies) {
  return raceRequests(server, { table: 'scaffolds', id }, () =>
    bodies.map((body) => inspector.post('/inspections', body)),
  );
}

async function getAlertKinds(member, { id }) {
  const { body } = await member.get('/notifications');
  return body.items.filter(({ scaffoldId }) => scaffoldId === id).map(({ kind }) => kind);
}

describe('recording an inspection', () => {
  it.each(['safe', 'unsafe', 'incomplete'])(
    'sets the status to %s, due in 7 days',
    async (result) => {
      const checklist = { ...createChecklist(true), ties: false };
      const fields = { result, checklist, comments: 'x'.repeat(4000), lat: 51.5, lng: -0.1 };

      const { id, scaffold } = await recordInspection(
        server,
        inspector,
        await createScaffold(manager),
        fields,
      );

      expect(scaffold).toMatchObject({
        status: result,
        nextDueAt: '2027-01-11T09:00:00.000Z',
        lastInspection: {
          id,
          inspectorName: 'Test Inspector',
          untickedItems: ['ties'],
          comments: `${'x'.repeat(159)}…`,
        },
      });
      expect(await getScaffold(scaffold)).toEqual(scaffold);
      expect((await manager.get(`/inspections/${id}`)).body).toMatchObject(fields);
    },
  );

  it('keeps the report facts as they were on receipt', async () => {
    const author = await addMember(server, manager);
    const project = await createProject(manager, {
      client: 'Example Homes',
      clientAddress: '1 High Street',
      address: '2 Quay Road',
    });
    const scaffold = await createScaffold(manager, {
      projectId: project.id,
      location: 'North',
      description: 'Independent',
    });
    await recordInspection(server, author, scaffold);

    await manager.patch(`/projects/${project.id}`, { name: 'New', client: 'New', address: 'New' });
    await manager.patch(`/scaffolds/${scaffold.id}`, { ref: 'New', location: 'New' });
    await author.patch('/me', { name: 'New' });

    expect(await selectInspections(scaffold)).toMatchObject([
      {
        companyName: 'Test Scaffolding',
        projectName: 'Riverside Block A',
        client: 'Example Homes',
        clientAddress: '1 High Street',
        siteAddress: '2 Quay Road',
        scaffoldRef: 'S-01',
        scaffoldLocation: 'North',
        scaffoldDescription: 'Independent',
        inspectorName: 'Test Inspector',
      },
    ]);
  });

  it('fills in a missing job title, and never overwrites one', async () => {
    const author = await addMember(server, manager);
    const scaffold = await createScaffold(manager);
    await recordInspection(server, author, scaffold, { inspectorJobTitle: 'Supervisor' });
    await recordInspection(server, author, scaffold, { inspectorJobTitle: 'Other' });

    expect((await author.get('/me')).body.jobTitle).toBe('Supervisor');
    expect(await selectInspections(scaffold)).toMatchObject(
      Array(2).fill({ inspectorJobTitle: 'Supervisor' }),
    );
  });

  it('keeps all of 10 concurrent inspections, and the latest sets the status', async () => {
    const scaffold = await createScaffold(manager);
    const bodies = Array.from({ length: 10 }, (_, index) =>
      createInspectionRequest(server, scaffold, {
        result: index === 0 ? 'incomplete' : 'safe',
        inspectedAt: `2027-01-04T08:5${9 - index}:00Z`,
      }),
    );
    expect(countOutcomes(await raceInspections(scaffold, bodies))).toEqual({ 201: 10 });
    expect(await getScaffold(scaffold)).toMatchObject({
      status: 'incomplete',
      lastInspection: { id: bodies[0].id },
    });
  });
});

describe('a repeated id', () => {
  it('succeeds with another sentAt, and keeps the time resolved on the first receipt', async () => {
    const scaffold = await createScaffold(manager);
    const lastServerTime = '2027-01-04T08:00:00.000Z';
    const request = createInspectionRequest(server, scaffold, { lastServerTime });
    const sendRequest = (sentAt) =>
      inspector.post('/inspections', { ...request, sentAt }).then(getOutcome);

    expect(await sendRequest('2027-01-04T10:00:00Z')).toBe('201');
    expect(await sendRequest('2027-01-04T09:00:00Z')).toBe('200');
    expect(await sendRequest(undefined)).toBe('200');
    expect(await selectInspections(scaffold)).toMatchObject([
      { inspectedAt: lastServerTime, isTimeAdjusted: true },
    ]);
  });

  it('stores one inspection and sends one alert for 10 concurrent identical requests', async () => {
    const scaffold = await createScaffold(manager);
    const request = createInspectionRequest(server, scaffold, { result: 'unsafe' });

    const responses = await raceInspections(scaffold, Array(10).fill(request));

    expect(countOutcomes(responses)).toEqual({ 201: 1, 200: 9 });
    expect(responses.map(({ body }) => body)).toEqual(Array(10).fill(responses[0].body));
    expect(await selectInspections(scaffold)).toHaveLength(1);
    expect(await getAlertKinds(manager, scaffold)).toEqual(['unsafe']);
  });

  it('is acknowledged with the current scaffold, and keeps its adjusted time', async () => {
    const scaffold = await createScaffold(manager);
    const request = createInspectionRequest(server, scaffold, {
      result: 'unsafe',
      isClockUnreliable: true,
    });
    await inspector.post('/inspections', request);
    server.clock.setTime('2027-01-05T09:00:00Z');
    const { scaffold: currentScaffold } = await recordInspection(server, manager, scaffold);

    expect(await inspector.post('/inspections', request)).toMatchObject({
      status: 200,
      body: { id: request.id, scaffold: currentScaffold },
    });
  });

  it('returns 409 with other content or another author, and the row is unchanged', async () => {
    const [scaffold, otherScaffold] = [
      await createScaffold(manager),
      await createScaffold(manager),
    ];
    const request = createInspectionRequest(server, scaffold, { result: 'unsafe' });
    await inspector.post('/inspections', request);
    const storedRows = await selectInspections(scaffold);

    const responses = [
      await inspector.post('/inspections', { ...request, result: 'safe' }),
      await inspector.post('/inspections', { ...request, checklist: createChecklist(false) }),
      await inspector.post('/inspections', { ...request, scaffoldId: otherScaffold.id }),
      await manager.post('/inspections', request),
    ];

    expect(countOutcomes(responses)).toEqual({ '409 INSPECTION_ID_CONFLICT': 4 });
    expect(await selectInspections(scaffold)).toEqual(storedRows);
    expect((await getScaffold(scaffold)).status).toBe('unsafe');
  });

  it('is independent of the same id in another company', async () => {
    const { id } = await recordInspection(server, inspector, await createScaffold(manager));
    const foreignManager = await signUpCompany(server);
    await recordInspection(server, foreignManager, await createScaffold(foreignManager), {
      id,
      result: 'unsafe',
    });

    expect((await manager.get(`/inspections/${id}`)).body.result).toBe('safe');
    expect((await foreignManager.get(`/inspections/${id}`)).body.result).toBe('unsafe');
  });

  it('succeeds while read-only, where a new inspection gets 402', async () => {
    const scaffold = await createScaffold(manager);
    const request = createInspectionRequest(server, scaffold);
    await inspector.post('/inspections', request);
    await setSubscriptionState(server, manager, 'expired');

    expect(getOutcome(await inspector.post('/inspections', request))).toBe('200');
    const response = await inspector.post(
      '/inspections',
      createInspectionRequest(server, scaffold),
    );
    expect(getOutcome(response)).toBe('402 SUBSCRIPTION_REQUIRED');
    expect(await selectInspections(scaffold)).toHaveLength(1);
  });
});

describe('a late inspection', () => {
  it('sends no alert when a later result has superseded it', async () => {
    const { scaffold } = await recordInspection(server, manager, await createScaffold(manager));
    await recordInspection(server, inspector, scaffold, {
      result: 'unsafe',
      inspectedAt: '2027-01-04T08:00:00Z',
    });
    expect(await getScaffold(scaffold)).toEqual(scaffold);
    expect(await getAlertKinds(manager, scaffold)).toEqual([]);
  });

  it.each([
    ['before the dismantling', { inspectedAt: '2027-01-04T09:30:00Z' }, []],
    ['after the dismantling', { inspectedAt: '2027-01-04T10:30:00Z' }, ['conflict']],
    ['at an unknown time', { result: 'safe', isClockUnreliable: true }, ['conflict']],
  ])(
    'made %s joins the history of an archived project, changing no status',
    async (_description, fields, expectedKinds) => {
      const { id, projectId } = await createScaffold(manager);
      server.clock.setTime('2027-01-04T10:00:00Z');
      const { body: scaffold } = await manager.post(`/scaffolds/${id}/dismantle`);
      await manager.patch(`/projects/${projectId}`, { archived: true });
      server.clock.setTime('2027-01-04T11:00:00Z');

      await recordInspection(server, inspector, scaffold, { result: 'unsafe', ...fields });

      expect(await getScaffold(scaffold)).toEqual(scaffold);
      expect(await selectInspections(scaffold)).toHaveLength(1);
      expect(await getAlertKinds(manager, scaffold)).toEqual(expectedKinds);
      expect(await getAlertKinds(inspector, scaffold)).toEqual(expectedKinds);
    },
  );
});

describe('inspection time', () => {
  /** Records `fieldSets` on one new scaffold in the given order and on another in reverse. */
  async function recordInBothOrders(fieldSets) {
    const scaffolds = [];
    for (const orderedFieldSets of [fieldSets, fieldSets.toReversed()]) {
      const scaffold = await createScaffold(manager);
      for (const fields of orderedFieldSets)
        await recordInspection(server, inspector, scaffold, fields);
      scaffolds.push(await getScaffold(scaffold));
    }
    return scaffolds.map(({ status }) => status);
  }

  it.each([
    [
      'a Safe from a clock a year ahead',
      { inspectedAt: '2028-01-04T09:00:00Z', lastServerTime: '2027-01-04T08:00:00Z' },
      { inspectedAt: '2027-01-04T10:00:00Z' },
    ],
    [
      'an Unsafe from a clock reset to 2016',
      { inspectedAt: '2027-01-04T10:00:00Z' },
      { inspectedAt: '2016-01-01T00:00:00Z', isClockUnreliable: true },
    ],
    [
      'equal times',
      { inspectedAt: '2027-01-04T10:00:00Z' },
      { inspectedAt: '2027-01-04T11:00:00+01:00' },
    ],
  ])(
    'leaves the scaffold Unsafe in either arrival order with %s',
    async (_description, safeFields, unsafeFields) => {
      server.clock.setTime('2027-01-04T11:00:00Z');
      const statuses = await recordInBothOrders([
        safeFields,
        { ...unsafeFields, result: 'unsafe' },
      ]);
      expect(statuses).toEqual(['unsafe', 'unsafe']);
    },
  );

  it.each([
    ['2027-01-04T09:04:00.000Z', '2027-01-04T09:00:00.000Z', false],
    ['9998-12-31T23:59:59.999Z', '2027-01-04T08:00:00.000Z', true],
    ['1900-01-01T00:00:00.000Z', '1900-01-01T00:00:00.000Z', false],
  ])(
    'keeps the reported time %s and counts it as %s',
    async (reportedInspectedAt, inspectedAt, isTimeAdjusted) => {
      const scaffold = await createScaffold(manager);
      await recordInspection(server, inspector, scaffold, {
        inspectedAt: reportedInspectedAt,
        lastServerTime: '2027-01-04T08:00:00Z',
      });
      expect(await selectInspections(scaffold)).toMatchObject([
        { reportedInspectedAt, inspectedAt, isTimeAdjusted },
      ]);
    },
  );

  it('uses the interval that was in force when the inspection was made', async () => {
    const scaffold = await createScaffold(manager);
    server.clock.setTime('2027-01-05T09:00:00Z');
    await manager.patch(`/projects/${scaffold.projectId}`, { intervalDays: 30 });
    server.clock.setTime('2027-01-06T09:00:00Z');
    await manager.patch(`/projects/${scaffold.projectId}`, { intervalDays: 1 });

    for (const [inspectedAt, expectedDueAt] of [
      ['2027-01-04T09:00:00Z', '2027-01-11T09:00:00.000Z'],
      ['2027-01-05T10:00:00Z', '2027-02-04T10:00:00.000Z'],
      ['2027-01-06T09:00:00Z', '2027-01-07T09:00:00.000Z'],
    ]) {
      const acknowledgement = await recordInspection(server, inspector, scaffold, { inspectedAt });
      expect(acknowledgement.scaffold.nextDueAt).toBe(expectedDueAt);
    }
  });
});
