import { SCAFFOLD_FILTERS, type ScaffoldFilter } from '@putlog/domain';
import { useMemo, useState } from 'react';
import { useFocusedSelector } from '../../hooks/useFocusedSelector';
import {
  type ScaffoldCounts,
  type ScaffoldItem,
  selectScaffoldCounts,
  selectScaffoldItems,
} from '../../store';

export interface DashboardList {
  counts: ScaffoldCounts;
  items: ScaffoldItem[];
  filter: ScaffoldFilter;
  setFilter: (filter: ScaffoldFilter) => void;
}

export function useDashboardList(): DashboardList {
  const [filter, setFilter] = useState<ScaffoldFilter>('attention');
  const counts = useFocusedSelector(selectScaffoldCounts);
  const allItems = useFocusedSelector(selectScaffoldItems);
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
