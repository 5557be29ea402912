import type { ReactNode } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import type { DashboardList } from './useDashboardList';

export function DashboardEmptyState({
  list: { filter, setFilter },
}: {
  list: DashboardList;
}): ReactNode {
  return filter === 'attention' ? (
    <EmptyState
      icon="checkmark-done"
      tone="success"
      title="Nothing needs attention"
      message="Every scaffold in service is inspected and in date."
      action={{
        label: 'See what is due next',
        variant: 'outlined',
        onPress: () => setFilter('current'),
      }}
    />
  ) : (
    <EmptyState
      icon="funnel-outline"
      title={`No scaffolds are ${filter}`}
      message="Others may still need attention."
      action={{ label: 'Show all', variant: 'outlined', onPress: () => setFilter('attention') }}
    />
  );
}
