import { createFakeServices } from '@putlog/dev/fakes/app';
import { DAY_MS, DEFAULT_NOTIFICATION_PREFERENCES, HOUR_MS, toTimestamp } from '@putlog/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  announceNotifications,
  clearDeviceNotifications,
  scheduleReminders,
} from './deviceNotifications';

const NOW = Date.parse('2027-01-04T09:00:00Z');
const { kinds, channels } = DEFAULT_NOTIFICATION_PREFERENCES;

let deviceTime;
let services;

beforeEach(() => {
  deviceTime = NOW;
  services = createFakeServices({ serverUrl: '', deviceClock: { getTime: () => deviceTime } });
});

function createScaffold(ref, remainingHours, projectId = 'riverside') {
  return { id: ref, ref, projectId, nextDueAt: toTimestamp(NOW + remainingHours * HOUR_MS) };
}

function createNotification(id, kind, { ref, nextDueAt }) {
  return {
    id,
    kind,
    scaffoldId: ref,
    scaffoldRef: ref,
    projectName: 'Riverside',
    dueAt: nextDueAt,
    readAt: null,
  };
}

async function scheduleScaffoldReminders(scaffolds, { user, sentNotifications = [] } = {}) {
  const source = {
    user: { id: 'user', role: 'manager', notificationPreferences: { kinds, channels }, ...user },
    company: { reminderHours: 24 },
    projects: [
      { id: 'riverside', name: 'Riverside', inspectorIds: [] },
      { id: 'mill', name: 'Mill Lane', inspectorIds: ['colleague'] },
    ],
    scaffolds,
    sentNotifications,
  };
  await scheduleReminders(services, source, NOW);
  return services.pushGateway.scheduledNotifications;
}

async function announceItems(items, isEnabled = true) {
  const page = { items, unreadCount: items.length };
  await announceNotifications(services, page, { now: NOW, timeZone: 'Europe/London', isEnabled });
  return services.pushGateway.shownNotifications.map(({ title }) => title);
}

describe('scheduleReminders', () => {
  test('groups due times by hour and converts each hour to device time', async () => {
    deviceTime = NOW - DAY_MS;
    const scaffolds = [
      createScaffold('S-01', 1.25),
      createScaffold('S-02', 25.75),
      { id: 'S-03', projectId: 'riverside', nextDueAt: null },
    ];
    expect(await scheduleScaffoldReminders(scaffolds)).toMatchObject([
      {
        triggerAt: deviceTime + 2 * HOUR_MS,
        title: '1 scaffold has expired and 1 scaffold is due for inspection',
        body: 'S-01 at Riverside (Do not use), S-02 at Riverside, as of last sync.',
        path: '/',
      },
      {
        triggerAt: deviceTime + 26 * HOUR_MS,
        title: '1 scaffold has expired',
        path: '/scaffolds/S-02',
      },
    ]);
  });

  test.each(['unsafe', 'incomplete'])('says "Do not use" for the status %s', async (status) => {
    const [{ body }] = await scheduleScaffoldReminders([{ ...createScaffold('S-01', 30), status }]);
    expect(body).toBe('S-01 at Riverside (Do not use), as of last sync.');
  });

  test('keeps the earliest 48 reminders', async () => {
    const scaffolds = Array.from({ length: 1000 }, (_, index) =>
      createScaffold(`S-${index}`, (1000 - index) / 10),
    );
    const reminders = await scheduleScaffoldReminders(scaffolds);
    expect(reminders).toHaveLength(48);
    expect(reminders.at(-1)).toMatchObject({
      triggerAt: NOW + 48 * HOUR_MS,
      body: expect.stringContaining('and 17 more'),
    });
  });

  test.each([
    ['a manager', {}, 4],
    ['an inspector who is not on one of the projects', { role: 'inspector' }, 2],
    [
      'a user with upcoming off',
      { notificationPreferences: { kinds: { ...kinds, upcoming: false }, channels } },
      2,
    ],
    [
      'a user with push off',
      { notificationPreferences: { kinds, channels: { ...channels, push: false } } },
      0,
    ],
  ])('schedules only the reminders for %s', async (_description, user, expectedCount) => {
    const scaffolds = [createScaffold('S-01', 30), createScaffold('S-02', 40, 'mill')];
    expect(await scheduleScaffoldReminders(scaffolds, { user })).toHaveLength(expectedCount);
  });
});

describe('announceNotifications', () => {
  const scaffold = createScaffold('S-01', 30);
  const upcoming = createNotification('1', 'upcoming', scaffold);
  const unsafe = createNotification('2', 'unsafe', scaffold);

  test('shows nothing from the first page, and a later notification once across instances', async () => {
    expect(await announceItems([upcoming])).toEqual([]);
    await Promise.all([
      announceItems([unsafe, upcoming]),
      announceItems([unsafe, upcoming]),
      announceItems([upcoming]),
    ]);
    expect(await announceItems([unsafe, upcoming])).toEqual(['S-01 was marked Unsafe']);
  });

  test('skips notifications that are read or arrived while disabled', async () => {
    await announceItems([]);
    await announceItems([upcoming], false);
    expect(await announceItems([{ ...unsafe, readAt: toTimestamp(NOW) }, upcoming])).toEqual([]);
  });

  test('replaces more than 3 notifications with one that opens Alerts', async () => {
    await announceItems([]);
    await announceItems(['1', '2', '3', '4'].map((id) => ({ ...unsafe, id })));
    expect(services.pushGateway.shownNotifications).toMatchObject([
      { title: '4 unread alerts', path: '/alerts' },
    ]);
  });

  test('skips a due time whose reminder has fired', async () => {
    await announceItems([]);
    const [reminder] = await scheduleScaffoldReminders([scaffold]);
    deviceTime = reminder.triggerAt;
    await scheduleScaffoldReminders([]);
    expect(await announceItems([unsafe, upcoming])).toEqual(['S-01 was marked Unsafe']);
  });

  test('shows a due time whose reminder has not fired, and that reminder is then dropped', async () => {
    await announceItems([]);
    await scheduleScaffoldReminders([scaffold]);
    expect(await announceItems([upcoming])).toEqual(['S-01 is due for inspection']);
    expect(
      await scheduleScaffoldReminders([scaffold], { sentNotifications: [upcoming] }),
    ).toMatchObject([{ title: '1 scaffold has expired' }]);
  });

  test('resets the reminders and the announcement log on clearDeviceNotifications', async () => {
    await announceItems([]);
    await scheduleScaffoldReminders([scaffold]);
    await clearDeviceNotifications(services);
    expect(services.pushGateway.scheduledNotifications).toEqual([]);
    expect(await announceItems([unsafe])).toEqual([]);
  });
});
