import * as z from 'zod';

/** The API's stable error codes, each with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  VALIDATION_FAILED: 400,
  CURRENT_PASSWORD_INCORRECT: 400,
  ACCESS_TOKEN_INVALID: 401,
  REFRESH_TOKEN_INVALID: 401,
  CREDENTIALS_INVALID: 401,
  SIGNATURE_INVALID: 401,
  SUBSCRIPTION_REQUIRED: 402,
  MANAGER_ROLE_REQUIRED: 403,
  USER_DEACTIVATED: 403,
  NOT_FOUND: 404,
  TAG_NOT_FOUND: 404,
  LINK_INVALID: 404,
  EMAIL_ALREADY_REGISTERED: 409,
  DUPLICATE_REFERENCE: 409,
  PROJECT_ARCHIVED: 409,
  PROJECT_HAS_SCAFFOLDS_IN_SERVICE: 409,
  SCAFFOLD_DISMANTLED: 409,
  TAG_ALREADY_LINKED: 409,
  TAG_RETIRED: 409,
  CURRENT_TAG_MISMATCH: 409,
  INSPECTION_ID_CONFLICT: 409,
  PHOTO_NOT_DECLARED: 409,
  LAST_MANAGER: 409,
  CHECKOUT_NOT_CONFIGURED: 409,
  LINK_USED: 410,
  LINK_EXPIRED: 410,
  LINK_REVOKED: 410,
  BODY_TOO_LARGE: 413,
  PHOTO_TOO_LARGE: 413,
  TOO_MANY_PHOTOS: 413,
  TOO_MANY_INSPECTIONS: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  PHOTO_INVALID: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
    message: z.string(),
    /** Invalid fields. Each `message` is the wording that the form shows. */
    details: z.array(z.object({ path: z.string(), message: z.string() })).optional(),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
