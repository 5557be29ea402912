import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach } from 'vitest';
import { companies } from '../src/database/schema/accounts';
import { addMember, signUpCompany } from './accounts';
import { setUpTestServer } from './testServer';

/** A Monday. */
const START_TIME = '2027-01-04T09:00:00.000Z';

export async function setSubscriptionState({ database }, { user }, subState) {
  await database.update(companies).set({ subState }).where(eq(companies.id, user.companyId));
}

/**
 * Runs a server with one subscribed company for the enclosing suite. Its clock is frozen at
 * START_TIME when each test begins, and `server.clock.setTime` moves it.
 */
export function setUpTestCompany() {
  let time = START_TIME;
  const clock = {
    now: () => new Date(time),
    setTime: (timestamp) => {
      time = timestamp;
    },
  };
  const server = setUpTestServer({ clock });
  const manager = {};
  const inspector = {};
  beforeAll(async () => {
    Object.assign(manager, await signUpCompany(server));
    Object.assign(inspector, await addMember(server, manager));
  });
  beforeEach(async () => {
    clock.setTime(START_TIME);
    await setSubscriptionState(server, manager, 'active');
  });
  return { server, manager, inspector };
}
