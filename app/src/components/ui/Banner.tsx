import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { getBackgroundStyle } from '../../theme/colorStyles';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Button, type ButtonProps } from './Button';
import { Row } from './Flex';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BannerProps {
  title: string;
  message?: string;
  icon?: IconName;
  /** A `danger` banner is announced by screen readers when it appears. */
  tone?: Tone;
  action?: ButtonProps;
}

export function Banner({ title, message, tone = 'primary', icon, action }: BannerProps): ReactNode {
  const isDanger = tone === 'danger';
  return (
    <Row gap="sm" style={[styles.banner, getBackgroundStyle(useColors()[tone].tint)]}>
      <Icon name={icon ?? (isDanger ? 'alert-circle' : 'information-circle')} tone={tone} />
      <View
        role={isDanger ? 'alert' : undefined}
        aria-live={isDanger ? 'assertive' : undefined}
        style={styles.text}
      >
        <Text variant="label" tone={tone}>
          {title}
        </Text>
        {message !== undefined && <Text variant="detail">{message}</Text>}
      </View>
      {action && <Button variant="text" tone={tone} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET.regular,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  text: { flex: 1, paddingVertical: 10 },
});
