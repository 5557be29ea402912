export const MAX_NAME_LENGTH = 120;
export const MAX_REFERENCE_LENGTH = 60;
export const MAX_ADDRESS_LENGTH = 300;
export const MAX_LONG_TEXT_LENGTH = 4000;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;

export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 30;
export const DEFAULT_INTERVAL_DAYS = 7;
export const MAX_REMINDER_HOURS = 168;
export const DEFAULT_REMINDER_HOURS = 24;

export const TRIAL_DAYS = 14;
export const GRACE_PERIOD_DAYS = 7;
export const INVITE_VALIDITY_DAYS = 7;

export const FIRST_TAG_BATCH_SIZE = 24;
export const MAX_TAG_BATCH_SIZE = 1000;

export const MAX_JSON_BODY_BYTES = 256 * 1024;
export const MAX_PHOTOS_PER_INSPECTION = 10;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;
export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const MAX_PHOTOS_PER_DOWNLOAD = 500;
export const MAX_PDF_REGISTER_ROWS = 10_000;
