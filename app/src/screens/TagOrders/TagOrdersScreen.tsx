import { type ReactNode, useState } from 'react';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { Screen } from '../../components/layout/Screen';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { selectIsManager, useAppSelector } from '../../store';
import { TagOrderForm } from './TagOrderForm';
import { TagOrderList } from './TagOrderList';

export default function TagOrdersScreen(): ReactNode {
  const isManager = useAppSelector(selectIsManager);
  // As the form's key, this clears it after each order, so that a second tap orders nothing.
  const [lastOrderId, setLastOrderId] = useState<string>();
  return (
    <Screen
      title="Order tags"
      leading="close"
      caption="Settings"
      breadcrumbs={SETTINGS_BREADCRUMBS}
    >
      <ReadOnlyBanner />
      <TagOrderForm key={lastOrderId} onOrdered={setLastOrderId} />
      <TagOrderList />
      {isManager && (
        <RowGroup title="Need tags today?">
          <ListRow
            icon="print"
            title="Print your own"
            subtitle="On any office printer"
            to={{ screen: 'Tags' }}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
