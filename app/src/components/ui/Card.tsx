import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Row } from './Flex';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';
import type { PressTarget } from './Touchable';

interface CardProps extends PressTarget {
  title?: string;
  /** Secondary text beside the title, such as a count. */
  titleDetail?: string;
  icon?: IconName;
  /** Shown at the end of the title row. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  title,
  titleDetail,
  icon,
  accessory,
  style,
  children,
  to,
  onPress,
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <OptionalTouchable to={to} onPress={onPress} style={[styles.card, style]}>
      {title !== undefined && (
        <Row gap="sm" justify="space-between" isWrapping style={styles.titleRow}>
          <Row gap="sm" style={styles.title}>
            {icon && <IconTile icon={icon} size={32} />}
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            {titleDetail !== undefined && (
              <Text variant="detail" tone="neutral">
                {titleDetail}
              </Text>
            )}
          </Row>
          {accessory}
        </Row>
      )}
      {children}
    </OptionalTouchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  titleRow: { flexShrink: 0 },
  // An accessory that grows takes the free space only once it has wrapped to its own line.
  title: { flexGrow: 1000, flexShrink: 1 },
}));
