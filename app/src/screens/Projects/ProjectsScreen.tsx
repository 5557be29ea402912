import { formatNumber } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { SearchField } from '../../components/form/SearchField';
import type { HeaderAction } from '../../components/layout/headerProps';
import { ListScreen } from '../../components/layout/ListScreen';
import { PROJECT_COLUMNS, ProjectRow } from '../../components/project/ProjectRow';
import { ReadOnlyBanner } from '../../components/status/SubscriptionBanner';
import { SyncBanner } from '../../components/status/SyncBanner';
import { EmptyState, type EmptyStateProps } from '../../components/ui/EmptyState';
import { FilterChips } from '../../components/ui/FilterChips';
import {
  refreshSnapshot,
  selectActiveProjects,
  selectIsManager,
  selectMatchingProjects,
  useAppDispatch,
  useAppSelector,
} from '../../store';

type ProjectFilter = 'active' | 'archived';

const ADD_ACTION: HeaderAction = {
  label: 'Add project',
  icon: 'add',
  variant: 'filled',
  to: { screen: 'NewProject' },
};

function getEmptyState(query: string, filter: ProjectFilter, isManager: boolean): EmptyStateProps {
  if (query.trim() !== '') {
    return {
      icon: 'search',
      title: `No ${filter} projects match`,
      message: 'Check the spelling, or try the client or the site address.',
    };
  }
  if (filter === 'archived') {
    return {
      icon: 'archive-outline',
      title: 'No archived projects',
      message: 'A finished project keeps its history and downloads here.',
    };
  }
  return isManager
    ? {
        icon: 'business',
        title: 'No active projects',
        message: 'Add one for each site. There is no limit.',
        action: { ...ADD_ACTION, label: 'Add a project' },
      }
    : {
        icon: 'business',
        title: 'No active projects',
        message: 'Projects appear here once a manager has added them.',
      };
}

export default function ProjectsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ProjectFilter>('active');
  const isManager = useAppSelector(selectIsManager);
  const activeCount = useAppSelector(selectActiveProjects).length;
  const matches = useAppSelector((state) => selectMatchingProjects(state, query));
  const matchesByFilter = {
    active: matches.filter(({ archived }) => !archived),
    archived: matches.filter(({ archived }) => archived),
  };

  return (
    <ListScreen
      title="Projects"
      caption={`${formatNumber(activeCount)} active`}
      leading="logo"
      actions={isManager ? [ADD_ACTION] : []}
      items={matchesByFilter[filter]}
      columns={PROJECT_COLUMNS}
      searchQuery={query}
      visibleRowCount={5}
      getKey={({ id }) => id}
      renderItem={(project) => <ProjectRow project={project} />}
      emptyContent={<EmptyState {...getEmptyState(query, filter, isManager)} />}
      onRefresh={() => dispatch(refreshSnapshot())}
    >
      <ReadOnlyBanner />
      <SyncBanner />
      <SearchField label="Search name, client or site" value={query} onChangeText={setQuery} />
      <FilterChips<ProjectFilter>
        accessibilityLabel="Filter projects"
        value={filter}
        onChange={setFilter}
        options={[
          { value: 'active', label: 'Active', count: matchesByFilter.active.length },
          { value: 'archived', label: 'Archived', count: matchesByFilter.archived.length },
        ]}
      />
    </ListScreen>
  );
}
