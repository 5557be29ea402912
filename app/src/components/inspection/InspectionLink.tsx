import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface InspectionLinkProps {
  inspection: { id: string; scaffoldId: string };
  children: ReactNode;
}

export function InspectionLink({
  inspection: { id: inspectionId, scaffoldId },
  children,
}: InspectionLinkProps): ReactNode {
  return (
    <Touchable
      to={{ screen: 'InspectionDetail', params: { scaffoldId, inspectionId } }}
      style={styles.link}
    >
      <Column flex={1}>{children}</Column>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: TOUCH_TARGET.regular,
    margin: -SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.sm,
  },
});
