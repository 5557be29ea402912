import { type ReactNode, type Ref, useId, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import {
  FONT_FAMILY,
  INPUT_FONT_SIZE,
  INPUT_HEIGHT,
  RADIUS,
  SPACING,
  TOUCH_TARGET,
} from '../../theme/tokens';
import { createStylesHook, useColors } from '../../theme/useTheme';
import { Button, type ButtonProps } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FieldMessage } from './FieldMessage';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  isLabelHidden?: boolean;
  isOptional?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  /** An icon button at the end of the input. Password fields get a visibility toggle. */
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  isOptional = false,
  hint,
  error,
  icon,
  action,
  secureTextEntry = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const messageId = useId();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const endAction: TextFieldProps['action'] = secureTextEntry
    ? {
        label: isRevealed ? 'Hide characters' : 'Show characters',
        icon: isRevealed ? 'eye-off-outline' : 'eye-outline',
        onPress: () => setIsRevealed(!isRevealed),
      }
    : action;

  return (
    <Column style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label">
          {label}
          {isOptional && (
            <Text variant="detail" tone="neutral">
              {' (optional)'}
            </Text>
          )}
        </Text>
      )}
      <View dataSet={{ inputContainer: '' }}>
        <TextInput
          aria-label={label}
          aria-invalid={error !== undefined}
          aria-describedby={(error ?? hint) ? messageId : undefined}
          placeholderTextColor={colors.secondaryText}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          // iOS scrolls the page to a focused multiline field only when the field itself cannot scroll.
          scrollEnabled={Platform.OS === 'ios' ? !inputProps.multiline : undefined}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.readOnly && styles.readOnly,
            icon && styles.withIcon,
            endAction && styles.withAction,
            isFocused && styles.focused,
            error !== undefined && styles.invalid,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {endAction && (
          <Button {...endAction} isIconOnly variant="text" tone="neutral" style={styles.action} />
        )}
      </View>
      <FieldMessage id={messageId} error={error} hint={hint} />
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: INPUT_HEIGHT,
    paddingLeft: 14,
    paddingRight: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: INPUT_FONT_SIZE,
  },
  multiline: { minHeight: 92, textAlignVertical: 'top' },
  readOnly: { borderColor: colors.divider, backgroundColor: colors.neutral.tint },
  withIcon: { paddingLeft: 42 },
  withAction: { paddingRight: TOUCH_TARGET.regular + SPACING.xs },
  focused: { borderColor: colors.primary.text },
  invalid: { borderColor: colors.danger.text },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  action: { position: 'absolute', top: 2, bottom: 2, right: 2 },
}));
