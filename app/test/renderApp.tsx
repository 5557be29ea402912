import { createFakeServices } from '@putlog/dev/fakes/app';
import { getTagPayload } from '@putlog/domain';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import axios from 'axios';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../src/app/App';
import { adoptSession, createAppStore } from '../src/store';
import { dropRequest } from './network';

/** No native view reports the metrics under Jest, so the app inherits them from this provider. */
const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

configure({ asyncUtilTimeout: 30_000 });

// Requests are real, so timers follow real time, also in waitFor, unless a test advances them.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';
jest.useFakeTimers({
  advanceTimers: true,
  doNotFake: [
    'Date',
    'nextTick',
    'performance',
    'queueMicrotask',
    'setImmediate',
    'clearImmediate',
  ],
});

// Responses arrive between a test's steps, where no act() can enclose their updates.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

export const server = { url: process.env.TEST_SERVER_URL, clock: { now: () => new Date() } };

/** Returns the fake services of a phone on which `member` is signed in. */
export async function createPhone(member) {
  const blockedUrls = new Set();
  const httpAdapter = jest.fn((config) =>
    blockedUrls.has(config.url)
      ? dropRequest()
      : axios.getAdapter('fetch')({ ...config, timeout: 0 }),
  );
  const services = createFakeServices({ serverUrl: server.url, httpAdapter });
  await createAppStore(services).dispatch(adoptSession(member));
  return {
    ...services,
    blockedUrls,
    countRequests: (url) => httpAdapter.mock.calls.filter(([config]) => config.url === url).length,
  };
}

export async function renderApp(phone) {
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={phone} />
    </SafeAreaProvider>,
  );
  await screen.findAllByText('Overdue');
}

export async function pressControl(name) {
  const control = await screen.findByRole(/^(button|link|radio)$/, { name });
  await act(async () =>
    fireEvent.press(control, { nativeEvent: { pageX: 1, pageY: 1 }, preventDefault() {} }),
  );
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

export function setConnected({ connectivity }, isConnected, options?) {
  return act(async () => connectivity.setConnected(isConnected, options));
}

export async function scanTag({ qrScanner }, tagCode) {
  await waitFor(() => expect(qrScanner.isActive()).toBe(true));
  await act(async () => qrScanner.emitFrame([getTagPayload(tagCode)]));
}

/** Waits for `text` in the status panel. */
export function findStatusText(text) {
  return waitFor(() => within(screen.getByLabelText('Status')).getByText(text));
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
