import { HTTP_STATUS_BY_ERROR_CODE, type ErrorCode, type ErrorResponse } from '@putlog/domain';

/** An error response with a code from the error catalogue. `message` is for developers, not users. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorResponse['error']['details'],
  ) {
    super(message);
    this.statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  }
}
