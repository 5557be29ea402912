import { useWindowDimensions } from 'react-native';
import { WIDE_LAYOUT_MIN_WIDTH } from '../theme/tokens';

export function useIsWideLayout(minWidth = WIDE_LAYOUT_MIN_WIDTH): boolean {
  return useWindowDimensions().width >= minWidth;
}
