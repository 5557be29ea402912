import { HOUR_MS } from '@putlog/domain';
import { Logger, parseCronItems, run, type Runner, type RunnerOptions } from 'graphile-worker';
import type { ServerDependencies } from '../dependencies';
import type { AddressedEmail } from '../modules/email/EmailContent';
import { SEND_EMAIL_TASK } from '../modules/email/enqueueEmail';
import { renderEmail } from '../modules/email/renderEmail';
import { HOURLY_TASK, runHourlyJob } from './runHourlyJob';

const CONCURRENT_JOB_COUNT = 3;
const LOG_METHOD_BY_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'info',
  debug: 'debug',
} as const;

/** Options for graphile-worker's `run` and `runOnce`. Without a mailer, emails are discarded. */
export function createWorkerOptions(dependencies: ServerDependencies): RunnerOptions {
  const { database, mailer, logger } = dependencies;
  return {
    pgPool: database.$client,
    noHandleSignals: true,
    // The metadata is omitted: it holds job payloads, which contain invite and reset links.
    logger: new Logger(() => (level, message) => {
      logger[LOG_METHOD_BY_LEVEL[level]](message);
    }),
    taskList: {
      [HOURLY_TASK]: () => runHourlyJob(dependencies),
      [SEND_EMAIL_TASK]: (payload) => mailer?.sendEmail(renderEmail(payload as AddressedEmail)),
    },
  };
}

/** Runs jobs until `stop()`. An hourly run that was missed while no worker ran starts at once. */
export function startWorker(dependencies: ServerDependencies): Promise<Runner> {
  return run({
    ...createWorkerOptions(dependencies),
    concurrency: CONCURRENT_JOB_COUNT,
    parsedCronItems: parseCronItems([
      {
        task: HOURLY_TASK,
        match: '0 * * * *',
        options: { backfillPeriod: HOUR_MS, jobKey: HOURLY_TASK },
      },
    ]),
  });
}
