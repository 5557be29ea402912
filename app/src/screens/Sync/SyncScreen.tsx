import { formatCount } from '@putlog/domain';
import type { ReactNode } from 'react';
import { SETTINGS_BREADCRUMBS } from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import {
  selectQueueCounts,
  selectQueueItems,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../../store';
import { QueueItemCard } from './QueueItemCard';
import { SyncSummaryCard } from './SyncSummaryCard';

export default function SyncScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueueItems);
  const { unreadable } = useAppSelector(selectQueueCounts);
  return (
    <ListScreen
      title="Sync"
      caption="Settings"
      breadcrumbs={SETTINGS_BREADCRUMBS}
      items={items}
      getKey={({ request }) => request.id}
      renderItem={(item) => <QueueItemCard item={item} />}
      onRefresh={() => dispatch(syncNow())}
      emptyContent={
        <EmptyState
          icon="cellular"
          title="No signal? Carry on"
          message="Inspections and photos wait here, and upload by themselves while Putlog is open and has a signal."
          action={{
            label: 'Scan a tag',
            icon: 'scan',
            variant: 'accent',
            to: { screen: 'Scanner' },
          }}
        />
      }
    >
      <ReadOnlyBanner />
      {unreadable > 0 && (
        <Banner
          tone="danger"
          title={`${formatCount(unreadable, 'saved inspection')} cannot be read`}
          message="Nothing has been deleted. Update Putlog to the latest version and sync again."
        />
      )}
      <SyncSummaryCard />
    </ListScreen>
  );
}
