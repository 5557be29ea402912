import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from './Touchable';

/** A Touchable when it has `to` or `onPress`, and otherwise a plain View. */
export function OptionalTouchable(props: ComponentProps<typeof Touchable>): ReactNode {
  const { to, onPress, style, children } = props;
  return (to ?? onPress) ? <Touchable {...props} /> : <View style={style}>{children}</View>;
}
