import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import { FIXED_COLORS } from '../../theme/colors';
import { BRAND_EDGE_WIDTH, RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Lattice } from '../brand/Lattice';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import type { CameraState } from './useCameraState';

const VIEWFINDER_SIZE = 252;

interface ScannerViewProps {
  camera: CameraState;
  isBusy?: boolean;
  onDetect: (payloads: string[]) => void;
  onClose: () => void;
  /** Replaces the viewfinder, in a card that also gives the reason for a camera failure. */
  manualEntry: ReactNode;
  /** Buttons shown beside Torch. */
  children?: ReactNode;
}

function Viewfinder({ isBusy }: { isBusy: boolean }): ReactNode {
  const { width, height } = useWindowDimensions();
  const maskWidth = Math.max(width, height);
  return (
    <View style={styles.viewfinder}>
      <View style={[styles.mask, { boxShadow: `0 0 0 ${maskWidth}px ${FIXED_COLORS.scrim}` }]} />
      {isBusy && (
        <ActivityIndicator
          aria-label="Looking up the tag"
          size="large"
          color={FIXED_COLORS.accent}
        />
      )}
    </View>
  );
}

export function ScannerView({
  camera,
  isBusy = false,
  onDetect,
  onClose,
  manualEntry,
  children,
}: ScannerViewProps): ReactNode {
  const {
    QrScanner,
    linkHandler: { openSystemSettings },
  } = usePlatformServices();
  const insets = useSafeAreaInsets();
  const { isTorchOn } = camera.scannerProps;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Lattice lineOpacity={0.2} />
      <View style={StyleSheet.absoluteFill}>
        <QrScanner {...camera.scannerProps} onDetect={onDetect} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={Boolean(manualEntry) && camera.status === 'ready' && styles.dimmed}
        contentContainerStyle={[
          styles.content,
          {
            paddingTop: insets.top + SPACING.sm,
            paddingBottom: insets.bottom + SPACING.xxl,
            paddingHorizontal: Math.max(insets.left, insets.right) + SPACING.md,
          },
        ]}
      >
        <Row style={styles.header}>
          <Button
            label="Close scanner"
            icon="close"
            isIconOnly
            variant="inverted"
            onPress={onClose}
          />
          <Text
            variant="heading"
            headingLevel={1}
            color={FIXED_COLORS.white}
            isCentered
            style={styles.title}
          >
            {manualEntry ? 'Enter a tag code' : 'Point at a tag'}
          </Text>
        </Row>
        {manualEntry ? (
          <Card style={styles.card}>
            {camera.failureMessage !== undefined && (
              <Banner
                icon="videocam-off"
                title={camera.failureMessage}
                action={
                  camera.status === 'blocked' && openSystemSettings
                    ? { label: 'Settings', onPress: () => void openSystemSettings() }
                    : undefined
                }
              />
            )}
            {manualEntry}
          </Card>
        ) : (
          <Viewfinder isBusy={isBusy} />
        )}
        <Row gap="md" justify="center" isWrapping style={styles.actions}>
          {camera.hasTorch && (
            <Button
              label={isTorchOn ? 'Torch off' : 'Torch'}
              icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
              variant="overlay"
              size="large"
              onPress={camera.toggleTorch}
            />
          )}
          {children}
        </Row>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: FIXED_COLORS.header },
  dimmed: { backgroundColor: FIXED_COLORS.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xl,
  },
  header: { alignSelf: 'stretch', zIndex: 1 },
  title: { flex: 1, marginRight: TOUCH_TARGET.regular },
  card: { width: '100%', maxWidth: 420 },
  actions: { flexShrink: 0, minHeight: TOUCH_TARGET.large },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mask: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.xl,
    borderWidth: BRAND_EDGE_WIDTH,
    borderColor: FIXED_COLORS.accent,
  },
});
