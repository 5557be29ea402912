import type { Member } from '@putlog/domain';
import type { ReactNode } from 'react';
import { Column, Row } from '../../components/ui/Flex';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';

function ContactRow({ icon, value }: { icon: IconName; value: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={18} />
      <Text selectable>{value}</Text>
    </Row>
  );
}

export function ContactDetails({ member: { email, phone } }: { member: Member }): ReactNode {
  return (
    <Column gap="xs">
      <ContactRow icon="mail-outline" value={email} />
      {phone !== null && <ContactRow icon="call-outline" value={phone} />}
    </Column>
  );
}
