import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { NotFoundScreen } from '../components/layout/NotFoundScreen';
import { Column, Row } from '../components/ui/Flex';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import AppearanceScreen from '../screens/Appearance/AppearanceScreen';
import BillingScreen from '../screens/Billing/BillingScreen';
import ChangePasswordScreen from '../screens/ChangePassword/ChangePasswordScreen';
import InspectionDetailScreen from '../screens/InspectionDetail/InspectionDetailScreen';
import NewInspectionScreen from '../screens/NewInspection/NewInspectionScreen';
import NotificationSettingsScreen from '../screens/NotificationSettings/NotificationSettingsScreen';
import ProfileScreen from '../screens/Profile/ProfileScreen';
import ProjectFormScreen from '../screens/ProjectForm/ProjectFormScreen';
import LinkTagScreen from '../screens/ReplaceTag/LinkTagScreen';
import ReplaceTagScreen from '../screens/ReplaceTag/ReplaceTagScreen';
import ScaffoldDetailScreen from '../screens/ScaffoldDetail/ScaffoldDetailScreen';
import EditScaffoldScreen from '../screens/ScaffoldForm/EditScaffoldScreen';
import NewScaffoldScreen from '../screens/ScaffoldForm/NewScaffoldScreen';
import ScannedTagScreen from '../screens/Scanner/ScannedTagScreen';
import ScannerScreen from '../screens/Scanner/ScannerScreen';
import SearchScreen from '../screens/Search/SearchScreen';
import SignInScreen from '../screens/SignIn/SignInScreen';
import SignUpScreen from '../screens/SignUp/SignUpScreen';
import SyncScreen from '../screens/Sync/SyncScreen';
import TagOrdersScreen from '../screens/TagOrders/TagOrdersScreen';
import TagsScreen from '../screens/Tags/TagsScreen';
import TeamScreen from '../screens/Team/TeamScreen';
import { lazyScreens } from './lazyScreens';
import type { RootStackParams } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { Sidebar } from './Sidebar';
import { SignedInScreenGate } from './SignedInScreenGate';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

/** A change of `userId` discards every open screen. */
export function RootNavigator({ userId }: { userId: string | null }): ReactNode {
  const hasSidebar = useIsWideLayout() && userId !== null;
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderScreenBoundary}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      layout={({ state, children }) => (
        <Row flex={1} align="stretch">
          {hasSidebar && <Sidebar activeRoute={state.routes[state.index]} />}
          <Column role="main" flex={1}>
            {children}
          </Column>
        </Row>
      )}
    >
      {userId === null ? (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ForgotPassword" component={lazyScreens.ForgotPassword} />
        </Stack.Group>
      ) : (
        <Stack.Group
          navigationKey={userId}
          screenLayout={(props) => (
            <SignedInScreenGate>{renderScreenBoundary(props)}</SignedInScreenGate>
          )}
        >
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen name="ScaffoldDetail" component={ScaffoldDetailScreen} />
          <Stack.Screen name="InspectionDetail" component={InspectionDetailScreen} />
          <Stack.Screen name="ScannedTag" component={ScannedTagScreen} />
          <Stack.Screen name="LinkTag" component={LinkTagScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="NewInspection" component={NewInspectionScreen} />
            <Stack.Screen name="ReplaceTag" component={ReplaceTagScreen} />
            <Stack.Screen name="NewProject" component={ProjectFormScreen} />
            <Stack.Screen name="EditProject" component={ProjectFormScreen} />
            <Stack.Screen name="NewScaffold" component={NewScaffoldScreen} />
            <Stack.Screen name="EditScaffold" component={EditScaffoldScreen} />
          </Stack.Group>
          <Stack.Screen name="Tags" component={TagsScreen} />
          <Stack.Screen name="Team" component={TeamScreen} />
          <Stack.Screen name="Billing" component={BillingScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
          <Stack.Screen name="CompanySettings" component={lazyScreens.CompanySettings} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="TagOrders" component={TagOrdersScreen} />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Sync" component={SyncScreen} />
          <Stack.Screen name="NotFound" component={NotFoundScreen} />
        </Stack.Group>
      )}
      <Stack.Group navigationKey={userId ?? 'signedOut'}>
        <Stack.Screen name="AcceptInvite" component={lazyScreens.AcceptInvite} />
        <Stack.Screen name="ResetPassword" component={lazyScreens.ResetPassword} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
