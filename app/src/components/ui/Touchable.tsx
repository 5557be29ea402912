import { useLinkProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import {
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

/** With `to`, a control is a link to that screen, and has its URL on the web. */
export interface PressTarget {
  onPress?: () => void;
  to?: Destination;
}

export interface LinkOptions {
  /** See `createNavigateAction`. */
  shouldPop?: boolean;
}

interface SurfaceProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

interface LinkProps extends SurfaceProps, LinkOptions {
  to: Destination;
}

function PressableSurface({ style, children, ...props }: SurfaceProps): ReactNode {
  // The native renderer knows neither aria-current nor aria-pressed.
  const isSelected =
    Platform.OS === 'web' ? undefined : Boolean(props['aria-current'] ?? props['aria-pressed']);
  return (
    <Pressable role="button" aria-selected={isSelected} {...props} style={style}>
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
