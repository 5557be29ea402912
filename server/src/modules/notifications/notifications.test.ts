import {
  createChecklist,
  DAY_MS,
  DEFAULT_NOTIFICATION_PREFERENCES,
  HOUR_MS,
  toTimestamp,
} from '@putlog/domain';
import { describe, expect, it } from 'vitest';
import { addMember, signUpCompany } from '../../../test/accounts';
import { getReceivedEmails } from '../../../test/emails';
import {
  createInspectionRequest,
  createProject,
  createScaffold,
  recordInspection,
} from '../../../test/scaffolds';
import { setUpTestServer } from '../../../test/testServer';
import { COLORS } from '../../colors';
import { runHourlyJob } from '../../jobs/runHourlyJob';

const server = setUpTestServer();

/** Returns a scaffold whose inspection falls due `remainingHours` from now. */
async function createDueScaffold(manager, remainingHours, { result = 'safe', ...fields } = {}) {
  const scaffold = await createScaffold(manager, { tagCode: null, ...fields });
  const inspectedAt = toTimestamp(
    server.clock.now().getTime() + remainingHours * HOUR_MS - 7 * DAY_MS,
  );
  return (await recordInspection(server, manager, scaffold, { inspectedAt, result })).scaffold;
}

async function listKinds(member) {
  return (await member.get('/notifications')).body.items.map(({ kind }) => kind);
}

async function listAlertEmails({ user }) {
  return (await getReceivedEmails(server, user.email)).filter(({ text }) =>
    text.includes('/scaffolds/'),
  );
}

async function getStoredStatus(manager) {
  return (await manager.get('/sync/tags')).body.scaffolds[0].status;
}

