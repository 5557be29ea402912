import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useScreenTitle } from '../../navigation/useScreenTitle';
import { FIXED_COLORS } from '../../theme/colors';
import { BRAND_EDGE_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Lattice } from '../brand/Lattice';
import { Logo } from '../brand/Logo';
import { Column, Row } from '../ui/Flex';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

const PRODUCT_FEATURES: { icon: IconName; text: string }[] = [
  { icon: 'scan', text: 'Scan a tag and inspect, even with no signal' },
  { icon: 'notifications-outline', text: 'Hear about every inspection before it is due' },
  { icon: 'document-text-outline', text: 'Hand clients the report, with its photos' },
];

export interface AuthScreenProps {
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** The layout of the signed-out screens: a rounded sheet over the lattice, or beside it. */
export function AuthScreen({ title, subtitle, children }: AuthScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  useScreenTitle(title);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, isWide && styles.widePage]}
      >
        <View style={[styles.brandPanel, isWide && styles.wideBrandPanel]}>
          <Lattice bottomColor={FIXED_COLORS.headerGradientEnd} lineOpacity={0.18} />
          <Column gap="sm">
            <Logo size={60} />
            <Text variant="display" color={FIXED_COLORS.white} style={styles.productName}>
              Putlog
            </Text>
            <Text variant={isWide ? 'title' : 'body'} color={FIXED_COLORS.white}>
              Every scaffold tagged, inspected and in date.
            </Text>
            {isWide && (
              <Column gap="md" style={styles.features}>
                {PRODUCT_FEATURES.map(({ icon, text }) => (
                  <Row key={icon} gap="md">
                    <Icon name={icon} color={FIXED_COLORS.accent} />
                    <Text color={FIXED_COLORS.white}>{text}</Text>
                  </Row>
                ))}
              </Column>
            )}
          </Column>
        </View>
        <View
          style={[
            styles.panel,
            isWide ? styles.widePanel : styles.phonePanel,
            { paddingBottom: SPACING.xxl + insets.bottom },
          ]}
        >
          <Column gap="md" style={styles.form}>
            <Column gap="xs">
              <Text variant={isWide ? 'display' : 'title'} headingLevel={1}>
                {title}
              </Text>
              {subtitle !== undefined && <Text tone="neutral">{subtitle}</Text>}
            </Column>
            {children}
          </Column>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  statusBarBackground: { backgroundColor: FIXED_COLORS.header },
  page: { flexGrow: 1 },
  widePage: { flexDirection: 'row' },
  brandPanel: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xl,
    paddingBottom: SPACING.xl + RADIUS.xl,
    backgroundColor: FIXED_COLORS.header,
  },
  wideBrandPanel: {
    flex: 1,
    alignItems: 'center',
    borderRightWidth: BRAND_EDGE_WIDTH,
    borderRightColor: FIXED_COLORS.accent,
  },
  productName: { fontSize: 36, lineHeight: 44 },
  features: { marginTop: SPACING.xl },
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: colors.surface,
  },
  phonePanel: {
    marginTop: -RADIUS.xl,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  widePanel: { flex: 1 },
  form: { width: '100%', maxWidth: 420 },
}));
