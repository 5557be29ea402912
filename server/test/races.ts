import pg from 'pg';
import { vi } from 'vitest';

/**
 * Forces requests to overlap. Holds the lock of the `table` row `id` while `sendRequests` runs,
 * and passes it `waitUntilBlocked(count)`, which resolves once that many queries wait for a lock.
 * `sendRequests` resolves with the pending requests, and this function with their responses.
 */
export async function forceRace({ databaseUrl }, { table, id }, sendRequests) {
  const client = new pg.Client(databaseUrl);
  await client.connect();

  async function countBlockedQueries() {
    await client.query('select pg_stat_clear_snapshot()');
    const { rowCount } = await client.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  }

  try {
    await client.query('begin');
    await client.query(`select from ${table} where id = $1 for update`, [id]);
    const requests = await sendRequests((expectedCount) =>
      vi.waitUntil(async () => (await countBlockedQueries()) >= expectedCount, {
        timeout: 30_000,
        interval: 10,
      }),
    );
    await client.query('commit');
    return await Promise.all(requests);
  } finally {
    await client.end();
  }
}

/** Releases the lock of `lockedRow` once every request that `sendRequests` returns is blocked. */
export function raceRequests(server, lockedRow, sendRequests) {
  return forceRace(server, lockedRow, async (waitUntilBlocked) => {
    const requests = sendRequests();
    await waitUntilBlocked(requests.length);
    return requests;
  });
}

/** Queues two requests for the lock of `lockedRow`, so that they acquire it in the given order. */
export function raceRequestsInOrder(server, lockedRow, sendFirstRequest, sendSecondRequest) {
  return forceRace(server, lockedRow, async (waitUntilBlocked) => {
    const firstRequest = sendFirstRequest();
    await waitUntilBlocked(1);
    const secondRequest = sendSecondRequest();
    await waitUntilBlocked(2);
    return [firstRequest, secondRequest];
  });
}
