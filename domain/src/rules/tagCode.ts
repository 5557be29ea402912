const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const TAG_CODE_LENGTH = 10;
const TAG_CODE_PATTERN = new RegExp(`^[${CROCKFORD_ALPHABET}]{${TAG_CODE_LENGTH}}$`);
/** White space, zero-width characters, and the dashes that keyboards substitute for a hyphen. */
const SEPARATOR_PATTERN = /[\s\u200B-\u2015\u2212-]/g;

/** Returns the canonical form of a whole or partial code. */
export function normalizeTagCode(input: string): string {
  return input
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .toUpperCase()
    .replace(/^TAG:/, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Returns the canonical code in scanned or typed `input`, or null when it holds none. */
export function parseTagCode(input: string): string | null {
  const code = normalizeTagCode(input);
  return TAG_CODE_PATTERN.test(code) ? code : null;
}

/** Maps each of `randomBytes` to one character. 256 is a multiple of 32, so there is no bias. */
export function encodeTagCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => CROCKFORD_ALPHABET[byte % 32]).join('');
}

export function formatTagCode(code: string): string {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}

export function getTagPayload(code: string): string {
  return `tag:${code}`;
}

/** Distinguishes a printed tag from another QR code whose text happens to parse as a code. */
export function isTagPayload(payload: string): boolean {
  return /^\s*tag:/i.test(payload) && parseTagCode(payload) !== null;
}
