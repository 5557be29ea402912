import { joinPhrases, ROLE_LABELS, type User } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/ui/Avatar';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { FIXED_COLORS } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

export function ProfileCard({ user }: { user: User }): ReactNode {
  return (
    <Card to={{ screen: 'Profile' }} style={{ backgroundColor: useColors().primary.fill }}>
      <Row gap="md">
        <Avatar name={user.name} size={52} isInverted />
        <Column flex={1}>
          <Text variant="heading" color={FIXED_COLORS.white}>
            {user.name}
          </Text>
          <Text variant="detail" color={FIXED_COLORS.white}>
            {joinPhrases([ROLE_LABELS[user.role], user.email])}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color={FIXED_COLORS.white} />
      </Row>
    </Card>
  );
}
