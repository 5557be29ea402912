import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Card } from './Card';
import { Column, Row } from './Flex';

interface SkeletonProps {
  rowCount?: number;
  /** Omits the card around each row, for use inside a card. */
  isInline?: boolean;
}

/** Loading placeholders shaped like list rows. */
export function Skeleton({ rowCount = 4, isInline = false }: SkeletonProps): ReactNode {
  const styles = useStyles();
  const Container = isInline ? View : Card;
  return (
    <Column role="progressbar" aria-label="Loading" gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Container key={index}>
          <Row gap="md">
            <View style={[styles.block, styles.tile]} />
            <Column gap="sm" flex={1}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </Column>
          </Row>
        </Container>
      ))}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  block: { borderRadius: RADIUS.md, backgroundColor: colors.neutral.tint },
  tile: { width: 44, height: 44 },
  title: { width: '45%', height: 14 },
  subtitle: { width: '75%', height: 12 },
}));
