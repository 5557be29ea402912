import { SCAFFOLD_FILTERS, type ScaffoldFilter } from '@putlog/domain';
import { useMemo, useState } from 'react';
import {
  type ScaffoldCounts,
  type ScaffoldItem,
  selectScaffoldCounts,
  selectScaffoldItems,
  useAppSelector,
} from '../../store';

export interface DashboardList {
  counts: ScaffoldCounts;
  items: ScaffoldItem[];
  filter: ScaffoldFilter;
  setFilter: (filter: ScaffoldFilter) => void;
}

export function useDashboardList(): DashboardList {
  const [filter, setFilter] = useState<ScaffoldFilter>('attention');
  const counts = useAppSelector(selectScaffoldCounts);
  const allItems = useAppSelector(selectScaffoldItems);
  return useMemo(
    () => ({
      counts,
      filter,
      setFilter,
      items: allItems.filter(({ assessment }) => SCAFFOLD_FILTERS[filter](assessment)),
    }),
    [counts, allItems, filter],
  );
}
