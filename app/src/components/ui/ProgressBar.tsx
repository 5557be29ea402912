import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  fraction: number;
  /** For use on a coloured fill. */
  isInverted?: boolean;
}

export function ProgressBar({
  accessibilityLabel,
  fraction,
  isInverted = false,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, isInverted && styles.invertedTrack]}
    >
      <View style={[styles.fill, isInverted && styles.invertedFill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  invertedTrack: { backgroundColor: FIXED_COLORS.translucentWhite },
  fill: {
    height: 6,
    minWidth: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary.marker,
  },
  invertedFill: { backgroundColor: FIXED_COLORS.white },
}));
