import type { ReactNode } from 'react';
import { Icon } from '../components/ui/Icon';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { useUnreadAlertCount } from '../hooks/notifications/useUnreadAlertCount';
import { FIXED_COLORS } from '../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { createStylesHook, useColors } from '../theme/useTheme';
import type { Section } from './sections';
import { UnreadBadge } from './UnreadBadge';

/** Five labels share the tab bar's width, so they follow the system text size only this far. */
export const MAX_TAB_FONT_SCALE = 1.2;

interface SectionLinkProps {
  section: Section;
  variant: 'tab' | 'sidebar';
  isActive: boolean;
  shouldPop?: boolean;
}

export function SectionLink({
  section: { screen, icon, activeIcon },
  variant,
  isActive,
  shouldPop,
}: SectionLinkProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const unreadCount = useUnreadAlertCount();
  const hasBadge = screen === 'Alerts' && unreadCount > 0;
  const isTab = variant === 'tab';
  const [activeColor, inactiveColor] = isTab
    ? [colors.primary.text, colors.secondaryText]
    : [FIXED_COLORS.white, FIXED_COLORS.headerSecondaryText];
  const color = isActive ? activeColor : inactiveColor;
  return (
    <Touchable
      to={{ screen }}
      shouldPop={shouldPop}
      aria-label={hasBadge ? `${screen}, ${unreadCount} unread` : screen}
      aria-current={isActive ? 'page' : undefined}
      style={[styles[variant], isActive && (isTab ? styles.activeTab : styles.activeSidebar)]}
    >
      <Icon name={isActive ? activeIcon : icon} size={isTab ? 22 : 20} color={color} />
      <Text
        variant={isTab ? 'tab' : 'strong'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={isTab ? MAX_TAB_FONT_SCALE : undefined}
      >
        {screen}
      </Text>
      {hasBadge && (
        <UnreadBadge count={unreadCount} style={isTab ? styles.tabBadge : styles.sidebarBadge} />
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET.regular,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.pill,
  },
  activeTab: { backgroundColor: colors.primary.tint },
  tabBadge: { position: 'absolute', top: 2, left: '52%' },
  sidebar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
  activeSidebar: { backgroundColor: FIXED_COLORS.headerHighlight },
  sidebarBadge: { marginLeft: 'auto' },
}));
