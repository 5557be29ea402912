export type PlatformErrorCode =
  | 'PERMISSION_DENIED'
  | 'PERMISSION_BLOCKED'
  | 'CAMERA_UNAVAILABLE'
  | 'FILE_EMPTY'
  | 'FILE_TOO_LARGE'
  | 'IMAGE_UNSUPPORTED'
  | 'STORAGE_WRITE_FAILED'
  | 'DOWNLOAD_FAILED';

/** A device failure that the app explains to the user by `code`. */
export class PlatformError extends Error {
  override readonly name = 'PlatformError';
  readonly code: PlatformErrorCode;

  constructor(code: PlatformErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
