import 'react-native';

/** The react-native-web props that shared components pass; the native renderer ignores them. */
declare module 'react-native' {
  interface PressableStateCallbackType {
    readonly hovered?: boolean;
  }
  interface ViewProps {
    dataSet?: Record<string, string>;
  }
  interface AccessibilityProps {
    'aria-current'?: 'page';
    'aria-describedby'?: string;
    'aria-invalid'?: boolean;
    'aria-level'?: number;
    'aria-pressed'?: boolean;
  }
}
