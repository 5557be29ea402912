import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import type { Tone } from '../../theme/colors';
import { useColors } from '../../theme/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, tone = 'neutral', color }: IconProps): ReactNode {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone].text} />;
}
