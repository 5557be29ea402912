import { type Snapshot, snapshotSchema } from '@putlog/domain';
import isDeepEqual from 'fast-deep-equal';
import * as z from 'zod';

/** With duplicate keys, the last row wins. */
export function indexRows<Row, Key extends keyof Row>(rows: Row[], key: Key): Map<Row[Key], Row> {
  const rowsByKey = new Map<Row[Key], Row>();
  for (const row of rows) rowsByKey.set(row[key], row);
  return rowsByKey;
}

function reuseIfEqual<Value>(previous: Value | undefined, next: Value): Value {
  return previous !== undefined && isDeepEqual(previous, next) ? previous : next;
}

function createTableSchema<Row extends object>(
  rowSchema: z.ZodType<Row>,
  previousRows: Row[],
  key: keyof Row,
): z.ZodType<Row[]> {
  return z.array(z.unknown()).transform((inputs, context) => {
    const previousRowsByKey: Map<unknown, Row> = indexRows(previousRows, key);
    const rows: Row[] = [];
    let reusedCount = 0;
    for (const input of inputs) {
      const previous = previousRowsByKey.get((input as Partial<Row> | null)?.[key]);
      const parsed = isDeepEqual(previous, input) ? previous : rowSchema.safeParse(input).data;
      if (!parsed) {
        context.addIssue(`invalid row at index ${rows.length}`);
        return rows;
      }
      // Parsing strips the fields that a newer server has added.
      const row = reuseIfEqual(previous, parsed);
      if (row === previous) reusedCount += 1;
      rows.push(row);
    }
    return reusedCount === rows.length && reusedCount === previousRows.length ? previousRows : rows;
  });
}

/**
 * Returns a snapshot schema that yields the rows and tables of `previous` wherever the input equals
 * them. An unchanged row thus keeps its identity, and is not validated, assessed or stored again.
 */
export function createSnapshotSchema(previous: Snapshot | null): z.ZodType<Snapshot> {
  if (!previous) return snapshotSchema;
  const { user, company, projects, scaffolds, tags } = snapshotSchema.shape;
  return z.object({
    user: user.transform((row) => reuseIfEqual(previous.user, row)),
    company: company.transform((row) => reuseIfEqual(previous.company, row)),
    projects: createTableSchema(projects.element, previous.projects, 'id'),
    scaffolds: createTableSchema(scaffolds.element, previous.scaffolds, 'id'),
    tags: createTableSchema(tags.element, previous.tags, 'code'),
  });
}
