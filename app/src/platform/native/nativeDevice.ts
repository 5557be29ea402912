import { addEventListener, configure } from '@react-native-community/netinfo';
import { Linking, Platform, Share } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Connectivity, Haptics, LinkHandler } from '../device';

export function createNativeConnectivity(): Connectivity {
  // By default the library polls a Google URL. `configure` drops existing subscriptions.
  configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

const HAPTIC_OPTIONS = { enableVibrateFallback: true };

export const nativeHaptics: Haptics = {
  signalSuccess: () => trigger('notificationSuccess', HAPTIC_OPTIONS),
  signalError: () => trigger('notificationError', HAPTIC_OPTIONS),
};

export const nativeLinkHandler: LinkHandler = {
  async shareUrl(url) {
    // Android ignores the `url` field.
    const { action } = await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
    return action === Share.dismissedAction ? 'cancelled' : 'shared';
  },
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
};
