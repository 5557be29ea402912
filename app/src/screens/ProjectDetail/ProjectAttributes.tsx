import { formatCoordinates, type Project } from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatAddressLine } from '../../components/project/formatAddressLine';
import { formatInterval } from '../../components/project/formatInterval';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Flex';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { SPACING } from '../../theme/tokens';

export function ProjectAttributes({ project }: { project: Project }): ReactNode {
  const isWide = useIsWideLayout();
  const allAttributes: { icon: IconName; text: string | null }[] = [
    { icon: 'briefcase-outline', text: project.client },
    { icon: 'location-outline', text: formatAddressLine(project.address) },
    { icon: 'navigate-outline', text: formatCoordinates(project) },
    {
      icon: 'repeat',
      text: isWide ? `Inspect every ${formatInterval(project.intervalDays)}` : null,
    },
  ];
  const attributes = allAttributes.filter(({ text }) => text);
  return (
    attributes.length > 0 && (
      <Card style={styles.card}>
        {attributes.map(({ icon, text }) => (
          <Row key={icon} gap="sm" style={styles.attribute}>
            <Icon name={icon} size={18} />
            <Text variant="detail" numberOfLines={3}>
              {text}
            </Text>
          </Row>
        ))}
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.xs,
    columnGap: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  attribute: { maxWidth: '100%' },
});
