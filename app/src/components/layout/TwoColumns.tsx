import type { ReactNode } from 'react';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { Column } from '../ui/Flex';

/** Below this window width, the space beside the sidebar holds only one column. */
const DEFAULT_MIN_WINDOW_WIDTH = 1100;

interface TwoColumnsProps {
  /** The left column's share of the width, from 0 to 1. */
  leftShare: number;
  minWindowWidth?: number;
  children: [ReactNode, ReactNode];
}

/** Two columns side by side on a wide screen, and one above the other on a narrow one. */
export function TwoColumns({
  leftShare,
  minWindowWidth = DEFAULT_MIN_WINDOW_WIDTH,
  children: [left, right],
}: TwoColumnsProps): ReactNode {
  const isSideBySide = useIsWideLayout(minWindowWidth);
  const gap = isSideBySide ? 'lg' : 'md';
  return (
    <Column gap={gap} style={isSideBySide && { flexDirection: 'row' }}>
      <Column gap={gap} flex={isSideBySide ? leftShare : undefined}>
        {left}
      </Column>
      <Column gap={gap} flex={isSideBySide ? 1 - leftShare : undefined}>
        {right}
      </Column>
    </Column>
  );
}
