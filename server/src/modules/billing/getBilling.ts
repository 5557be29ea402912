import type { Billing } from '@putlog/domain';
import type { ServerDependencies } from '../../dependencies';
import { getCompany } from '../companies/getCompany';

export async function getBilling(
  { database, checkoutGateway, settings }: ServerDependencies,
  companyId: string,
): Promise<Billing> {
  const { subState, trialEndsAt, pastDueSince } = await getCompany(database, companyId);
  return {
    subState,
    trialEndsAt,
    pastDueSince,
    isCheckoutAvailable: checkoutGateway !== null,
    supportEmail: settings.supportEmail,
  };
}
