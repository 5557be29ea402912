import type { TokenStore } from '../../../app/src/platform/storage';
import { createIndexedDbStore } from '../../../app/src/platform/web/createIndexedDbStore';
import { createFakeTokenStore } from '../../fakes/app';

/** The name of the console's iframe, and the namespace of its storage. */
export const FRAME_NAME = 'putlog-frame';

/** The framed app dispatches this CustomEvent on its iframe element, with its FrameControls. */
export const FRAME_READY_EVENT = 'frameready';

export interface FrameControls {
  /** Opens the Scanner unless a camera is already active, and shows it the tag `code`. */
  scanTag: (code: string) => Promise<void>;
  signIn: (email: string, password: string) => Promise<void>;
  setConnected: (isConnected: boolean) => void;
  /** Makes a connected app sync at once. */
  triggerSync: () => void;
}

/** The frame holds its own refresh token, because every tab shares the cookie. */
export function createFrameTokenStore(): TokenStore {
  return createFakeTokenStore(createIndexedDbStore<string>(`${FRAME_NAME}-tokens`));
}