describe('the hourly job', () => {
  it('sends one upcoming and one expired notification for 6 concurrent runs and 48 hourly ones', async () => {
    const manager = await signUpCompany(server);
    const inspector = await addMember(server, manager);
    await createDueScaffold(manager, 10);

    await Promise.all(Array.from({ length: 6 }, () => runHourlyJob(server)));
    for (let hourIndex = 0; hourIndex < 48; hourIndex++) {
      server.clock.advanceBy(HOUR_MS);
      await runHourlyJob(server);
    }

    expect(await getStoredStatus(manager)).toBe('expired');
    for (const member of [manager, inspector]) {
      expect(await listKinds(member)).toEqual(['expired', 'upcoming']);
      const subjects = (await listAlertEmails(member)).map(({ subject }) => subject);
      expect(subjects).toEqual(['S-01 is due for inspection', 'S-01 has expired']);
    }
  });

  it('sends only the expired notification when it was stopped until after the due time', async () => {
    const manager = await signUpCompany(server);
    const scaffold = await createDueScaffold(manager, 30);
    await runHourlyJob(server);
    server.clock.advanceBy(31 * HOUR_MS);
    expect((await manager.get(`/scaffolds/${scaffold.id}`)).body.status).toBe('expired');
    expect(await listKinds(manager)).toEqual([]);

    await runHourlyJob(server);
    expect(await listKinds(manager)).toEqual(['expired']);
  });

  it("follows the company's reminderHours, and notifies again for a new due time", async () => {
    const manager = await signUpCompany(server);
    const scaffold = await createDueScaffold(manager, 47);
    await manager.patch('/company', { reminderHours: 48 });
    await runHourlyJob(server);
    await recordInspection(server, manager, scaffold);
    server.clock.advanceBy(6 * DAY_MS);
    await runHourlyJob(server);
    expect(await listKinds(manager)).toEqual(['upcoming', 'upcoming']);
  });

  it.each([
    ['safe', 'Inspect by', COLORS.warningTint],
    ['unsafe', 'Do not use. It is Unsafe. Inspect by', COLORS.dangerTint],
    ['incomplete', 'Do not use. It is Incomplete. Inspect by', COLORS.dangerTint],
  ])(
    'starts the reminder for the result %s with "%s"',
    async (result, expectedText, expectedColor) => {
      const manager = await signUpCompany(server);
      await createDueScaffold(manager, 1, { result });
      await runHourlyJob(server);

      const { text, html } = (await listAlertEmails(manager)).find(
        ({ subject }) => subject === 'S-01 is due for inspection',
      );
      expect(text).toContain(`\n${expectedText}`);
      expect(html).toContain(expectedColor);
      expect((await manager.get('/notifications')).body.items[0].lastResult).toBe(result);
    },
  );

  it('ignores dismantled and never inspected scaffolds', async () => {
    const manager = await signUpCompany(server);
    await createScaffold(manager);
    for (const remainingHours of [-1, 1]) {
      const { id } = await createDueScaffold(manager, remainingHours);
      await manager.post(`/scaffolds/${id}/dismantle`);
    }
    await runHourlyJob(server);
    expect(await listKinds(manager)).toEqual([]);
    expect(await getStoredStatus(manager)).toBe('incomplete');
  });

  it("notifies the managers and the project's inspectors, or all inspectors when none is active", async () => {
    const manager = await signUpCompany(server);
    const assignedInspector = await addMember(server, manager);
    const otherInspector = await addMember(server, manager);
    const foreignManager = await signUpCompany(server);
    const { id: projectId } = await createProject(manager, {
      inspectorIds: [assignedInspector.user.id],
    });
    await createDueScaffold(manager, 1, { projectId });
    await runHourlyJob(server);

    const memberPath = `/members/${assignedInspector.user.id}`;
    await manager.patch(memberPath, { active: false });
    server.clock.advanceBy(2 * HOUR_MS);
    await runHourlyJob(server);
    await manager.patch(memberPath, { active: true });

    expect(await listKinds(manager)).toEqual(['expired', 'upcoming']);
    expect(await listKinds(assignedInspector)).toEqual(['upcoming']);
    expect(await listKinds(otherInspector)).toEqual(['expired']);
    expect(await listKinds(foreignManager)).toEqual([]);
  });

  it("notifies all inspectors once the project's only inspector is a manager", async () => {
    const manager = await signUpCompany(server);
    const { user } = await addMember(server, manager);
    const otherInspector = await addMember(server, manager);
    const { id: projectId } = await createProject(manager, { inspectorIds: [user.id] });
    await createDueScaffold(manager, 1, { projectId });

    await manager.patch(`/members/${user.id}`, { role: 'manager' });
    await runHourlyJob(server);

    expect(await listKinds(otherInspector)).toEqual(['upcoming']);
  });

  it('sends each user one email per run, with the most urgent scaffolds first', async () => {
    const manager = await signUpCompany(server, { timeZone: 'Asia/Tokyo' });
    const { id: projectId } = await createProject(manager, { name: 'Mill <b>Lane' });
    const expiredScaffold = await createDueScaffold(manager, -1, { projectId, ref: 'Late' });
    for (let index = 26; index > 0; index--) {
      await createDueScaffold(manager, index / 2, { projectId, ref: `S-${index}` });
    }
    await runHourlyJob(server);

    const emails = await listAlertEmails(manager);
    expect(emails).toHaveLength(1);
    const [{ subject, text, html }] = emails;
    const localTime = toTimestamp(Date.parse(expiredScaffold.nextDueAt) + 9 * HOUR_MS).slice(
      11,
      16,
    );
    expect(subject).toBe('1 scaffold has expired and 26 scaffolds are due for inspection');
    expect(text).toMatch(/lists 26 of the 27.*Late has expired.*S-1 is due.*S-25 is due/s);
    expect(text).not.toContain('S-26');
    expect(text).toContain(
      `${localTime}.\n${server.settings.publicUrl}/scaffolds/${expiredScaffold.id}`,
    );
    expect(html).toContain('Mill &lt;b&gt;Lane');
  });
});

