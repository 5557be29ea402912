import { type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { FIXED_COLORS, type Tone } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { useOverlayRegistry } from './overlayRegistry';

const ENTRANCE_DURATION_MS = 140;

export interface SheetPanelProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone, a centred dialog on a wide screen. */
export function SheetPanel({
  title,
  subtitle,
  icon,
  tone,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { blockDoubleTap } = useOverlayRegistry();
  const [translateY] = useState(() => new Animated.Value(SPACING.xl));

  useEffect(() => {
    const animation = Animated.timing(translateY, {
      toValue: 0,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [translateY]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.container,
        isWide && styles.wideContainer,
        { paddingTop: insets.top + SPACING.xl },
      ]}
    >
      <View
        style={styles.backdrop}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent: { pageX, pageY } }) => {
          blockDoubleTap({ pageX, pageY });
          onClose();
        }}
      />
      <Animated.View
        style={[styles.panel, isWide && styles.widePanel, { transform: [{ translateY }] }]}
      >
        <Row gap="md" style={styles.header}>
          {icon && <IconTile icon={icon} tone={tone} size={44} />}
          <Column flex={1}>
            <Text variant="heading" headingLevel={2} numberOfLines={3}>
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="detail" tone="neutral" numberOfLines={3}>
                {subtitle}
              </Text>
            )}
          </Column>
          <Button
            label="Close"
            icon="close"
            isIconOnly
            variant="text"
            tone="neutral"
            onPress={onClose}
          />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (isWide ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', overflow: 'hidden' },
  wideContainer: { justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: FIXED_COLORS.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  widePanel: { marginBottom: SPACING.xl, borderRadius: RADIUS.xl },
  header: { paddingTop: 20, paddingBottom: SPACING.md, paddingLeft: 20, paddingRight: SPACING.sm },
  content: { gap: SPACING.md, paddingTop: SPACING.xs, paddingHorizontal: 20 },
}));
