import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { Text } from '../components/ui/Text';
import { FIXED_COLORS } from '../theme/colors';
import { RADIUS } from '../theme/tokens';
import { createStylesHook } from '../theme/useTheme';

const MAX_DISPLAYED_COUNT = 99;

export function UnreadBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.badge, style]}>
      <Text variant="tab" color={FIXED_COLORS.white} allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.danger.fill,
  },
}));
