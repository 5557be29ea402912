import fc from 'fast-check';
import { expect, it } from 'vitest';
import { assertProperty } from '../../test/arbitraries';
import { encodeTagCode, formatTagCode, getTagPayload, parseTagCode } from './tagCode';

it.each([
  ' 7kq2m-9xd01 ',
  'TAG:7KQ2M9XD01',
  'tag: 7KQ2M 9XD01\n',
  '7KQ2M9XDOI',
  '7kq2m9xdol',
  '7KQ2M\u20139XD01\u200B',
  '７ＫＱ２Ｍ９ＸＤ０１',
])('parses %j', (input) => {
  expect(parseTagCode(input)).toBe('7KQ2M9XD01');
});

it.each(['', 'tag:', '7KQ2M9XD0', '7KQ2M9XD012', '7KQ2M9XD0U', 'https://example.com/7KQ2M9XD01'])(
  'returns null for %j',
  (input) => {
    expect(parseTagCode(input)).toBeNull();
  },
);

it('keeps the letters TAG at the start of a code', () => {
  expect(parseTagCode('tag12-34567')).toBe('TAG1234567');
});

it('parses the QR payload and the printed form of every code', () => {
  assertProperty(fc.uint8Array({ minLength: 10, maxLength: 10 }).map(encodeTagCode), (code) => {
    expect(parseTagCode(getTagPayload(code))).toBe(code);
    expect(parseTagCode(formatTagCode(code).toLowerCase())).toBe(code);
  });
});

it('encodes each of 32 characters from 8 byte values', () => {
  const characters = encodeTagCode(Uint8Array.from({ length: 256 }, (_, byte) => byte));
  const counts = [...new Set(characters)].map(
    (character) => characters.split(character).length - 1,
  );
  expect(counts).toEqual(Array(32).fill(8));
});
