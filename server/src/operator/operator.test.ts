import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, getWriteAccess, MINUTE_MS, toTimestamp } from '@putlog/domain';
import { expect, it } from 'vitest';
import { addMember, getLinkToken, signUpCompany } from '../../test/accounts';
import { getReceivedEmails } from '../../test/emails';
import { setUpTestServer } from '../../test/testServer';
import { runInTransaction } from '../database/connection';
import { recordSubscriptionEvent } from '../modules/billing/recordSubscriptionEvent';
import { createOperatorProgram } from './createOperatorProgram';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const server = setUpTestServer();

async function runCommand(...commandArguments) {
  let output = '';
  const program = createOperatorProgram(
    () => server,
    (text) => (output += text),
  );
  for (const command of program.commands)
    command.exitOverride().configureOutput({ writeErr: () => undefined });
  await program.parseAsync(commandArguments, { from: 'user' });
  return output;
}

it("emails an inspector's tag order to support, then lists, prints and ships it", async () => {
  const manager = await signUpCompany(server, { companyName: 'Quay \u001b[2JScaffolding' });
  const inspector = await addMember(server, manager);
  const { status, body: order } = await inspector.post('/tag-orders', {
    quantity: 30,
    deliveryAddress: ' 12 Quay Street,\nLeeds ',
  });
  expect(status).toBe(201);
  expect(order).toMatchObject({ quantity: 30, state: 'requested', shippedAt: null });
  expect((await manager.get('/sync/tags')).body.tags).toHaveLength(24 + 30);

  const [supportEmail] = await getReceivedEmails(server, 'support@example.com');
  expect(supportEmail.text).toContain(`print-tag-order ${order.id}`);

  const listing = await runCommand('list-tag-orders');
  expect(listing).toContain(`${order.id}  requested  30 tags`);
  expect(listing).toContain('12 Quay Street, Leeds');
  expect(listing).not.toContain('\u001b');

  const outputPath = path.join(server.photoDirectory, 'order.pdf');
  expect(await runCommand('print-tag-order', order.id, outputPath, '--paper-size', 'Letter')).toBe(
    `Wrote 30 labels to ${outputPath}`,
  );
  expect(await readFile(outputPath, 'latin1')).toContain('/MediaBox [0 0 612 792]');

  await runCommand('ship-tag-order', order.id);
  const { items } = (await manager.get('/tag-orders')).body;
  expect(items).toEqual([{ ...order, state: 'shipped', shippedAt: expect.any(String) }]);
  expect(await runCommand('list-tag-orders')).toBe('No tag orders.');
  expect(await runCommand('list-tag-orders', '--all')).toContain(`${order.id}  shipped`);

  server.clock.advanceBy(DAY_MS);
  await runCommand('ship-tag-order', order.id);
  expect((await manager.get('/tag-orders')).body.items).toEqual(items);
});

it('refuses a tag order over the batch limit or without an address, naming each field', async () => {
  const manager = await signUpCompany(server);
  const response = await manager.post('/tag-orders', { quantity: 1001, deliveryAddress: ' ' });
  expect(response.body.error.details).toEqual([
    { path: 'quantity', message: 'Enter a number of tags from 1 to 1,000' },
    { path: 'deliveryAddress', message: 'Enter a delivery address' },
  ]);
  expect((await manager.get('/tag-orders')).body.items).toEqual([]);
});

it('sets the state and restarts a trial with set-subscription', async () => {
  const manager = await signUpCompany(server);
  const email = ` ${manager.user.email.toUpperCase()} `;
  expect(await runCommand('set-subscription', email, 'expired')).toBe('Test Scaffolding: expired');
  expect((await manager.post('/projects', { name: 'Riverside' })).status).toBe(402);

  await runCommand('set-subscription', email, 'trial', '--trial-days', '30');
  const { body: billing } = await manager.get('/billing');
  expect(getWriteAccess(billing, server.clock.now().getTime())).toEqual({
    isAllowed: true,
    remainingDays: 30,
  });
});

it('overrides an event dated in the future with set-subscription', async () => {
  const { user } = await signUpCompany(server);
  const occurredAt = toTimestamp(server.clock.now().getTime() + 4 * MINUTE_MS);
  await runInTransaction(server.database, (transaction) =>
    recordSubscriptionEvent(transaction, {
      id: 'future_event',
      companyId: user.companyId,
      state: 'active',
      occurredAt,
    }),
  );

  expect(await runCommand('set-subscription', user.email, 'expired')).toBe(
    'Test Scaffolding: expired',
  );
});

it('prints a valid password reset link with print-reset-link', async () => {
  const { email } = (await signUpCompany(server)).user;
  const password = 'new-password-1';
  const token = getLinkToken(await runCommand('print-reset-link', email));
  await server.post('/auth/password/reset', { token, password });
  expect((await server.post('/auth/login', { email, password })).status).toBe(200);
});

it.each([
  [['ship-tag-order', '42'], 'Use an id that list-tag-orders prints'],
  [['ship-tag-order', UNKNOWN_ID], `tag order ${UNKNOWN_ID} does not exist`],
  [['set-subscription', 'unknown@example.com', 'paid'], 'trial, active, past_due, expired'],
  [['set-subscription', 'unknown@example.com', 'trial', '--trial-days', '0'], 'from 1 to 365'],
  [['set-subscription', 'unknown@example.com', 'active'], 'no user has the email'],
  [['print-reset-link', 'unknown@example.com'], 'no active user has the email'],
])('rejects %j with a message that names the cause', async (commandArguments, expectedMessage) => {
  await expect(runCommand(...commandArguments)).rejects.toThrow(expectedMessage);
});
