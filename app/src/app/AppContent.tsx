import { joinPhrases } from '@putlog/domain';
import { DefaultTheme, NavigationContainer, useLinkTo } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { OverlayHost } from '../components/overlay/OverlayHost';
import { useNotifications } from '../hooks/notifications/useNotifications';
import { usePlatformServices } from '../hooks/usePlatformServices';
import { RootNavigator } from '../navigation/RootNavigator';
import { useLinkingProps } from '../navigation/useLinkingProps';
import { selectSession, selectUserId, useAppSelector } from '../store';
import { useColors } from '../theme/useTheme';
import { SplashScreen } from './SplashScreen';
import { useAppStartup } from './startup/useAppStartup';

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => joinPhrases([options?.title, 'Putlog']),
};

function NotificationListener(): null {
  useNotifications(useLinkTo());
  return null;
}

function Navigation(): ReactNode {
  const { serverUrl } = usePlatformServices();
  const { background } = useColors();
  const userId = useAppSelector(selectUserId);
  const [isReady, setIsReady] = useState(false);
  const linkingProps = useLinkingProps(serverUrl);
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer
      {...linkingProps}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <OverlayHost>
        <RootNavigator userId={userId} />
        {isReady && userId !== null && <NotificationListener key={userId} />}
      </OverlayHost>
    </NavigationContainer>
  );
}

/** A component of its own, so that its store subscriptions do not render the navigation again. */
function StartupTasks(): null {
  useAppStartup(usePlatformServices());
  return null;
}

export function AppContent(): ReactNode {
  const status = useAppSelector((state) => selectSession(state).status);
  const isRestored = status === 'signedIn' || status === 'signedOut';
  return (
    <>
      <StartupTasks />
      {isRestored ? <Navigation /> : <SplashScreen hasFailed={status === 'restoreFailed'} />}
    </>
  );
}
