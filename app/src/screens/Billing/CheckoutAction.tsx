import type { Billing } from '@putlog/domain';
import type { ReactNode } from 'react';
import { formatSupportContact } from '../../components/account/formatSupportContact';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useCreateCheckoutMutation } from '../../services/api/billingApi';

interface CheckoutActionProps {
  label: string;
  billing: Billing | undefined;
}

/** Opens the hosted checkout or, where the server has none, says whom to contact. */
export function CheckoutAction({ label, billing }: CheckoutActionProps): ReactNode {
  const { linkHandler } = usePlatformServices();
  const [createCheckout] = useCreateCheckoutMutation();
  const [openCheckout, isRunning] = useAsyncAction(async () => {
    const { checkoutUrl } = await createCheckout(undefined).unwrap();
    await linkHandler.openUrl(checkoutUrl);
  });
  if (billing?.isCheckoutAvailable === false) {
    const contact = formatSupportContact(billing.supportEmail);
    return <Banner title="Online payment is not set up" message={`To pay, contact ${contact}.`} />;
  }
  return (
    <Button
      label={label}
      icon="card-outline"
      size="large"
      isLoading={isRunning}
      onPress={openCheckout}
    />
  );
}
