import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { ListRow, type ListRowProps } from '../ui/ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A RowGroup row that is one switch across its whole width. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.controlBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary.fill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill, backgroundColor: FIXED_COLORS.white },
}));
