import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { addEventListener, configure } from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { requestMultiple } from 'react-native-permissions';
import { createNativeInstanceCoordinator } from './createNativeInstanceCoordinator';
import { NativeDateInput } from './NativeDateInput';
import { createNativeConnectivity, nativeLinkHandler } from './nativeDevice';
import { nativeLocationProvider } from './nativeLocationProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));
jest.mock('react-native-geolocation-service', () => ({ getCurrentPosition: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('nativeLocationProvider', () => {
  const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
  const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

  it('measures with a finite timeout and cache age when only approximate location is granted', async () => {
    requestMultiple.mockResolvedValue({ [FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted' });
    Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
      onSuccess({ coords: { latitude: 53.8, longitude: -1.55, accuracy: 2000 }, timestamp: 1234 }),
    );

    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({
      status: 'found',
      position: { lat: 53.8, lng: -1.55, accuracyMetres: 2000, measuredAt: 1234 },
    });
    expect(requestMultiple).toHaveBeenCalledWith([FINE_LOCATION, COARSE_LOCATION]);
    expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({
      timeout: 20_000,
      maximumAge: 30_000,
    });
  });

  it.each([
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'unavailable'],
  ])('reports iOS permission status %s as %s', async (permissionStatus, status) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const permission = 'ios.permission.LOCATION_WHEN_IN_USE';
    requestMultiple.mockResolvedValue({ [permission]: permissionStatus });
    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status });
    expect(requestMultiple).toHaveBeenCalledWith([permission]);
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('reports a timeout as unavailable', async () => {
    requestMultiple.mockResolvedValue({ [FINE_LOCATION]: 'granted' });
    Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
      onError({ code: 3 }),
    );
    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });

  it('reports a failed permission request as unavailable', async () => {
    requestMultiple.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
    expect(await nativeLocationProvider.getCurrentPosition()).toEqual({ status: 'unavailable' });
  });
});

describe('createNativeConnectivity', () => {
  it('disables the reachability check first, and treats an unknown state as connected', () => {
    const connectivity = createNativeConnectivity();
    expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);

    const listener = jest.fn();
    connectivity.subscribe(listener);
    for (const isConnected of [true, false, null]) {
      addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
    }
    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });
});

describe('nativeLinkHandler', () => {
  const url = 'https://putlog.example.com/invite/token';

  it.each([
    ['android', 'sharedAction', 'shared', { message: url }],
    ['ios', 'dismissedAction', 'cancelled', { url }],
  ])('on %s, reports %s as %s', async (platform, action, expectedOutcome, expectedContent) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.spyOn(Share, 'share').mockResolvedValue({ action });
    expect(await nativeLinkHandler.shareUrl(url)).toBe(expectedOutcome);
    expect(Share.share).toHaveBeenCalledWith(expectedContent);
  });
});

describe('createNativeInstanceCoordinator', () => {
  it('serialises the tasks of one lock name only, and releases the lock after a failure', async () => {
    const { runExclusive } = createNativeInstanceCoordinator();
    const secondTask = jest.fn().mockResolvedValue('second');
    let rejectFirstTask;
    const firstResult = runExclusive(
      'upload',
      () => new Promise((_resolve, reject) => (rejectFirstTask = reject)),
    );
    const secondResult = runExclusive('upload', secondTask);

    expect(await runExclusive('refresh', async () => 'other')).toBe('other');
    expect(secondTask).not.toHaveBeenCalled();
    rejectFirstTask(new Error('Task failed'));
    await expect(firstResult).rejects.toThrow('Task failed');
    expect(await secondResult).toBe('second');
  });
});

describe('NativeDateInput', () => {
  function openAndroidPicker() {
    fireEvent.press(screen.getByRole('button', { name: 'From, 10 Jun 2027' }));
    return DateTimePickerAndroid.open.mock.lastCall[0];
  }

  it.each([
    ['android', openAndroidPicker],
    ['ios', () => screen.toJSON().props],
  ])("on %s, converts calendar dates in the device's time zone", (platform, getPickerProps) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const onChange = jest.fn();
    render(
      <NativeDateInput
        accessibilityLabel="From"
        value="2027-06-10"
        maxDate="2027-06-30"
        onChange={onChange}
      />,
    );

    const { value, maximumDate, onValueChange } = getPickerProps();
    expect([value.getDate(), maximumDate.getDate()]).toEqual([10, 30]);
    onValueChange({}, new Date(2027, 5, 1, 0, 0));
    onValueChange({}, new Date(2027, 5, 2, 23, 59));
    expect(onChange.mock.calls.flat()).toEqual(['2027-06-01', '2027-06-02']);
  });
});
