import { errorResponseSchema } from '@putlog/domain';
import * as z from 'zod';
import { ERROR_MESSAGES } from './errorMessages';
import { AppError, type Failure, type FailureCode } from './failure';
import { parseJson } from './parseJson';

const failureCodeSchema = z.enum(Object.keys(ERROR_MESSAGES) as FailureCode[]);
const failureSchema = errorResponseSchema.shape.error.extend({
  code: failureCodeSchema,
  message: z.string().default(''),
});

/** Reads a stored code. One that this release does not know must not invalidate its record. */
export const storedFailureCodeSchema = failureCodeSchema.nullable().catch('UNEXPECTED_ERROR');

/** Accepts an AppError, a PlatformError, an RTK Query error or any other thrown value. */
export function toFailure(error: unknown): Failure {
  return (
    failureSchema.safeParse(error).data ?? { code: 'UNEXPECTED_ERROR', message: String(error) }
  );
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[toFailure(error).code];
}

/** True when no complete response came from the API. */
export function isConnectionFailure(error: unknown): boolean {
  const { code } = toFailure(error);
  return code === 'NETWORK_ERROR' || code === 'TIMEOUT' || code === 'INVALID_RESPONSE';
}

/** Converts the body of a refused request. Any body but the API's own is `INVALID_RESPONSE`. */
export function parseErrorBody(body: string): AppError {
  const error = errorResponseSchema.safeParse(parseJson(body)).data?.error;
  return error
    ? new AppError(error.code, error.message, error.details)
    : new AppError('INVALID_RESPONSE', 'response body is not an API error');
}
