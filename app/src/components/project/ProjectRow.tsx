import type { Project } from '@putlog/domain';
import { memo, type ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { Destination } from '../../navigation/routes';
import { selectProjectScaffoldCounts, useAppSelector } from '../../store';
import { CategoryBar } from '../status/CategoryBar';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { type TableColumn, TableRow } from '../ui/Table';
import { Text } from '../ui/Text';
import { formatAddressLine } from './formatAddressLine';
import { formatScaffoldCounts } from './formatScaffoldCounts';

export const PROJECT_COLUMNS: readonly TableColumn[] = [
  { title: 'Project', flex: 5 },
  { title: 'Client', flex: 3 },
  { title: 'Scaffolds', flex: 5 },
  { title: 'State', flex: 2 },
];

/** A project in a list: a card on a phone, a table row on a wide screen. */
export const ProjectRow = memo(function ProjectRow({ project }: { project: Project }): ReactNode {
  const isWide = useIsWideLayout();
  const counts = useAppSelector((state) => selectProjectScaffoldCounts(state, project.id));
  const destination: Destination = { screen: 'ProjectDetail', params: { projectId: project.id } };
  const tone = project.archived ? 'neutral' : 'primary';
  const stateBadge = <Badge label={project.archived ? 'Archived' : 'Active'} tone={tone} />;
  const heading = (
    <>
      <Text variant={isWide ? 'strong' : 'heading'} numberOfLines={2}>
        {project.name}
      </Text>
      {project.address !== '' && (
        <Text variant="detail" tone="neutral" numberOfLines={1}>
          {formatAddressLine(project.address)}
        </Text>
      )}
    </>
  );
  const summary = (
    <Column gap="xs" style={isWide && { alignSelf: 'stretch' }}>
      <CategoryBar counts={counts} />
      <Text variant="detail" tone="neutral">
        {formatScaffoldCounts(counts)}
      </Text>
    </Column>
  );

  return isWide ? (
    <TableRow columns={PROJECT_COLUMNS} to={destination}>
      {heading}
      <Text variant="detail" numberOfLines={2}>
        {project.client}
      </Text>
      {summary}
      {stateBadge}
    </TableRow>
  ) : (
    <Card to={destination}>
      <Row gap="md">
        <IconTile icon="business" tone={tone} size={44} />
        <Column flex={1}>{heading}</Column>
        {project.archived ? stateBadge : <Icon name="chevron-forward" size={18} />}
      </Row>
      {summary}
    </Card>
  );
});
