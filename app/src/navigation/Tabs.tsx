import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import AlertsScreen from '../screens/Alerts/AlertsScreen';
import DashboardScreen from '../screens/Dashboard/DashboardScreen';
import ProjectDetailScreen from '../screens/ProjectDetail/ProjectDetailScreen';
import ProjectsScreen from '../screens/Projects/ProjectsScreen';
import SettingsScreen from '../screens/Settings/SettingsScreen';
import type { ProjectsStackParams, TabParams } from './routes';
import { renderScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParams>();
const Stack = createNativeStackNavigator<ProjectsStackParams>();
const IS_WEB = Platform.OS === 'web';

function ProjectsStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Projects" component={ProjectsScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
    </Stack.Navigator>
  );
}

/** On the web an inactive tab is only covered, so its controls would stay in the tab order. */
function TabScene({ children }: { children: ReactNode }): ReactNode {
  const isHidden = !useIsFocused() && IS_WEB;
  return <View style={isHidden ? styles.hidden : styles.visible}>{children}</View>;
}

export function Tabs(): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <Tab.Navigator
      backBehavior={IS_WEB ? 'fullHistory' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <TabScene>{renderScreenBoundary(props)}</TabScene>}
      tabBar={(props) => !isWide && <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} />
      <Tab.Screen name="ProjectsTab" component={ProjectsStack} />
      <Tab.Screen name="Alerts" component={AlertsScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
