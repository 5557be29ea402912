import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { PlatformError } from '../PlatformError';
import type { KeyValueStore, TokenStore } from '../storage';

const KEYCHAIN_ITEM = { service: 'com.putlog.app.refresh-token' };
const INSTALLATION_MARKER_KEY = 'hasRefreshToken';

/**
 * The iOS keychain survives an uninstall and `markerStore` does not, so a token is valid only
 * together with its marker. A failed read rejects, because null would sign the user out.
 */
export function createNativeTokenStore(markerStore: KeyValueStore): TokenStore {
  return {
    transport: 'body',

    async readRefreshToken() {
      if ((await markerStore.getItem(INSTALLATION_MARKER_KEY)) === null) return null;
      const credentials = await getGenericPassword(KEYCHAIN_ITEM);
      return credentials ? credentials.password : null;
    },

    async writeRefreshToken(refreshToken) {
      try {
        await setGenericPassword('refreshToken', refreshToken, {
          ...KEYCHAIN_ITEM,
          // Readable while the screen is locked, so that a running upload can refresh its token.
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
      } catch (cause) {
        throw new PlatformError('STORAGE_WRITE_FAILED', 'Cannot write to the keychain', { cause });
      }
      await markerStore.setItem(INSTALLATION_MARKER_KEY, 'true');
    },

    async clearRefreshToken() {
      await markerStore.removeItem(INSTALLATION_MARKER_KEY);
      await resetGenericPassword(KEYCHAIN_ITEM);
    },
  };
}
