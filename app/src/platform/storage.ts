/** A write has reached storage when it resolves. A failed read rejects; it never yields null. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Rejects with the PlatformError `STORAGE_WRITE_FAILED`. */
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Durable storage for photos that have not been uploaded. */
export interface PhotoFileStore {
  /** Takes over the file at `temporaryUri`. Rejects with `FILE_EMPTY` or `STORAGE_WRITE_FAILED`. */
  saveFile(photoId: string, temporaryUri: string): Promise<void>;
  /** Returns a URI for an Image, or null when the file is missing. */
  getDisplayUri(photoId: string): Promise<string | null>;
  /** Appends the file as the part `fieldName`. Returns false when the file is missing. */
  appendFile(formData: FormData, fieldName: string, photoId: string): Promise<boolean>;
  /** Succeeds when the file is already missing. */
  deleteFile(photoId: string): Promise<void>;
}

export interface TokenStore {
  /** With `cookie`, the browser holds the refresh token and `readRefreshToken` yields null. */
  transport: 'body' | 'cookie';
  readRefreshToken(): Promise<string | null>;
  writeRefreshToken(refreshToken: string): Promise<void>;
  clearRefreshToken(): Promise<void>;
}
