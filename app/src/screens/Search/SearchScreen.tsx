import { formatTagCode, joinPhrases, parseTagCode, type Project } from '@putlog/domain';
import { memo, type ReactNode, useState } from 'react';
import { SearchField } from '../../components/form/SearchField';
import { ListScreen } from '../../components/layout/ListScreen';
import { useRecycledKeys } from '../../components/layout/useRecycledKeys';
import { formatAddressLine } from '../../components/project/formatAddressLine';
import { SCAFFOLD_COLUMNS, ScaffoldRow } from '../../components/scaffold/ScaffoldRow';
import { SyncBanner } from '../../components/status/SyncBanner';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import {
  selectMatchingProjects,
  selectMatchingScaffoldItems,
  selectTag,
  useAppSelector,
} from '../../store';

const MAX_PROJECT_RESULT_COUNT = 3;

const ProjectResultRow = memo(function ProjectResultRow({
  project: { id, name, address, archived },
}: {
  project: Project;
}): ReactNode {
  return (
    <ListRow
      icon="business"
      title={name}
      subtitle={joinPhrases([
        archived ? 'Archived project' : 'Project',
        formatAddressLine(address),
      ])}
      to={{ screen: 'ProjectDetail', params: { projectId: id } }}
    />
  );
});

export default function SearchScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const hasQuery = query.trim() !== '';
  const items = useAppSelector((state) => selectMatchingScaffoldItems(state, query));
  const matchingProjects = useAppSelector((state) => selectMatchingProjects(state, query));
  const projects = matchingProjects.slice(0, hasQuery ? MAX_PROJECT_RESULT_COUNT : 0);
  const getProjectKey = useRecycledKeys(projects, ({ id }) => id, query);
  const tag = useAppSelector((state) => selectTag(state, parseTagCode(query) ?? ''));
  const unlinkedTag = tag?.state === 'linked' ? undefined : tag;
  const hasOtherResults = projects.length > 0 || unlinkedTag !== undefined;

  return (
    <ListScreen
      title="Find scaffold"
      items={items}
      columns={SCAFFOLD_COLUMNS}
      searchQuery={query}
      // A full group of projects leaves room for 5 scaffolds.
      visibleRowCount={projects.length === MAX_PROJECT_RESULT_COUNT ? 5 : undefined}
      getKey={({ scaffold }) => scaffold.id}
      renderItem={(item) => <ScaffoldRow item={item} />}
      emptyContent={
        hasOtherResults ? null : (
          <EmptyState
            icon="search"
            title={hasQuery ? 'Nothing matches' : 'No scaffolds in service'}
            message="Search by reference, location, project or tag code. Dismantled scaffolds are listed in their project."
            action={{ label: 'Browse projects', variant: 'outlined', to: { screen: 'Projects' } }}
          />
        )
      }
    >
      <SearchField
        label="Find a scaffold, project or tag"
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      <SyncBanner />
      {hasOtherResults && (
        <RowGroup>
          {unlinkedTag && (
            <ListRow
              icon="pricetag"
              title={`Tag ${formatTagCode(unlinkedTag.code)}`}
              subtitle={unlinkedTag.state === 'retired' ? 'Retired' : 'Spare'}
              to={{ screen: 'ScannedTag', params: { tagCode: unlinkedTag.code } }}
            />
          )}
          {projects.map((project) => (
            <ProjectResultRow key={getProjectKey(project)} project={project} />
          ))}
        </RowGroup>
      )}
    </ListScreen>
  );
}
