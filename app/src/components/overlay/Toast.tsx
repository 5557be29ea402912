import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TAB_BAR_HEIGHT } from '../../theme/tokens';
import { useColors } from '../../theme/useTheme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type { ToastMessage } from './overlayRegistry';

const DURATION_MS_BY_TONE = { success: 3500, danger: 7000 };

interface ToastProps {
  message: ToastMessage;
  onTimeout: () => void;
}

export function Toast({ message, onTimeout }: ToastProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isDanger = message.tone === 'danger';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(onTimeout, DURATION_MS_BY_TONE[message.tone]);
    return () => clearTimeout(timer);
  }, [message, onTimeout]);

  return (
    <View style={[styles.container, { bottom: insets.bottom + TAB_BAR_HEIGHT + SPACING.xxl }]}>
      <Row
        role="alert"
        gap="sm"
        style={[styles.toast, { backgroundColor: colors[isDanger ? 'danger' : 'neutral'].fill }]}
      >
        <Icon name={isDanger ? 'alert-circle' : 'checkmark'} color={FIXED_COLORS.white} />
        <Text variant="strong" color={FIXED_COLORS.white}>
          {message.text}
        </Text>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 14,
    borderRadius: RADIUS.md,
    boxShadow: `0 8px 24px -8px ${FIXED_COLORS.scrim}`,
  },
});
