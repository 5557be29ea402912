import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Pattern, Rect, Stop } from 'react-native-svg';
import { FIXED_COLORS } from '../../theme/colors';

const TILE_WIDTH = 216;
const TILE_HEIGHT = 104;
/** Three bays and two lifts, with a zigzag brace in the first bay. */
const TILE_PATH = 'M1 0V104M73 0V104M145 0V104M0 1H216M0 53H216M1 1L73 53L1 105';

interface LatticeProps {
  /** The fraction of the height, from the top, over which the lattice stays hidden. */
  fadeStart?: number;
  bottomColor?: string;
  lineOpacity?: number;
}

/** The scaffold picture that fills headers, the sidebar and the sign-in page. */
export function Lattice({
  fadeStart = 0,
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
            x={-24}
            y={22}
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
              offset={fadeStart}
              stopColor={FIXED_COLORS.header}
              stopOpacity={fadeStart > 0 ? 1 : 0.8}
            />
            <Stop offset={1} stopColor={FIXED_COLORS.header} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        {[bottomColor, `url(#${patternId})`, `url(#${fadeId})`].map((fill) => (
          <Rect key={fill} width="100%" height="100%" fill={fill} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
