import { type Member, ROLE_LABELS } from '@putlog/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/ui/Avatar';
import { Badge } from '../../components/ui/Badge';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { type TableColumn, TableRow } from '../../components/ui/Table';
import { Text } from '../../components/ui/Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { selectUserId, useAppSelector } from '../../store';

export const MEMBER_COLUMNS: TableColumn[] = [
  { title: 'Member', flex: 5 },
  { title: 'Contact', flex: 5 },
  { title: 'Role', flex: 2.5 },
  { title: 'Status', flex: 4 },
];

export function MemberRow({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const isWide = useIsWideLayout();
  const isCurrentUser = useAppSelector(selectUserId) === member.id;
  const name = (
    <Text variant="strong" numberOfLines={2}>
      {isCurrentUser ? `${member.name} (you)` : member.name}
    </Text>
  );
  const roleBadge = (
    <Badge
      label={ROLE_LABELS[member.role]}
      tone={member.role === 'manager' ? 'primary' : 'neutral'}
    />
  );
  const statusBadge = member.active ? (
    <Badge label="Active" icon="checkmark" tone="neutral" variant="outlined" />
  ) : (
    <Badge label="Deactivated" icon="ban" tone="neutral" variant="filled" />
  );
  const chevron = <Icon name="chevron-forward" size={18} />;

  if (isWide) {
    return (
      <TableRow columns={MEMBER_COLUMNS} onPress={onPress}>
        <Row gap="md" style={styles.cell}>
          <Avatar name={member.name} />
          <Column flex={1}>
            {name}
            {member.jobTitle !== null && (
              <Text variant="detail" tone="neutral">
                {member.jobTitle}
              </Text>
            )}
          </Column>
        </Row>
        <Text variant="detail" tone="neutral">
          {[member.email, member.phone].filter(Boolean).join('\n')}
        </Text>
        {roleBadge}
        <Row justify="space-between" style={styles.cell}>
          {statusBadge}
          {chevron}
        </Row>
      </TableRow>
    );
  }
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Avatar name={member.name} size={44} />
        <Column gap="sm" flex={1}>
          <Column>
            {name}
            <Text variant="detail" tone="neutral" numberOfLines={1}>
              {member.email}
            </Text>
          </Column>
          <Row gap="sm" isWrapping>
            {roleBadge}
            {statusBadge}
          </Row>
        </Column>
        {chevron}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { alignSelf: 'stretch' } });
