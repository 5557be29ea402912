import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { Tone } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useTheme';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS_BY_ROLE = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
} as const;

interface ChoiceTileProps {
  role: keyof typeof ICONS_BY_ROLE;
  label: string;
  description?: string;
  isChecked: boolean;
  tone?: Tone;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox or radio button large enough for a gloved thumb. */
export function ChoiceTile({
  role,
  label,
  description,
  isChecked,
  tone = 'primary',
  onPress,
  style,
}: ChoiceTileProps): ReactNode {
  const styles = useStyles();
  const { tint } = useColors()[tone];
  const checkedTone = isChecked ? tone : undefined;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && { backgroundColor: tint, borderColor: tint }, style]}
    >
      <Icon
        name={ICONS_BY_ROLE[role][isChecked ? 'checked' : 'unchecked']}
        tone={checkedTone}
        size={24}
      />
      <Column flex={1}>
        <Text variant="strong" tone={checkedTone} numberOfLines={3}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="detail" tone="neutral" numberOfLines={3}>
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET.large,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
  },
}));
