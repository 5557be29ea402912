import type { ScaffoldFilter } from '@putlog/domain';
import type { ReactNode } from 'react';
import { FilterChips } from '../../components/ui/FilterChips';
import type { DashboardList } from './useDashboardList';

export function AttentionChips({
  list: { counts, filter, setFilter },
}: {
  list: DashboardList;
}): ReactNode {
  return (
    <FilterChips<ScaffoldFilter>
      accessibilityLabel="Filter scaffolds that need attention"
      value={filter}
      onChange={setFilter}
      options={[
        { value: 'attention', label: 'All', count: counts.byFilter.attention },
        { value: 'unsafe', label: 'Unsafe', count: counts.byFilter.unsafe },
        { value: 'incomplete', label: 'Incomplete', count: counts.byFilter.incomplete },
      ]}
    />
  );
}
