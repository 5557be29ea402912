import { runOnce } from 'graphile-worker';
import { beforeEach, expect, it, vi } from 'vitest';
import { startSmtpServer } from '../../../test/smtpServer';
import { setUpTestServer } from '../../../test/testServer';
import { createSmtpMailer } from '../../adapters/smtpMailer';
import { runInTransaction } from '../../database/connection';
import { getLastHourlyJobRun } from '../../jobs/runHourlyJob';
import { createWorkerOptions, startWorker } from '../../jobs/worker';
import { createLogger } from '../../logger';
import { enqueueEmail } from './enqueueEmail';

const POLLING_OPTIONS = { timeout: 15_000 };
const CONTENT = { subject: 'Subject', heading: 'Heading', paragraphs: ['Paragraph'] };

const server = setUpTestServer({ logger: createLogger('silent') });
let smtpServer;
let mailer;

beforeEach(async () => {
  smtpServer = await startSmtpServer();
  mailer = createSmtpMailer({ url: smtpServer.url, from: 'Putlog <alerts@example.com>' });
  return smtpServer.close;
});

function enqueueTestEmail(content = CONTENT) {
  return runInTransaction(server.database, (transaction) =>
    enqueueEmail(transaction, 'manager@example.com', content),
  );
}

function runQueuedJobs(overrides = {}) {
  return runOnce(createWorkerOptions({ ...server, mailer, ...overrides }));
}

/** Polls, because `runOnce` resolves before graphile-worker has stored the last job's outcome. */
function waitForJobs(expectedJobs) {
  return vi.waitFor(async () => {
    const { rows } = await server.database.$client.query('select * from graphile_worker.jobs');
    expect(rows).toMatchObject(expectedJobs);
    return rows;
  }, POLLING_OPTIONS);
}

it('sends HTML and plain text over SMTP, escaping user input', async () => {
  await enqueueTestEmail({
    subject: 'Gerüst 🚧\r\nBcc: other@example.com',
    heading: '<b>Gerüst</b>',
    paragraphs: ['Smith & "Sons" <script>'],
    items: [
      {
        label: '<i>S-01',
        description: '<img src=x>',
        url: 'https://example.com/"x',
        tone: 'danger',
      },
    ],
    action: { label: 'Open', url: 'https://example.com/?a=1&b=2' },
  });
  await runQueuedJobs();

  const [{ from, to, subject, headers, text, html }] = smtpServer.messages;
  expect(from.value).toEqual([{ name: 'Putlog', address: 'alerts@example.com' }]);
  expect(to.text).toBe('manager@example.com');
  expect(subject).toContain('Gerüst 🚧');
  expect(headers.has('bcc')).toBe(false);
  expect(text).toContain('Smith & "Sons" <script>');
  expect(text).toContain('Open: https://example.com/?a=1&b=2');
  expect(html).toContain('&lt;b&gt;Gerüst&lt;/b&gt;');
  expect(html).toContain('href="https://example.com/&quot;x"');
  expect(html).not.toMatch(/<(b|i|img|script)\b/);
});

it('retries a refused email and delivers it once', async () => {
  smtpServer.isRefusing = true;
  await enqueueTestEmail();
  await runQueuedJobs();
  expect(smtpServer.messages).toEqual([]);
  const [job] = await waitForJobs([{ last_error: expect.stringContaining('451') }]);

  smtpServer.isRefusing = false;
  await server.database.$client.query(
    'select graphile_worker.reschedule_jobs($1, run_at := now())',
    [[job.id]],
  );
  await runQueuedJobs();
  expect(smtpServer.messages).toHaveLength(1);
  await waitForJobs([]);
});

it('enqueues nothing when the transaction rolls back', async () => {
  const operation = runInTransaction(server.database, async (transaction) => {
    await enqueueEmail(transaction, 'manager@example.com', CONTENT);
    throw new Error('rollback');
  });
  await expect(operation).rejects.toThrow('rollback');
  await waitForJobs([]);
});

it('discards emails when no mailer is configured', async () => {
  await enqueueTestEmail();
  await runQueuedJobs({ mailer: null });
  await waitForJobs([]);
});

it('sends queued emails and runs a missed hourly job when the worker starts', async () => {
  await server.database.$client.query(
    `insert into graphile_worker._private_known_crontabs (identifier, known_since, last_execution)
     values ('hourly', now() - interval '2 days', now() - interval '1 day')`,
  );
  await enqueueTestEmail();
  const worker = await startWorker({ ...server, mailer });
  try {
    await expect.poll(() => smtpServer.messages.length, POLLING_OPTIONS).toBe(1);
    await expect.poll(() => getLastHourlyJobRun(server.database), POLLING_OPTIONS).not.toBeNull();
  } finally {
    await worker.stop();
  }
});
