import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface InspectionLinkProps {
  inspection: { id: string; scaffoldId: string };
  badge?: ReactNode;
  children: ReactNode;
}

export function InspectionLink({
  inspection: { id: inspectionId, scaffoldId },
  badge,
  children,
}: InspectionLinkProps): ReactNode {
  return (
    <Touchable
      to={{ screen: 'InspectionDetail', params: { scaffoldId, inspectionId } }}
      style={[styles.link, { gap: badge ? SPACING.sm : SPACING.xs }]}
    >
      <Column flex={1}>{children}</Column>
      {badge}
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.regular,
    margin: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
