import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { IconTile } from '../../components/ui/IconTile';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import type { SubscriptionDescription } from './describeSubscription';

export function SubscriptionCard({
  icon,
  caption,
  title,
  message,
  remainingFraction,
  children,
}: SubscriptionDescription & { children: ReactNode }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} size={56} />
        <Column flex={1}>
          <Text variant="overline" tone="primary">
            {caption}
          </Text>
          <Text variant="title" headingLevel={2}>
            {title}
          </Text>
        </Column>
      </Row>
      {remainingFraction !== undefined && (
        <ProgressBar accessibilityLabel="Time left" fraction={remainingFraction} />
      )}
      <Text tone="neutral">{message}</Text>
      {children}
    </Card>
  );
}
