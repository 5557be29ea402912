import type { Billing } from '@putlog/domain';
import { eq } from 'drizzle-orm';
import { getOnlyRow } from '../../database/queries';
import { companies } from '../../database/schema/accounts';
import type { ServerDependencies } from '../../dependencies';

export async function getBilling(
  { database, checkoutGateway, settings }: ServerDependencies,
  companyId: string,
): Promise<Billing> {
  const { subState, trialEndsAt, pastDueSince } = getOnlyRow(
    await database.select().from(companies).where(eq(companies.id, companyId)),
  );
  return {
    subState,
    trialEndsAt,
    pastDueSince,
    isCheckoutAvailable: checkoutGateway !== null,
    supportEmail: settings.supportEmail,
  };
}
