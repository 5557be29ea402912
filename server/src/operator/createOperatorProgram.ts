import {
  createIntegerSchema,
  emailSchema,
  formatCount,
  PAPER_SIZES,
  type PaperSize,
  SUBSCRIPTION_STATES,
  type SubscriptionState,
  TRIAL_DAYS,
} from '@putlog/domain';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import * as z from 'zod';
import type { ServerDependencies } from '../dependencies';
import { setSubscription } from '../modules/billing/setSubscription';
import { createPasswordResetUrl } from '../modules/passwords/createPasswordResetUrl';
import { shipTagOrder } from '../modules/tagOrders/shipTagOrder';
import { listTagOrders, type TagOrderDetails } from '../modules/tagOrders/tagOrderQueries';
import { writeTagOrderSheet } from '../modules/tagOrders/writeTagOrderSheet';

const MAX_TRIAL_DAYS = 365;

function parseArgument<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw new InvalidArgumentError(result.error.issues.map(({ message }) => message).join(' '));
}

function parseEmail(value: string): string {
  return parseArgument(emailSchema, value);
}

function parseOrderId(value: string): string {
  return parseArgument(z.guid('Use an id that list-tag-orders prints'), value.trim());
}

function parseTrialDays(value: string): number {
  return parseArgument(createIntegerSchema('days', 1, MAX_TRIAL_DAYS), Number(value));
}

function formatTagOrder(order: TagOrderDetails): string {
  return [
    `${order.id}  ${order.state}  ${formatCount(order.quantity, 'tag')}`,
    `  Company:    ${order.companyName}`,
    `  Ordered:    ${order.requestedAt} by ${order.requesterName} <${order.requesterEmail}>`,
    `  Deliver to: ${order.deliveryAddress.replace(/,?\s*\n\s*/g, ', ')}`,
  ].join('\n');
}

/** `getDependencies` is called only by a command that runs, so help needs no settings. */
export function createOperatorProgram(
  getDependencies: () => ServerDependencies,
  writeOutput: (text: string) => void,
): Command {
  /** Removes control characters, so that users' text cannot send escape sequences to the terminal. */
  const printText = (text: string): void => writeOutput(text.replace(/[^\P{Cc}\n]/gu, ''));
  const program = new Command('npm run operator --')
    .description("Putlog's operator commands. They read the same settings as the server.")
    .showHelpAfterError();

  program
    .command('list-tag-orders')
    .description('list the tag orders that are waiting to be shipped, newest first')
    .option('--all', 'include shipped orders')
    .action(async ({ all }: { all?: true }) => {
      const orders = await listTagOrders(
        getDependencies().database,
        all ? {} : { state: 'requested' },
      );
      printText(orders.map(formatTagOrder).join('\n\n') || 'No tag orders.');
    });

  program
    .command('print-tag-order')
    .description("write an order's labels to a print-ready PDF")
    .argument('<order-id>', 'an id from list-tag-orders', parseOrderId)
    .argument('<output-path>', 'the PDF file to write')
    .addOption(
      new Option('--paper-size <size>', 'the sheet size').choices(PAPER_SIZES).default('A4'),
    )
    .action(
      async (orderId: string, outputPath: string, { paperSize }: { paperSize: PaperSize }) => {
        const labelCount = await writeTagOrderSheet(getDependencies(), {
          orderId,
          outputPath,
          paperSize,
        });
        printText(`Wrote ${formatCount(labelCount, 'label')} to ${outputPath}`);
      },
    );

  program
    .command('ship-tag-order')
    .description('mark an order as shipped')
    .argument('<order-id>', 'an id from list-tag-orders', parseOrderId)
    .action(async (orderId: string) => {
      printText(formatTagOrder(await shipTagOrder(getDependencies(), orderId)));
    });

  program
    .command('set-subscription')
    .description("set a company's subscription state")
    .argument('<email>', 'the email address of any member of the company', parseEmail)
    .addArgument(new Argument('<state>', 'the new state').choices(SUBSCRIPTION_STATES))
    .option(
      '--trial-days <count>',
      'with the state "trial": days from now until it ends',
      parseTrialDays,
      TRIAL_DAYS,
    )
    .action(
      async (email: string, state: SubscriptionState, { trialDays }: { trialDays: number }) => {
        const { name, subState, trialEndsAt } = await setSubscription(getDependencies(), {
          email,
          state,
          trialDays,
        });
        printText(`${name}: ${subState === 'trial' ? `trial until ${trialEndsAt}` : subState}`);
      },
    );

  program
    .command('print-reset-link')
    .description('print a single-use password reset link')
    .argument('<email>', 'the email address of the user', parseEmail)
    .action(async (email: string) => {
      const { database, settings } = getDependencies();
      const resetUrl = await createPasswordResetUrl(database, {
        email,
        publicUrl: settings.publicUrl,
      });
      if (resetUrl === null) throw new Error(`no active user has the email ${email}`);
      printText(resetUrl);
    });

  return program;
}
