import {
  CommonActions,
  type NavigationAction,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import { useMemo } from 'react';
import { Platform } from 'react-native';
import type { Destination } from './routes';

/** Returning to the tabs would overwrite a browser history entry, so the web pushes new ones. */
const SHOULD_REUSE_TABS = Platform.OS !== 'web';

/** Returns the root stack route that shows `destination`, through its nested navigators. */
function getRootRoute({ screen, params }: Destination): { name: string; params?: object } {
  switch (screen) {
    case 'Dashboard':
    case 'Alerts':
    case 'Settings':
      return { name: 'Tabs', params: { screen } };
    case 'Projects':
    case 'ProjectDetail':
      return {
        name: 'Tabs',
        params: {
          screen: 'ProjectsTab',
          params: {
            screen,
            params,
            pop: true,
            initial: !SHOULD_REUSE_TABS || screen === 'Projects',
          },
        },
      };
    default:
      return { name: screen, params };
  }
}

/**
 * With `shouldPop` true the action closes the current screen, and with false it closes none. By
 * default only Sign in and the phone's tabs are returned to.
 */
export function createNavigateAction(
  destination: Destination,
  shouldPop?: boolean,
): NavigationAction {
  const { name, params } = getRootRoute(destination);
  if (shouldPop) return StackActions.popTo(name, params);
  return CommonActions.navigate(name, params, {
    pop: shouldPop ?? ((name === 'Tabs' && SHOULD_REUSE_TABS) || name === 'SignIn'),
  });
}

interface Navigator {
  navigate: (destination: Destination) => void;
  /** Shows `destination` in place of the current screen. */
  replace: (destination: Destination) => void;
  /** Returns to `destination` if it is in the stack, and otherwise replaces the current screen. */
  popTo: (destination: Destination) => void;
  /** Opens `fallback` when the current screen was the first to open, as after a reload. */
  goBack: (fallback?: Destination) => void;
}

export function useNavigate(): Navigator {
  const navigation = useNavigation();
  return useMemo(() => {
    const popTo = (destination: Destination): void =>
      navigation.dispatch(createNavigateAction(destination, true));
    return {
      popTo,
      navigate: (destination) => navigation.dispatch(createNavigateAction(destination)),
      replace: (destination) => {
        const { name, params } = getRootRoute(destination);
        if (name === 'Tabs' && SHOULD_REUSE_TABS) popTo(destination);
        else navigation.dispatch(StackActions.replace(name, params));
      },
      goBack: (fallback = { screen: 'Dashboard' }) => {
        if (navigation.canGoBack()) navigation.goBack();
        else popTo(fallback);
      },
    };
  }, [navigation]);
}
