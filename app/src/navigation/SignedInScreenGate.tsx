import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MessageScreen } from '../components/layout/MessageScreen';
import { Screen } from '../components/layout/Screen';
import { Button } from '../components/ui/Button';
import { ErrorState } from '../components/ui/ErrorState';
import { Skeleton } from '../components/ui/Skeleton';
import { useAsyncAction } from '../hooks/useAsyncAction';
import {
  selectHasSnapshot,
  selectIsManager,
  selectRefreshFailure,
  signOut,
  syncNow,
  useAppDispatch,
  useAppSelector,
} from '../store';
import type { ScreenName } from './routes';

const MANAGER_SCREENS: readonly string[] = [
  'NewProject',
  'EditProject',
  'CompanySettings',
  'Tags',
  'Team',
  'Billing',
] satisfies ScreenName[];

/** Screens deeper in the stack are unmounted, so that a long history costs no rendering. */
const MAX_MOUNTED_DEPTH = 6;

function FirstSyncScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(selectRefreshFailure);
  const [handleSignOut] = useAsyncAction(() => dispatch(signOut()));
  return (
    <Screen title="Putlog" caption="Loading your scaffolds" leading="logo" isFullWidth>
      {failure ? (
        <>
          <ErrorState error={failure} onRetry={() => dispatch(syncNow())} />
          <Button label="Sign out" variant="text" onPress={handleSignOut} />
        </>
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}

/** Shows a screen once the company's data is on the device, if the user's role allows it. */
export function SignedInScreenGate({ children }: { children: ReactNode }): ReactNode {
  const route = useRoute();
  const hasSnapshot = useAppSelector(selectHasSnapshot);
  const isManager = useAppSelector(selectIsManager);
  const isTooDeep = useNavigationState(({ routes }) =>
    routes.slice(0, -MAX_MOUNTED_DEPTH).some(({ key }) => key === route.key),
  );
  if (isTooDeep) return null;
  if (!hasSnapshot) return <FirstSyncScreen />;
  if (!isManager && MANAGER_SCREENS.includes(route.name)) {
    return (
      <MessageScreen
        screenTitle="Managers only"
        icon="lock-closed"
        title="Only a manager can open this"
        message="Ask a manager in your company to make the change, or to change your role."
      />
    );
  }
  return children;
}
