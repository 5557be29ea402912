import { randomUUID } from 'node:crypto';
import { createFakeCheckoutGateway } from '@putlog/dev/fakes/server';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { addMember, signUpCompany } from '../../test/accounts';
import { getOutcome } from '../../test/responses';
import { createInviteRequest, PUBLIC_ROUTES, ROUTE_CASES } from '../../test/routeCases';
import {
  createProject,
  createScaffold,
  createTagCodes,
  recordInspection,
  uploadPhoto,
} from '../../test/scaffolds';
import { setSubscriptionState } from '../../test/testCompany';
import { setUpTestServer } from '../../test/testServer';

const SUCCESS_PATTERN = /^20[014]$/;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const registeredRoutes = [];
const server = setUpTestServer({
  checkoutGateway: createFakeCheckoutGateway('http://putlog.example.com'),
  configureServer: (fastify) =>
    fastify.addHook('onRoute', ({ method, url }) => {
      // Fastify derives each HEAD route, with its access, from a GET route.
      if (method !== 'HEAD') registeredRoutes.push(`${method} ${url.replace(/^\/api/, '')}`);
    }),
});
let manager, inspector, deactivatedManager, foreignManager, resources, companyRowsQuery;

async function createResources() {
  const project = await createProject(manager);
  const scaffold = await createScaffold(manager, { projectId: project.id });
  const photoIds = [randomUUID(), randomUUID()];
  const inspection = await recordInspection(server, manager, scaffold, {
    result: 'unsafe',
    photoIds,
  });
  await uploadPhoto(manager, inspection.id, photoIds[0]);
  await manager.post('/invites', createInviteRequest());
  await manager.post('/tag-orders', { quantity: 1, deliveryAddress: '1 High Street' });
  return {
    server,
    manager,
    project,
    scaffold,
    inspection,
    pendingPhotoId: photoIds[1],
    tagCode: (await createTagCodes(manager, 1))[0],
    member: (await addMember(server, manager)).user,
    notification: (await manager.get('/notifications')).body.items[0],
  };
}

async function createCompanyRowsQuery() {
  const { rows } = await server.database.$client.query(
    `select table_name from information_schema.columns where column_name = 'company_id'`,
  );
  const sources = [
    'companies t where id',
    ...rows.map((row) => `${row.table_name} t where company_id`),
  ];
  return sources.map((source) => `select t::text from ${source} = $1`).join(' union all ');
}

/** Returns every row of the company, in every table, as text. */
async function dumpCompanyRows() {
  const { rows } = await server.database.$client.query(companyRowsQuery, [manager.user.companyId]);
  return rows
    .map(({ t }) => t)
    .sort()
    .join('\n');
}

beforeAll(async () => {
  manager = await signUpCompany(server);
  foreignManager = await signUpCompany(server);
  inspector = await addMember(server, manager);
  deactivatedManager = await addMember(server, manager, { role: 'manager' });
  await manager.patch(`/members/${deactivatedManager.user.id}`, { active: false });
  resources = await createResources();
  companyRowsQuery = await createCompanyRowsQuery();
});

it('has a case for every registered route', () => {
  expect(registeredRoutes.sort()).toEqual([...PUBLIC_ROUTES, ...Object.keys(ROUTE_CASES)].sort());
});

it("lists none of another company's scaffolds without a project filter", async () => {
  expect((await foreignManager.get('/scaffolds')).body.items).toEqual([]);
});

describe.each(Object.entries(ROUTE_CASES))('%s', (route, routeCase) => {
  const [method, pathPattern] = route.split(' ');
  const {
    isManagerOnly = false,
    isAllowedWhileReadOnly = method === 'GET',
    hasResourceId = pathPattern.includes(':'),
  } = routeCase;

  async function createRequest() {
    const parameterBySegment = {
      members: resources.member.id,
      projects: resources.project.id,
      scaffolds: resources.scaffold.id,
      inspections: resources.inspection.id,
      tags: resources.scaffold.currentTagCode,
    };
    const parameter =
      (await routeCase.createParameter?.(resources)) ??
      parameterBySegment[pathPattern.split('/')[1]];
    const query = new URLSearchParams(routeCase.createQuery?.(resources));
    return [
      method,
      `${pathPattern.replace(/:\w+/, parameter)}?${query}`,
      await routeCase.createBody?.(resources),
    ];
  }

  const getOutcomeFor = async (client) =>
    getOutcome(await client.sendRequest(...(await createRequest())));

  it("neither reveals nor changes another company's data", async () => {
    const request = await createRequest();
    const companyRows = await dumpCompanyRows();

    const response = await foreignManager.sendRequest(...request);

    expect(getOutcome(response)).toMatch(hasResourceId ? /^404 / : SUCCESS_PATTERN);
    const [requestText, responseText] = [request, response.body].map((value) =>
      JSON.stringify(value),
    );
    const revealedIds = [resources.tagCode, ...companyRows.match(UUID_PATTERN)].filter(
      (id) => responseText.includes(id) && !requestText.includes(id),
    );
    expect(revealedIds).toEqual([]);
    expect(await dumpCompanyRows()).toBe(companyRows);
  });

  it('refuses a missing token and a deactivated user', async () => {
    expect(await getOutcomeFor(server)).toBe('401 ACCESS_TOKEN_INVALID');
    expect(await getOutcomeFor(deactivatedManager)).toBe('403 USER_DEACTIVATED');
  });

  it(`serves a manager and ${isManagerOnly ? 'refuses' : 'serves'} an inspector`, async () => {
    expect(await getOutcomeFor(inspector)).toMatch(
      isManagerOnly ? '403 MANAGER_ROLE_REQUIRED' : SUCCESS_PATTERN,
    );
    expect(await getOutcomeFor(manager)).toMatch(SUCCESS_PATTERN);
  });

  it(`${isAllowedWhileReadOnly ? 'serves' : 'refuses'} a read-only company`, async () => {
    const request = await createRequest();
    await setSubscriptionState(server, manager, 'expired');
    onTestFinished(() => setSubscriptionState(server, manager, 'trial'));

    expect(getOutcome(await manager.sendRequest(...request))).toMatch(
      isAllowedWhileReadOnly ? SUCCESS_PATTERN : '402 SUBSCRIPTION_REQUIRED',
    );
  });
});
