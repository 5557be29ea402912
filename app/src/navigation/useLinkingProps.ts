import {
  getPathFromState,
  getStateFromPath,
  type NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { type ComponentProps, useMemo } from 'react';
import { Platform } from 'react-native';
import { LINKING_CONFIG } from './linking';
import type { RootStackParams } from './routes';

type LinkingProps = Pick<
  ComponentProps<typeof NavigationContainer<RootStackParams>>,
  'ref' | 'linking' | 'onUnhandledAction'
>;

/**
 * Returns the container's props that keep the URL and the screen in agreement. React Navigation
 * ignores a browser history entry whose routes a sign-in or sign-out has removed, and leaves its
 * URL showing. Such an entry opens the first screen instead.
 */
export function useLinkingProps(serverUrl: string): LinkingProps {
  const ref = useNavigationContainerRef<RootStackParams>();
  return useMemo(() => {
    const getRouteNames = (): string[] => ref.getRootState()?.routeNames ?? [];
    const getDefaultRoutes = (): { name: string }[] =>
      getRouteNames()
        .slice(0, 1)
        .map((name) => ({ name }));
    return {
      ref,
      linking: {
        prefixes: ['putlog://', serverUrl],
        config: LINKING_CONFIG,
        // Omits the `email` parameter, which would reach the browser's history and server logs.
        getPathFromState: (state, config) =>
          getPathFromState(state, config).replace(/\?email=.*/, ''),
        getStateFromPath(path, config) {
          const state = getStateFromPath(path, config);
          // The first URL and a phone's deep link keep their routes, which open after sign-in.
          if (!state || Platform.OS !== 'web' || !ref.isReady()) return state;
          const routes = state.routes.filter(({ name }) => getRouteNames().includes(name));
          return { routes: routes.length > 0 ? routes : getDefaultRoutes() };
        },
      },
      onUnhandledAction({ type }) {
        if (type === 'RESET') ref.resetRoot({ routes: getDefaultRoutes() });
      },
    };
  }, [ref, serverUrl]);
}
