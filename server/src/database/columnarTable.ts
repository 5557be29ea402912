import type { TableColumn } from '@putlog/domain';
import { Column, is, SQL, sql } from 'drizzle-orm';
import type { Transaction } from './connection';
import { isTimestampColumn } from './json';
import { getOnlyRow } from './queries';

/** `encoding` and `origin` are those of `TableColumn`. */
interface ColumnDefinition {
  expression: Column | SQL;
  encoding: TableColumn['encoding'];
  origin?: string;
}

export type ColumnarFields = Record<string, Column | SQL | ColumnDefinition>;

function toColumnDefinition(expression: ColumnarFields[string]): ColumnDefinition {
  if (is(expression, SQL)) return { expression, encoding: 'json' };
  if (!is(expression, Column)) return expression;
  if (isTimestampColumn(expression)) return { expression, encoding: 'timestamp' };
  return { expression, encoding: expression.getSQLType() === 'uuid' ? 'uuid' : 'json' };
}

function selectEpochMs(field: string): SQL {
  return sql`(date_part('epoch', ${sql.identifier(field)}::timestamptz) * 1000)::bigint`;
}

function encodeValue(field: string, { encoding, origin }: ColumnDefinition): SQL {
  if (encoding === 'json') return sql`${sql.identifier(field)}`;
  if (encoding === 'uuid') return sql`encode(uuid_send(${sql.identifier(field)}::uuid), 'hex')`;
  if (origin === undefined) return selectEpochMs(field);
  return sql`${selectEpochMs(field)} - coalesce(${selectEpochMs(origin)}, 0)`;
}

/** Returns, in chunks, the JSON of a `columnarTableSchema` with `fields` of each row of `source`. */
export async function selectColumnarTable(
  transaction: Transaction,
  fields: ColumnarFields,
  source: SQL,
): Promise<Buffer[]> {
  const columns = Object.entries(fields).map(([field, value]) => ({
    field,
    ...toColumnDefinition(value),
  }));
  const selections = columns.map(
    ({ field, expression }) => sql`${expression} as ${sql.identifier(field)}`,
  );
  const aggregates = columns.map(
    ({ field, ...definition }) =>
      sql`to_json(array_agg(${encodeValue(field, definition)}))::text as ${sql.identifier(field)}`,
  );
  const { rows } = await transaction.execute<Record<string, string | null>>(sql`
    select ${sql.join(aggregates, sql`, `)}
    from (select ${sql.join(selections, sql`, `)} from ${source}) as records`);

  // An idle connection keeps its last result, so the row is removed from it.
  const valuesByField = getOnlyRow(rows.splice(0));
  const texts = columns.flatMap(({ expression, ...header }, index) => [
    `${index === 0 ? '[' : '},'}${JSON.stringify(header).slice(0, -1)},"values":`,
    valuesByField[header.field] ?? '[]',
  ]);
  return [...texts, '}]'].map((text) => Buffer.from(text));
}
