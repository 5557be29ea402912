import { assessScaffold, type Project, SCAFFOLD_FILTERS } from '@putlog/domain';
import { type ReactElement, useState } from 'react';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorState } from '../../components/ui/ErrorState';
import type { FilterOption } from '../../components/ui/FilterChips';
import { Skeleton } from '../../components/ui/Skeleton';
import {
  type ScaffoldItem,
  selectAssessmentContext,
  selectProjectScaffoldCounts,
  selectProjectScaffoldItems,
  useGetDismantledScaffoldsInfiniteQuery,
  useAppSelector,
} from '../../store';

const STATUS_FILTERS = [
  { value: 'unsafe', label: 'Unsafe' },
  { value: 'overdue', label: 'Overdue' },
  { value: 'expiring', label: 'Expiring' },
  { value: 'incomplete', label: 'Incomplete' },
] as const;

type ListFilter = 'inService' | 'dismantled' | (typeof STATUS_FILTERS)[number]['value'];

interface ProjectScaffolds {
  items: ScaffoldItem[];
  inServiceCount: number;
  filter: ListFilter;
  filterOptions: FilterOption<ListFilter>[];
  setFilter: (filter: ListFilter) => void;
  emptyContent: ReactElement;
  fetchNextPage: () => void;
}

/** Scaffolds in service come from the snapshot; dismantled ones are fetched in pages. */
export function useProjectScaffolds(project: Project): ProjectScaffolds {
  const [filter, setFilter] = useState<ListFilter>(project.archived ? 'dismantled' : 'inService');
  const context = useAppSelector(selectAssessmentContext);
  const counts = useAppSelector((state) => selectProjectScaffoldCounts(state, project.id));
  const itemsInService = useAppSelector((state) => selectProjectScaffoldItems(state, project.id));
  const query = useGetDismantledScaffoldsInfiniteQuery(project.id, {
    skip: filter !== 'dismantled',
  });

  function getItems(): ScaffoldItem[] {
    if (filter === 'inService') return itemsInService;
    if (filter !== 'dismantled')
      return itemsInService.filter(({ assessment }) => SCAFFOLD_FILTERS[filter](assessment));
    return (query.currentData?.pages ?? [])
      .flatMap(({ items }) => items)
      .map((scaffold) => ({
        scaffold,
        project,
        assessment: assessScaffold(scaffold, context),
        isPendingSync: false,
      }));
  }

  function renderEmptyContent(): ReactElement {
    if (filter === 'inService') {
      const message = project.archived
        ? 'Its scaffolds are listed under Dismantled.'
        : 'Use Add scaffold, or scan a spare tag on site.';
      return <EmptyState icon="grid-outline" title="No scaffolds in service" message={message} />;
    }
    if (filter === 'dismantled' && query.error)
      return <ErrorState error={query.error} onRetry={query.refetch} />;
    if (filter === 'dismantled' && !query.currentData) return <Skeleton />;
    return (
      <EmptyState
        icon="funnel-outline"
        title={`No ${filter} scaffolds`}
        message="Choose another filter to see the rest."
      />
    );
  }

  return {
    items: getItems(),
    inServiceCount: counts.total,
    filter,
    setFilter,
    filterOptions: [
      { value: 'inService', label: 'In service', count: counts.total },
      ...STATUS_FILTERS.map((option) => ({
        ...option,
        count: counts.byFilter[option.value],
      })).filter(({ value, count }) => count > 0 || value === filter),
      { value: 'dismantled', label: 'Dismantled' },
    ],
    emptyContent: renderEmptyContent(),
    fetchNextPage: () => {
      if (filter === 'dismantled' && query.hasNextPage) void query.fetchNextPage();
    },
  };
}
