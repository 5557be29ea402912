import { formatCount } from '@putlog/domain';
import { createSelector } from '@reduxjs/toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatScaffoldCounts } from '../../components/project/formatScaffoldCounts';
import { CategoryBar } from '../../components/status/CategoryBar';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { selectProjects, selectScaffoldCountsByProject, useAppSelector } from '../../store';
import { RADIUS, SPACING } from '../../theme/tokens';

const MAX_PROJECT_COUNT = 6;

const selectLargestProjects = createSelector(
  [selectProjects, selectScaffoldCountsByProject],
  (projects, countsByProject) =>
    projects
      .flatMap((project) => {
        const counts = countsByProject.get(project.id);
        return counts ? { project, counts } : [];
      })
      .sort((left, right) => right.counts.total - left.counts.total)
      .slice(0, MAX_PROJECT_COUNT),
);

export function ProjectsCard(): ReactNode {
  const largestProjects = useAppSelector(selectLargestProjects);
  return (
    <Card title="Projects">
      <View style={styles.list}>
        {largestProjects.map(({ project, counts }) => (
          <Touchable
            key={project.id}
            to={{ screen: 'ProjectDetail', params: { projectId: project.id } }}
            aria-label={`${project.name} ${formatScaffoldCounts(counts)}`}
            style={styles.row}
          >
            <Row gap="sm" justify="space-between">
              <Text variant="strong" numberOfLines={1}>
                {project.name}
              </Text>
              <Text variant="detail" tone="neutral" style={styles.count}>
                {formatCount(counts.total, 'scaffold')}
              </Text>
            </Row>
            <CategoryBar counts={counts} />
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -SPACING.sm, marginTop: -SPACING.xs },
  row: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 10,
    borderRadius: RADIUS.sm,
  },
  count: { flexShrink: 0 },
});
