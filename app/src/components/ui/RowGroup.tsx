import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Card } from './Card';
import { Column } from './Flex';
import { Text } from './Text';

interface RowGroupProps {
  title?: string;
  children: ReactNode;
}

/** A card of rows with dividers between them, under an optional uppercase title. */
export function RowGroup({ title, children }: RowGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text variant="overline" tone="neutral" headingLevel={2} style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <View key={row.key}>
              {index > 0 && <View style={styles.divider} />}
              {row}
            </View>
          ))}
      </Card>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  title: { marginTop: SPACING.xs, marginLeft: SPACING.xs },
  card: { gap: 0, padding: 0 },
  divider: { height: 1, marginHorizontal: SPACING.lg, backgroundColor: colors.divider },
}));
