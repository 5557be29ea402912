import * as z from 'zod';
import { toTimestamp } from '../rules/time';

/** The sum of two such values is still a valid `Date`. */
const MAX_TIME_MS = 1e15;

const jsonColumnSchema = z.object({
  /** `a.b` is field `b` of the objects in the earlier column `a`. */
  field: z.string(),
  encoding: z.literal('json'),
  values: z.array(z.unknown()),
});

/** Each value is a UUID without its dashes. */
const uuidColumnSchema = jsonColumnSchema.extend({
  encoding: z.literal('uuid'),
  values: z.array(z.string().nullable()),
});

/** Each value counts milliseconds from the row's value in column `origin`, or else from 1970. */
const timestampColumnSchema = jsonColumnSchema.extend({
  encoding: z.literal('timestamp'),
  origin: z.string().optional(),
  values: z.array(z.number().min(-MAX_TIME_MS).max(MAX_TIME_MS).nullable()),
});

const columnSchema = z.discriminatedUnion('encoding', [
  jsonColumnSchema,
  uuidColumnSchema,
  timestampColumnSchema,
]);
export type TableColumn = z.infer<typeof columnSchema>;

/** Rows as one array for each field, which compresses far better than an array of objects. */
export const columnarTableSchema = z
  .array(columnSchema)
  .refine(
    (columns) => new Set(columns.map(({ values }) => values.length)).size === 1,
    'expected one or more columns of equal length',
  );

/** `join` yields a flat string, and is twice as fast here as concatenation or `replace`. */
function formatUuid(hex: string): string {
  return [
    hex.slice(0, 8),
    hex.slice(8, 12),
    hex.slice(12, 16),
    hex.slice(16, 20),
    hex.slice(20),
  ].join('-');
}

function decodeValues(column: TableColumn, columns: TableColumn[]): unknown[] {
  if (column.encoding === 'json') return column.values;
  if (column.encoding === 'uuid') return column.values.map((hex) => hex && formatUuid(hex));
  const origins = columns.find(({ field }) => field === column.origin)?.values;
  return column.values.map((timeMs, index) =>
    timeMs === null ? null : toTimestamp(Number(origins?.[index] ?? 0) + timeMs),
  );
}

/** Returns the rows of a columnar table, for the caller to validate. */
export function decodeColumnarTable(columns: TableColumn[]): unknown[] {
  const rows: Record<string, unknown>[] = [];
  for (const column of columns) {
    const [field = '', nestedField] = column.field.split('.');
    decodeValues(column, columns).forEach((value, index) => {
      const row = (rows[index] ??= {});
      if (nestedField === undefined) row[field] = value;
      else if (row[field]) (row[field] as Record<string, unknown>)[nestedField] = value;
    });
  }
  return rows;
}
