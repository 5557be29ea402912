import {
  getFocusedRouteNameFromRoute,
  type Route,
  usePreventRemoveContext,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Lattice } from '../components/brand/Lattice';
import { Logo } from '../components/brand/Logo';
import { Avatar } from '../components/ui/Avatar';
import { Button } from '../components/ui/Button';
import { Column, Row } from '../components/ui/Flex';
import { Text } from '../components/ui/Text';
import { Touchable } from '../components/ui/Touchable';
import { selectCompany, selectIsManager, selectUser, useAppSelector } from '../store';
import { FIXED_COLORS } from '../theme/colors';
import { BRAND_EDGE_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { SectionLink } from './SectionLink';
import { isSectionActive, SECTIONS } from './sections';

const SIDEBAR_WIDTH = 248;

export function Sidebar({ activeRoute }: { activeRoute: Route<string> | undefined }): ReactNode {
  const activeScreenName =
    activeRoute && (getFocusedRouteNameFromRoute(activeRoute) ?? activeRoute.name);
  const insets = useSafeAreaInsets();
  const userName = useAppSelector(selectUser)?.name ?? '';
  const companyName = useAppSelector(selectCompany)?.name;
  const isManager = useAppSelector(selectIsManager);
  // A link adds to the history, as on any website, unless a form must first ask about its changes.
  const hasUnsavedForm = Object.values(usePreventRemoveContext().preventedRoutes).some(
    ({ preventRemove }) => preventRemove,
  );

  return (
    <View
      role="navigation"
      aria-label="Main"
      style={[
        styles.sidebar,
        {
          width: SIDEBAR_WIDTH + insets.left,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
        },
      ]}
    >
      <Lattice isPartial />
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap="sm" style={styles.brand}>
          <Logo size={36} />
          <Text variant="title" color={FIXED_COLORS.white}>
            Putlog
          </Text>
        </Row>
        <Button
          label="Scan"
          icon="scan"
          variant="accent"
          to={{ screen: 'Scanner' }}
          shouldPop={hasUnsavedForm}
        />
        <View style={styles.links}>
          {SECTIONS.filter(({ isManagerOnly }) => isManager || !isManagerOnly).map((section) => (
            <SectionLink
              key={section.screen}
              section={section}
              variant="sidebar"
              isActive={isSectionActive(section, activeScreenName)}
              shouldPop={hasUnsavedForm}
            />
          ))}
        </View>
        <Touchable to={{ screen: 'Profile' }} shouldPop={hasUnsavedForm} style={styles.profile}>
          <Avatar name={userName} isInverted />
          <Column flex={1}>
            <Text variant="strong" color={FIXED_COLORS.white} numberOfLines={1}>
              {userName}
            </Text>
            <Text variant="small" color={FIXED_COLORS.headerSecondaryText} numberOfLines={1}>
              {companyName}
            </Text>
          </Column>
        </Touchable>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sidebar: {
    backgroundColor: FIXED_COLORS.header,
    borderRightWidth: BRAND_EDGE_WIDTH,
    borderRightColor: FIXED_COLORS.accent,
  },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  brand: { marginVertical: 6 },
  links: { flexGrow: 1 },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
});