describe('immediate alerts', () => {
  it('are sent once for an Unsafe inspection that is uploaded twice', async () => {
    const manager = await signUpCompany(server);
    const inspector = await addMember(server, manager);
    const request = createInspectionRequest(server, await createScaffold(manager), {
      result: 'unsafe',
    });
    await inspector.post('/inspections', request);
    await inspector.post('/inspections', request);

    expect(await listKinds(inspector)).toEqual(['unsafe']);
    expect(await listAlertEmails(manager)).toMatchObject([{ subject: 'S-01 was marked Unsafe' }]);
  });

  it('give the findings, inspector, time and location of an Unsafe inspection', async () => {
    const manager = await signUpCompany(server, { timeZone: 'UTC' });
    const inspector = await addMember(server, manager);
    const scaffold = await createScaffold(manager, { ref: 'LB-1', location: 'Loading bay' });
    const inspectedAt = server.clock.now().toISOString();
    await recordInspection(server, inspector, scaffold, {
      inspectedAt,
      result: 'unsafe',
      checklist: { ...createChecklist(true), ties: false, toeBoards: false },
      comments: 'Two ties <b>removed\nGate open',
    });

    const [{ text, html }] = await listAlertEmails(manager);
    expect(text.match(/was marked Unsafe/g)).toHaveLength(1);
    for (const expectedText of [
      'Do not use until passed as Safe.\nRiverside Block A · Loading bay',
      'Not ticked: Ties, Toe boards\nInspected by Test Inspector on ',
      `, ${inspectedAt.slice(11, 16)}\n`,
      `Open LB-1: ${server.settings.publicUrl}/scaffolds/${scaffold.id}`,
    ]) {
      expect(text).toContain(expectedText);
    }
    expect(html).toContain('Defects and comments: Two ties &lt;b&gt;removed<br>Gate open');
  });

  it('are sent only to the author and the managers for an inspection made after dismantling', async () => {
    const manager = await signUpCompany(server);
    const author = await addMember(server, manager);
    const otherInspector = await addMember(server, manager);
    const scaffold = await createScaffold(manager);
    await manager.post(`/scaffolds/${scaffold.id}/dismantle`);
    await recordInspection(server, author, scaffold);

    expect(await Promise.all([manager, author, otherInspector].map(listKinds))).toEqual([
      ['conflict'],
      ['conflict'],
      [],
    ]);
  });
});

describe('preferences', () => {
  const { kinds, channels } = DEFAULT_NOTIFICATION_PREFERENCES;

  it.each([
    ['its kind', { kinds: { ...kinds, upcoming: false }, channels }, 0],
    ['the email channel', { kinds, channels: { ...channels, email: false } }, 1],
  ])(
    'list a notification without emailing it when %s is disabled',
    async (_description, notificationPreferences, unreadCount) => {
      const manager = await signUpCompany(server);
      await manager.patch('/me', { notificationPreferences });
      await createDueScaffold(manager, 1);
      await runHourlyJob(server);

      expect((await manager.get('/notifications')).body).toMatchObject({
        items: [{ kind: 'upcoming' }],
        unreadCount,
      });
      expect(await listAlertEmails(manager)).toEqual([]);
    },
  );
});

describe('the notification routes', () => {
  it("page newest first and mark only the caller's notifications as read", async () => {
    const manager = await signUpCompany(server);
    const inspector = await addMember(server, manager);
    for (const ref of ['A', 'B', 'C', 'D']) {
      await createDueScaffold(manager, 1, { ref });
      await runHourlyJob(server);
    }
    const { body: firstPage } = await manager.get('/notifications?limit=2');
    const { body: lastPage } = await manager.get(
      `/notifications?limit=2&cursor=${firstPage.nextCursor}`,
    );
    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map(({ scaffoldRef }) => scaffoldRef)).toEqual(['D', 'C', 'B', 'A']);
    expect(lastPage.nextCursor).toBeNull();

    for (const [member, request, expectedUnreadCount] of [
      [inspector, { ids: [items[0].id] }, 4],
      [manager, { ids: [] }, 4],
      [manager, { ids: [items[3].id] }, 3],
      [manager, { newestId: items[1].id }, 1],
      [manager, {}, 0],
    ]) {
      expect((await member.post('/notifications/read', request)).status).toBe(204);
      expect((await manager.get('/notifications')).body.unreadCount).toBe(expectedUnreadCount);
    }
    expect((await inspector.get('/notifications')).body.unreadCount).toBe(4);
  });

  it('return dismantledAt for a scaffold that was dismantled after the notification', async () => {
    const manager = await signUpCompany(server);
    const { id } = await createDueScaffold(manager, -1);
    await runHourlyJob(server);
    const { body: scaffold } = await manager.post(`/scaffolds/${id}/dismantle`);

    expect((await manager.get('/notifications')).body.items).toMatchObject([
      { kind: 'expired', dismantledAt: scaffold.dismantledAt },
    ]);
  });

  it.each(['x', '-1', '9'.repeat(20)])('refuse the cursor %s with 400', async (cursor) => {
    const manager = await signUpCompany(server);
    expect((await manager.get(`/notifications?cursor=${cursor}`)).status).toBe(400);
  });
});
