import * as z from 'zod';
import { MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';
import { parseTagCode } from '../rules/tagCode';
import { isValidTimeZone } from '../rules/time';
import { formatNumber } from '../wording/quantity';

const MAX_EMAIL_LENGTH = 254;
/** With the `u` flag, this matches only an unpaired surrogate, as in a truncated emoji. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/gu;

/** Trimmed NFC text. PostgreSQL cannot store NUL, so that is a field error. */
export function createTextSchema(maxLength: number, typeMessage = 'Enter some text'): z.ZodString {
  return z
    .string(typeMessage)
    .overwrite((text) => text.replace(LONE_SURROGATE_PATTERN, '\uFFFD'))
    .normalize()
    .trim()
    .max(maxLength, `Use ${formatNumber(maxLength)} characters or fewer`)
    .refine((text) => !text.includes('\0'), 'This has a hidden character. Type it again');
}

export function createRequiredTextSchema(
  message: string,
  maxLength = MAX_NAME_LENGTH,
): z.ZodString {
  return createTextSchema(maxLength, message).min(1, message);
}

/** Empty text becomes null; an omitted field stays undefined. */
export function createNullableTextSchema(
  maxLength: number,
): z.ZodOptional<z.ZodType<string | null, string | null>> {
  return createTextSchema(maxLength)
    .transform((text) => text || null)
    .nullable()
    .optional();
}

export function createIntegerSchema(unit: string, minimum: number, maximum: number): z.ZodInt {
  const message = `Enter a number of ${unit} from ${minimum} to ${formatNumber(maximum)}`;
  return z.int(message).min(minimum, message).max(maximum, message);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A time in a response: always UTC. */
export const timestampSchema = z.iso.datetime();

/** A time in a request: any offset, within the range that a device clock can report. */
export const requestTimestampSchema = z.iso
  .datetime({ offset: true })
  .refine(
    (timestamp) => timestamp >= '1900' && timestamp < '9999',
    'Enter a year from 1900 to 9998',
  );

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

const EMAIL_MESSAGE = 'Enter an email address like name@company.com';
export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, EMAIL_MESSAGE)
  .pipe(z.email(EMAIL_MESSAGE));

function createPasswordSchema(minLength: number, message: string): z.ZodString {
  return z
    .string(message)
    .normalize()
    .min(minLength, message)
    .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer`);
}

export const existingPasswordSchema = createPasswordSchema(1, 'Enter your password');
export const newPasswordSchema = createPasswordSchema(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

export const timeZoneSchema = z
  .string()
  .trim()
  .refine(isValidTimeZone, 'Choose a time zone, such as Europe/London');

/** Accepts a code as scanned or typed and yields its canonical form. */
export const tagCodeSchema = z
  .string()
  .transform(parseTagCode)
  .pipe(z.string('Enter the 10 letters and numbers printed on the tag'));
