import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow } from '../../components/ui/ListRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { selectActiveProjects, selectIsManager, useAppSelector } from '../../store';

/** Shown while the company has no scaffold in service. */
export function OnboardingSteps(): ReactNode {
  const isManager = useAppSelector(selectIsManager);
  const [project] = useAppSelector(selectActiveProjects);
  if (!isManager) {
    return (
      <Card>
        <EmptyState
          icon="scan"
          title="No scaffolds yet"
          message={
            project
              ? 'Fix a spare tag to a scaffold and scan it to add the first one.'
              : 'Once a manager has added a project, scan a spare tag to add a scaffold.'
          }
          action={project && { label: 'Scan a tag', to: { screen: 'Scanner' } }}
        />
      </Card>
    );
  }
  return (
    <RowGroup title="First steps">
      {project ? (
        <ListRow
          icon="checkmark"
          tone="neutral"
          title="1. Project added"
          subtitle={project.name}
          to={{ screen: 'ProjectDetail', params: { projectId: project.id } }}
        />
      ) : (
        <ListRow
          icon="business"
          title="1. Add a project"
          subtitle="One for each site that you work on"
          to={{ screen: 'NewProject' }}
        />
      )}
      <ListRow
        icon="print"
        title="2. Print your tags"
        subtitle="Your first batch is ready"
        to={{ screen: 'Tags' }}
      />
      <ListRow
        icon="scan"
        title="3. Scan a tag"
        subtitle="Link it to a scaffold, then inspect"
        to={{ screen: 'Scanner' }}
      />
    </RowGroup>
  );
}
