import { useLinkProps } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import {
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type { Destination } from '../../navigation/routes';
import { createNavigateAction } from '../../navigation/useNavigate';
import { FIXED_COLORS } from '../../theme/colors';
import { OverlayRegistryContext } from '../overlay/overlayRegistry';

/** With `to`, a control is a link to that screen, and has its URL on the web. */
export interface PressTarget {
  onPress?: () => void;
  to?: Destination;
  /** Accepts both taps of a double tap. */
  isRepeatable?: boolean;
}

export interface LinkOptions {
  /** See `createNavigateAction`. */
  shouldPop?: boolean;
}

interface SurfaceProps
  extends Omit<PressableProps, 'style' | 'children'>, Pick<PressTarget, 'isRepeatable'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface LinkProps extends SurfaceProps, LinkOptions {
  to: Destination;
}

function PressableSurface({
  role = 'button',
  isRepeatable = role !== 'button' && role !== 'link',
  onPress,
  style,
  children,
  ...props
}: SurfaceProps): ReactNode {
  const overlayRegistry = use(OverlayRegistryContext);
  // The native renderer knows neither aria-current nor aria-pressed.
  const isSelected =
    Platform.OS === 'web' ? undefined : Boolean(props['aria-current'] ?? props['aria-pressed']);

  function handlePress(event: GestureResponderEvent): void {
    // A press by keyboard has no point, and on the web it can be a DOM event with no `nativeEvent`.
    const { pageX = 0, pageY = 0 } = 'nativeEvent' in event ? event.nativeEvent : {};
    if (!isRepeatable && pageX > 0) overlayRegistry?.blockDoubleTap({ pageX, pageY });
    onPress?.(event);
  }

  return (
    <Pressable
      role={role}
      aria-selected={isSelected}
      {...props}
      onPress={handlePress}
      style={style}
    >
      {({ pressed, hovered }) => (
        <>
          {children}
          {(pressed || hovered) && (
            <View
              style={[
                styles.stateLayer,
                pressed && styles.pressed,
                { borderRadius: StyleSheet.flatten([style]).borderRadius },
              ]}
            />
          )}
        </>
      )}
    </Pressable>
  );
}

function LinkSurface({ to, shouldPop, onPress, ...props }: LinkProps): ReactNode {
  const linkProps = useLinkProps({ action: createNavigateAction(to, shouldPop) });
  return (
    <PressableSurface
      {...props}
      {...linkProps}
      onPress={(event) => {
        onPress?.(event);
        linkProps.onPress(event);
      }}
    />
  );
}

type TouchableProps = Omit<LinkProps, keyof PressTarget> & PressTarget;

/** The base of every control: adds the role and the hover and pressed states. */
export function Touchable({ to, shouldPop, onPress, ...props }: TouchableProps): ReactNode {
  const surfaceProps = { ...props, onPress: () => onPress?.() };
  return to && !props.disabled ? (
    <LinkSurface to={to} shouldPop={shouldPop} {...surfaceProps} />
  ) : (
    <PressableSurface {...surfaceProps} />
  );
}

const styles = StyleSheet.create({
  stateLayer: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    backgroundColor: FIXED_COLORS.hoverLayer,
  },
  pressed: { backgroundColor: FIXED_COLORS.pressLayer },
});
