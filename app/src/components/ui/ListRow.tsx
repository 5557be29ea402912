import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Column } from './Flex';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { type PressTarget, Touchable } from './Touchable';

export interface ListRowProps
  extends PressTarget, Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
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
  leading,
  trailing,
  children,
  ...controlProps
}: ListRowProps): ReactNode {
  const isPressable = Boolean(controlProps.to ?? controlProps.onPress);
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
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
    </>
  );
  return isPressable ? (
    <Touchable {...controlProps} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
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
