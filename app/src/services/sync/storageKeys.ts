export const SESSION_KEY = 'session';
export const SIGN_OUT_NOTICE_KEY = 'signOutNotice';
export const CLOCK_KEY = 'clock';
export const PREFERENCES_KEY = 'preferences';
export const CACHE_KEY_PREFIX = 'cache/';

// Without its last argument, each function returns the prefix of all such keys of the user.

export function getQueueKey(userId: string, inspectionId = ''): string {
  return `queue/${userId}/${inspectionId}`;
}

export function getDraftKey(userId: string, scaffoldId = ''): string {
  return `draft/${userId}/${scaffoldId}`;
}

/** Sign-out removes these keys, and no others of the user. */
export function getCacheKey(userId: string, name = ''): string {
  return `${CACHE_KEY_PREFIX}${userId}/${name}`;
}
