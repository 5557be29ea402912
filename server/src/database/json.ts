import { Column, is, type SQL, sql } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Transaction } from './connection';

const ROWS_PER_CHUNK = 200;

export type JsonFields = Record<string, Column | SQL>;

export function isTimestampColumn(column: Column): boolean {
  return column.getSQLType().startsWith('timestamp');
}

/** Formats a timestamp as `toISOString` does. The connection's time zone is UTC. */
export function formatTimestamp(column: Column): SQL {
  return sql`to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Builds an object of `fields` in PostgreSQL, which is faster than mapping many columns here. */
export function selectJsonObject<Fields extends JsonFields>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const selections = Object.entries(fields).map(([key, field]) => {
    const isTimestamp = is(field, Column) && isTimestampColumn(field);
    return sql`${isTimestamp ? formatTimestamp(field) : field} as ${sql.identifier(key)}`;
  });
  return sql`(select to_json(record) from (select ${sql.join(selections, sql`, `)}) as record)`;
}

/** Yields, in chunks, a JSON array with one object of `fields` for each row of `source`. */
export async function* selectJsonArray(
  transaction: Transaction,
  fields: JsonFields,
  source: SQL,
): AsyncGenerator<string> {
  await transaction.execute(sql`
    declare json_rows no scroll cursor for
    select ${selectJsonObject(fields)}::text as json from ${source}`);

  yield '[';
  for (let separator = ''; ; separator = ',') {
    const { rows } = await transaction.$client.query<{ json: string }>(
      `fetch ${ROWS_PER_CHUNK} json_rows`,
    );
    if (rows.length === 0) break;
    // pg's result outlives minor garbage collections. Emptying `rows` frees their text early.
    yield (
      separator +
      rows
        .splice(0)
        .map(({ json }) => json)
        .join()
    );
  }
  yield ']';
  await transaction.execute(sql`close json_rows`);
}
