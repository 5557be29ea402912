import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Flex';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { FIXED_COLORS } from '../../theme/colors';
import { createStylesHook } from '../../theme/useTheme';
import type { SubscriptionDescription } from './describeSubscription';

export function SubscriptionPanel({
  icon,
  caption,
  title,
  message,
  remainingFraction,
}: SubscriptionDescription): ReactNode {
  return (
    <Card style={useStyles().panel}>
      <Row gap="md">
        <Icon name={icon} size={36} color={FIXED_COLORS.white} />
        <Column flex={1}>
          <Text variant="overline" color={FIXED_COLORS.white}>
            {caption}
          </Text>
          <Text variant="title" headingLevel={2} color={FIXED_COLORS.white}>
            {title}
          </Text>
        </Column>
      </Row>
      {remainingFraction !== undefined && (
        <ProgressBar isInverted accessibilityLabel="Time left" fraction={remainingFraction} />
      )}
      <Text color={FIXED_COLORS.white}>{message}</Text>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { backgroundColor: colors.primary.fill },
}));
