import type { IconName } from '../components/ui/Icon';
import type { RootStackParams, TabParams } from './routes';

export interface Section {
  screen: 'Dashboard' | 'Projects' | 'Alerts' | 'Tags' | 'Team' | 'Billing' | 'Settings';
  icon: IconName;
  activeIcon: IconName;
  isManagerOnly?: boolean;
  /** Further screens on which the section is highlighted. */
  childScreens?: readonly (keyof RootStackParams | keyof TabParams)[];
}

/** The sidebar lists every section; the tab bar lists those that both roles have. */
export const SECTIONS: readonly Section[] = [
  {
    screen: 'Dashboard',
    icon: 'home-outline',
    activeIcon: 'home',
    childScreens: ['Tabs', 'Search'],
  },
  {
    screen: 'Projects',
    icon: 'business-outline',
    activeIcon: 'business',
    childScreens: [
      'ProjectsTab',
      'NewProject',
      'EditProject',
      'ScaffoldDetail',
      'NewScaffold',
      'EditScaffold',
      'NewInspection',
      'InspectionDetail',
      'ReplaceTag',
    ],
  },
  { screen: 'Alerts', icon: 'notifications-outline', activeIcon: 'notifications' },
  { screen: 'Tags', icon: 'pricetags-outline', activeIcon: 'pricetags', isManagerOnly: true },
  { screen: 'Team', icon: 'people-outline', activeIcon: 'people', isManagerOnly: true },
  { screen: 'Billing', icon: 'card-outline', activeIcon: 'card', isManagerOnly: true },
  {
    screen: 'Settings',
    icon: 'settings-outline',
    activeIcon: 'settings',
    childScreens: [
      'Profile',
      'ChangePassword',
      'CompanySettings',
      'NotificationSettings',
      'TagOrders',
      'Appearance',
      'Sync',
    ],
  },
];

export function isSectionActive(
  { screen, childScreens = [] }: Section,
  screenName: string | undefined,
): boolean {
  return [screen, ...childScreens].some((name) => name === screenName);
}
