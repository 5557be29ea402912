import type { ErrorCode, ErrorResponse } from '@putlog/domain';
import type { PlatformErrorCode } from '../platform/PlatformError';

export type FailureCode =
  | ErrorCode
  | PlatformErrorCode
  | 'NETWORK_ERROR'
  | 'TIMEOUT'
  | 'INVALID_RESPONSE'
  | 'PHOTO_FILE_MISSING'
  | 'RESULT_OUTDATED'
  | 'SELECTION_OVER_LIMIT'
  | 'SELECTION_HAS_INVALID_FILES'
  | 'SESSION_CHANGED'
  | 'UNEXPECTED_ERROR';

/** The serialisable form of any error. `message` is technical; users see `getErrorMessage`. */
export interface Failure {
  code: FailureCode;
  message: string;
  details?: ErrorResponse['error']['details'];
}

export class AppError extends Error implements Failure {
  override readonly name = 'AppError';
  readonly code: FailureCode;
  readonly details: Failure['details'];

  constructor(code: FailureCode, message: string, details?: Failure['details']) {
    super(message);
    this.code = code;
    this.details = details;
  }
}
