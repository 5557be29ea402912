import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNavigate } from '../../navigation/useNavigate';
import { FIXED_COLORS } from '../../theme/colors';
import { BRAND_EDGE_WIDTH, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Lattice } from '../brand/Lattice';
import { Logo } from '../brand/Logo';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import type { HeaderProps } from './headerProps';

const LEADING_BUTTONS = {
  back: { label: 'Back', icon: 'arrow-back' },
  close: { label: 'Close', icon: 'close' },
} as const;

export const PhoneHeader = memo(function PhoneHeader({
  title,
  caption,
  leading = 'back',
  breadcrumbs,
  actions = [],
}: Omit<HeaderProps, 'wideAccessory'>): ReactNode {
  const insets = useSafeAreaInsets();
  const { goBack } = useNavigate();
  const sideStyle = { width: TOUCH_TARGET.regular * Math.max(1, actions.length) };
  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Lattice />
      <Row gap="xs" style={styles.bar}>
        <Row style={[sideStyle, styles.leadingSide]}>
          {leading === 'logo' ? (
            <View style={styles.logo}>
              <Logo size={36} />
            </View>
          ) : (
            <Button
              {...LEADING_BUTTONS[leading]}
              isIconOnly
              variant="inverted"
              onPress={() => goBack(breadcrumbs?.at(-1)?.to)}
            />
          )}
        </Row>
        <Column align="center" style={styles.titles}>
          <Text
            variant="heading"
            headingLevel={1}
            color={FIXED_COLORS.white}
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="overline" color={FIXED_COLORS.headerSecondaryText} numberOfLines={1}>
              {caption}
            </Text>
          )}
        </Column>
        <Row justify="flex-end" style={sideStyle}>
          {actions.map((action) => (
            <Button key={action.label} {...action} isIconOnly variant="inverted" />
          ))}
        </Row>
      </Row>
    </View>
  );
}, isDeepEqual);

const styles = StyleSheet.create({
  header: {
    backgroundColor: FIXED_COLORS.header,
    borderBottomWidth: BRAND_EDGE_WIDTH,
    borderBottomColor: FIXED_COLORS.accent,
  },
  bar: { minHeight: 64, paddingHorizontal: 6, paddingVertical: SPACING.sm },
  // The space that centres the title shrinks before the title is truncated.
  leadingSide: { flexShrink: 1000, minWidth: TOUCH_TARGET.regular },
  titles: { flexGrow: 1, flexShrink: 1 },
  logo: { marginLeft: 10 },
  title: { fontSize: 18, lineHeight: 25, fontWeight: '800' },
});
