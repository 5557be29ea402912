import {
  formatNumber,
  MAX_JSON_BODY_BYTES,
  MAX_PDF_REGISTER_ROWS,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PHOTOS_PER_DOWNLOAD,
  MAX_PHOTOS_PER_INSPECTION,
} from '@putlog/domain';
import type { FailureCode } from './failure';

const MAX_PHOTO_MEGABYTES = MAX_PHOTO_BYTES / 1024 ** 2;
const PHOTO_TOO_LARGE_MESSAGE = `This photo is too large. The limit is ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_PIXELS / 1e6} megapixels.`;
const SIGNED_OUT_MESSAGE = 'You have been signed out. Sign in again.';

export const ERROR_MESSAGES: Record<FailureCode, string> = {
  VALIDATION_FAILED: 'Some details were not accepted. Check them and try again.',
  CURRENT_PASSWORD_INCORRECT: 'That is not your current password.',
  ACCESS_TOKEN_INVALID: SIGNED_OUT_MESSAGE,
  REFRESH_TOKEN_INVALID: SIGNED_OUT_MESSAGE,
  CREDENTIALS_INVALID: 'That email or password is not right. Check them and try again.',
  SIGNATURE_INVALID: 'This link is out of date. Refresh and try again.',
  SUBSCRIPTION_REQUIRED: 'Subscription needed. Putlog is read-only until a manager subscribes.',
  MANAGER_ROLE_REQUIRED: 'Only a manager can do this.',
  USER_DEACTIVATED: 'Your account has been deactivated. Ask a manager to reactivate it.',
  NOT_FOUND: 'This could not be found in your company’s records.',
  TAG_NOT_FOUND: 'Tag not recognised. Check the code, and that the tag is your company’s.',
  LINK_INVALID: 'This link is not valid. Check that you copied all of it.',
  EMAIL_ALREADY_REGISTERED: 'This email address already has a Putlog account.',
  DUPLICATE_REFERENCE:
    'This project already has a scaffold with that reference. Dismantled scaffolds count too.',
  PROJECT_ARCHIVED: 'This project is archived. A manager can restore it.',
  PROJECT_HAS_SCAFFOLDS_IN_SERVICE:
    'This project still has scaffolds in service. Mark them dismantled before archiving it.',
  SCAFFOLD_DISMANTLED: 'This scaffold has been dismantled.',
  TAG_ALREADY_LINKED: 'This tag is already on a scaffold. Use a spare tag.',
  TAG_RETIRED: 'This tag was retired and cannot be used again. Use a spare tag.',
  CURRENT_TAG_MISMATCH: 'Someone has just changed this scaffold’s tag. Check it and try again.',
  INSPECTION_ID_CONFLICT: 'The office already has a different version of this inspection.',
  PHOTO_NOT_DECLARED: 'This photo does not belong to the inspection.',
  LAST_MANAGER: 'Your company needs one active manager. Make someone else a manager first.',
  CHECKOUT_NOT_CONFIGURED: 'Online payment is not set up. Contact support to subscribe.',
  LINK_USED: 'This link has already been used.',
  LINK_EXPIRED: 'This link has expired. Ask for a new one.',
  LINK_REVOKED: 'This link was cancelled. Ask for a new one.',
  BODY_TOO_LARGE: `This is too much to send at once. The limit is ${MAX_JSON_BODY_BYTES / 1024} KB.`,
  PHOTO_TOO_LARGE: PHOTO_TOO_LARGE_MESSAGE,
  TOO_MANY_PHOTOS: `That is more than ${MAX_PHOTOS_PER_DOWNLOAD} photos. Choose a narrower date range.`,
  TOO_MANY_INSPECTIONS: `That is more than ${formatNumber(MAX_PDF_REGISTER_ROWS)} inspections. Choose a narrower date range.`,
  UNSUPPORTED_MEDIA_TYPE: 'This kind of file is not accepted. Use a JPEG, PNG or WebP photo.',
  PHOTO_INVALID: 'This photo is damaged and could not be read.',
  RATE_LIMITED: 'Too many attempts. Wait a few minutes and try again.',
  INTERNAL_ERROR: 'Something went wrong at our end. Try again in a moment.',
  SERVICE_UNAVAILABLE: 'Putlog is unavailable just now. Try again in a moment.',

  PERMISSION_DENIED: 'Putlog needs your permission to use the camera. Allow it and try again.',
  PERMISSION_BLOCKED: 'Camera access is turned off for Putlog. Turn it on in your settings.',
  CAMERA_UNAVAILABLE: 'The camera could not be opened. Close other camera apps and try again.',
  FILE_EMPTY: 'That photo came out empty. Take it again.',
  FILE_TOO_LARGE: PHOTO_TOO_LARGE_MESSAGE,
  IMAGE_UNSUPPORTED: 'That file could not be read as a photo. Use a JPEG, PNG or WebP photo.',
  STORAGE_WRITE_FAILED: 'This could not be saved on your device. Free up some space and try again.',
  DOWNLOAD_FAILED: 'The download did not finish. Check your connection and try again.',

  NETWORK_ERROR: 'Putlog could not be reached. Check your connection and try again.',
  TIMEOUT: 'Putlog took too long to answer. Check your connection and try again.',
  INVALID_RESPONSE:
    'Putlog could not be reached. If this Wi-Fi has a login page, sign in to it and try again.',
  PHOTO_FILE_MISSING: 'A photo is no longer on this device, so it could not be sent.',
  RESULT_OUTDATED: 'The scaffold may have changed since you chose Safe. Check it and choose again.',
  SELECTION_OVER_LIMIT: `Some photos were left out, because an inspection holds ${MAX_PHOTOS_PER_INSPECTION}. Check the ones that were added.`,
  SELECTION_HAS_INVALID_FILES: `Some files were left out, because they could not be read as photos or were over ${MAX_PHOTO_MEGABYTES} MB. Use JPEG, PNG or WebP photos.`,
  SESSION_CHANGED: SIGNED_OUT_MESSAGE,
  UNEXPECTED_ERROR: 'Something went wrong. Try again.',
};
