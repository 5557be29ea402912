import { type ReactNode, useEffect } from 'react';
import { Screen } from '../../components/layout/Screen';
import { TwoColumns } from '../../components/layout/TwoColumns';
import { SyncBanner } from '../../components/status/SyncBanner';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { useGetBillingQuery } from '../../services/api/billingApi';
import {
  selectCompany,
  selectTimeContext,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { CheckoutAction } from './CheckoutAction';
import { describeSubscription } from './describeSubscription';
import { SubscriptionCard } from './SubscriptionCard';

/** The payment's webhook can arrive after the user has returned from the checkout. */
const PAYMENT_POLLING_INTERVAL_MS = 5000;

export default function BillingScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const { linkHandler } = usePlatformServices();
  const company = useAppSelector(selectCompany);
  const timeContext = useAppSelector(selectTimeContext);
  const subscription = company && describeSubscription(company, timeContext);
  const checkoutLabel = subscription?.checkoutLabel;
  const { data: billing, refetch } = useGetBillingQuery(undefined, {
    pollingInterval: checkoutLabel ? PAYMENT_POLLING_INTERVAL_MS : 0,
  });
  const supportEmail = billing?.supportEmail;
  const [composeEmail] = useAsyncAction((address: string) =>
    linkHandler.openUrl(`mailto:${address}`),
  );

  const isSnapshotOutdated = billing !== undefined && billing.subState !== company?.subState;
  useEffect(() => {
    if (isSnapshotOutdated) void dispatch(syncNow());
  }, [dispatch, isSnapshotOutdated]);

  return (
    <Screen title="Billing" caption={company?.name} isFullWidth onRefresh={refetch}>
      <SyncBanner />
      <TwoColumns leftShare={0.5}>
        {subscription ? (
          <SubscriptionCard {...subscription}>
            {checkoutLabel !== undefined && (
              <CheckoutAction label={checkoutLabel} billing={billing} />
            )}
          </SubscriptionCard>
        ) : (
          <Skeleton rowCount={1} />
        )}
        <>
          <RowGroup title="What is included">
            <ListRow
              icon="business"
              title="Unlimited projects"
              subtitle="With as many scaffolds as you put up"
            />
            <ListRow icon="people" title="Your whole team" subtitle="On the phone and the web" />
            <ListRow
              icon="document-text"
              title="Reports and photos"
              subtitle="Yours to download, subscribed or not"
            />
          </RowGroup>
          {typeof supportEmail === 'string' && (
            <RowGroup title="Help">
              <ListRow
                icon="mail"
                title="Invoices, changes and cancelling"
                subtitle={supportEmail}
                onPress={() => composeEmail(supportEmail)}
              />
            </RowGroup>
          )}
        </>
      </TwoColumns>
    </Screen>
  );
}
