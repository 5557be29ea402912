import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column align="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" headingLevel={2} isCentered>
          {title}
        </Text>
        <Text tone="neutral" isCentered>
          {message}
        </Text>
      </Column>
      {action && <Button {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xxl },
  text: { width: '100%', maxWidth: 380 },
});
