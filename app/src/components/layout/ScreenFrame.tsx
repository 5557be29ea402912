import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { FIXED_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Column } from '../ui/Flex';
import type { HeaderProps } from './headerProps';
import { PhoneHeader } from './PhoneHeader';
import { type ScreenLayoutOptions, useScreenLayout } from './useScreenLayout';
import { WideHeader } from './WideHeader';

export interface ScreenFrameProps extends HeaderProps, ScreenLayoutOptions {
  /** A bar fixed under the content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** The header, the footer, and the keyboard and safe-area insets of every signed-in screen. */
export function ScreenFrame({
  footer,
  wideAccessory,
  children,
  ...props
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { columnStyle } = useScreenLayout(props);
  useScreenTitle(props.title);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {isWide ? (
        <View style={[styles.statusBarBackground, { borderTopWidth: insets.top }]}>
          <View style={columnStyle}>
            <WideHeader {...props} wideAccessory={wideAccessory} />
          </View>
        </View>
      ) : (
        <PhoneHeader {...props} />
      )}
      <Column flex={1}>{children}</Column>
      {Boolean(footer) && (
        <View style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}>
          <Column gap="sm" style={columnStyle}>
            {footer}
          </Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  statusBarBackground: { borderTopColor: FIXED_COLORS.header },
  screen: { flex: 1, backgroundColor: colors.background },
  footer: {
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
