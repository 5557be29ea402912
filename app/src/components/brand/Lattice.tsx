import { memo, type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS } from '../../theme/colors';

const TILE_WIDTH = 192;
const TILE_HEIGHT = 88;
/** Three bays and two lifts, with a zigzag brace in the last bay. */
const TILE_PATH = 'M56 0V88M120 0V88M184 0V88M0 10H192M0 54H192M184 -34L120 10L184 54L120 98';

interface LatticeProps {
  /** Shows only a band near the bottom, clear of the sidebar's links and profile. */
  isPartial?: boolean;
  bottomColor?: string;
  lineOpacity?: number;
}

/** The scaffold picture that fills headers, the sidebar and the sign-in page. */
export const Lattice = memo(function Lattice({
  isPartial = false,
  bottomColor = FIXED_COLORS.header,
  lineOpacity = 0.13,
}: LatticeProps): ReactNode {
  const patternId = useId();
  const fadeId = useId();
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TILE_WIDTH}
            height={TILE_HEIGHT}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={TILE_PATH}
              fill="none"
              stroke={FIXED_COLORS.white}
              strokeOpacity={lineOpacity}
              strokeWidth={1.5}
            />
          </Pattern>
          <LinearGradient id={fadeId} x1="0" y1="0" x2="0" y2="1">
            <Stop
              offset={isPartial ? 0.55 : 0}
              stopColor={FIXED_COLORS.header}
              stopOpacity={isPartial ? 1 : 0.7}
            />
            <Stop
              offset={isPartial ? 0.84 : 0.99}
              stopColor={FIXED_COLORS.header}
              stopOpacity={0}
            />
            <Stop
              offset={isPartial ? 0.93 : 1}
              stopColor={FIXED_COLORS.header}
              stopOpacity={isPartial ? 1 : 0}
            />
          </LinearGradient>
        </Defs>
        {[bottomColor, `url(#${patternId})`, `url(#${fadeId})`].map((fill) => (
          <Rect key={fill} width="100%" height="100%" fill={fill} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
