import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useCreateCheckoutMutation } from '../../services/api/billingApi';

export function CheckoutButton({ label }: { label: string }): ReactNode {
  const { linkHandler } = usePlatformServices();
  const [createCheckout] = useCreateCheckoutMutation();
  const { run, isRunning } = useAsyncAction(async () => {
    const { checkoutUrl } = await createCheckout(undefined).unwrap();
    await linkHandler.openUrl(checkoutUrl);
  });
  return (
    <Button label={label} icon="card-outline" size="large" isLoading={isRunning} onPress={run} />
  );
}
