import { AppRegistry, DeviceEventEmitter, Platform, TurboModuleRegistry } from 'react-native';

// The library reads the platform as it loads. Its own validation runs, over a fake native module.
jest.replaceProperty(Platform, 'OS', 'android');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { default: notifyKit, AlarmType, EventType } = jest.requireActual('react-native-notify-kit');
const { createNativePushGateway } = jest.requireActual('./createNativePushGateway');

const NOTIFICATION = { id: '1', title: '<b>S-01', body: 'Smith & Sons', path: '/scaffolds/1' };
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { id: '1', title: 'Title', body: 'Body', data: { path: '/alerts' } } },
};

const runHeadlessTask = registerHeadlessTask.mock.lastCall[1]();
const nativeModule = {
  getConstants: () => ({ ANDROID_API_LEVEL: 35 }),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: async () => undefined,
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(),
  getInitialNotification: jest.fn(),
  getTriggerNotifications: jest.fn(),
  displayNotification: jest.fn().mockResolvedValue(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  cancelAllNotificationsWithIds: jest.fn(),
};
const getNativeModule = jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockReturnValue(nativeModule);

beforeEach(() => jest.clearAllMocks());

it('does not resolve the native module while the entry file loads', () => {
  createNativePushGateway(notifyKit);
  expect(getNativeModule).not.toHaveBeenCalled();
});

it.each([
  [-1, 'undetermined', null],
  [0, 'denied', null],
  [1, 'granted', 'poll:android'],
])(
  'maps the authorization status %i to %s',
  async (authorizationStatus, expectedState, expectedEndpoint) => {
    nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
    nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });
    const gateway = createNativePushGateway(notifyKit);
    expect(await gateway.permissionState()).toBe(expectedState);
    expect(await gateway.register()).toBe(expectedEndpoint);
  },
);

it("escapes users' text, which Android parses as HTML", async () => {
  await createNativePushGateway(notifyKit).showNotification(NOTIFICATION);
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    title: '&lt;b>S-01',
    body: 'Smith &amp; Sons',
    data: { path: '/scaffolds/1' },
  });
});

it('schedules inexact alarms and cancels only obsolete triggers that are still in the future', async () => {
  const futureTime = Date.now() + 3_600_000;
  nativeModule.getTriggerNotifications.mockResolvedValue([
    { notification: { id: 'delayed' }, trigger: { timestamp: Date.now() - 1 } },
    { notification: { id: 'obsolete' }, trigger: { timestamp: futureTime } },
    { notification: { id: '1' }, trigger: { timestamp: futureTime } },
  ]);
  await createNativePushGateway(notifyKit).scheduleNotifications([
    { ...NOTIFICATION, id: 'imminent', triggerAt: Date.now() },
    { ...NOTIFICATION, triggerAt: futureTime },
  ]);

  expect(nativeModule.cancelAllNotificationsWithIds.mock.calls.flatMap(([ids]) => ids)).toEqual([
    'obsolete',
  ]);
  expect(nativeModule.createTriggerNotification.mock.calls).toMatchObject([
    [{ id: 'imminent' }, {}],
    [
      { id: '1' },
      { timestamp: futureTime, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
    ],
  ]);
});

it.each([true, false])(
  'reports the press that launched the app once, when hasHeadlessEvent is %s',
  async (hasHeadlessEvent) => {
    nativeModule.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    const gateway = createNativePushGateway(notifyKit);
    const listener = jest.fn();
    if (hasHeadlessEvent) await runHeadlessTask(PRESS_EVENT);

    gateway.onPress(listener)();
    gateway.onPress(listener)();
    await new Promise(setImmediate);
    expect(listener.mock.calls).toEqual([['/alerts']]);
  },
);

it('reports foreground and background presses while subscribed', async () => {
  nativeModule.getInitialNotification.mockResolvedValue(null);
  const listener = jest.fn();
  const unsubscribe = createNativePushGateway(notifyKit).onPress(listener);
  const emitForegroundEvent = (event) =>
    DeviceEventEmitter.emit('app.notifee.notification-event', event);

  emitForegroundEvent(PRESS_EVENT);
  emitForegroundEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });
  await runHeadlessTask(PRESS_EVENT);
  unsubscribe();
  emitForegroundEvent(PRESS_EVENT);
  expect(listener).toHaveBeenCalledTimes(2);
});
