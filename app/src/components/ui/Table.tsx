import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Column } from './Flex';
import { OptionalTouchable } from './OptionalTouchable';
import { Text } from './Text';
import type { PressTarget } from './Touchable';

export interface TableColumn {
  title: string;
  flex: number;
}

export function TableHeader({ columns }: { columns: readonly TableColumn[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map(({ title, flex }) => (
        <Text key={title} variant="overline" tone="neutral" style={{ flex }}>
          {title}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps extends PressTarget {
  columns: readonly TableColumn[];
  /** One child per column. */
  children: ReactNode[];
}

export function TableRow({ columns, children, to, onPress }: TableRowProps): ReactNode {
  const styles = useStyles();
  return (
    <OptionalTouchable to={to} onPress={onPress} style={[styles.row, styles.bodyRow]}>
      {columns.map(({ title, flex }, index) => (
        <Column key={title} flex={flex} align="flex-start">
          {children[index]}
        </Column>
      ))}
    </OptionalTouchable>
  );
}

export function TableFooter(): ReactNode {
  return <View style={useStyles().footer} />;
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    backgroundColor: colors.surface,
  },
  header: {
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
  },
  bodyRow: {
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  footer: {
    height: RADIUS.lg,
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
    backgroundColor: colors.surface,
  },
}));
