import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';
import type { PressTarget } from './Touchable';

export interface ListRowProps
  extends PressTarget, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  trailing,
  children,
  ...controlProps
}: ListRowProps): ReactNode {
  const isPressable = Boolean(controlProps.to ?? controlProps.onPress);
  return (
    <OptionalTouchable {...controlProps} style={styles.row}>
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column flex={1}>
        <Text variant="strong">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="detail" tone="neutral">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {trailing ?? (isPressable && <Icon name="chevron-forward" size={18} />)}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
  },
});
