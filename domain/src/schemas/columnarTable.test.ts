import { expect, it } from 'vitest';
import { columnarTableSchema } from './columnarTable';

const column = { field: 'createdAt', encoding: 'timestamp', values: [0, null] };

it.each([
  ['no column', []],
  ['columns of unequal length', [column, { ...column, values: [0] }]],
  ['an unknown encoding', [{ ...column, encoding: 'base64' }]],
  ['a timestamp outside the range of Date', [{ ...column, values: [1e16] }]],
])('rejects a table with %s', (_description, columns) => {
  expect(columnarTableSchema.safeParse(columns).success).toBe(false);
});
