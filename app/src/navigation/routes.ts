import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';

/** Every screen with its parameters, whichever navigator holds it. */
export interface ScreenParams {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  AcceptInvite: { token: string };
  ResetPassword: { token: string };
  Dashboard: undefined;
  Projects: undefined;
  ProjectDetail: { projectId: string };
  Alerts: undefined;
  Settings: undefined;
  /** `tagCode` is a scanned tag whose scaffold is added after the project. */
  NewProject: { tagCode?: string } | undefined;
  EditProject: { projectId: string };
  Scanner: undefined;
  Search: undefined;
  /** `tagCode` is the tag whose scan opened the screen. */
  ScaffoldDetail: { scaffoldId: string; tagCode?: string };
  ScannedTag: { tagCode: string };
  NewScaffold: { projectId?: string; tagCode?: string } | undefined;
  EditScaffold: { scaffoldId: string };
  /** `step` is set by Save, so that a restored route does not open an empty form. */
  NewInspection: { scaffoldId: string; step?: 'saved' };
  InspectionDetail: { scaffoldId: string; inspectionId: string };
  LinkTag: { tagCode: string };
  ReplaceTag: { scaffoldId: string; tagCode?: string };
  Profile: undefined;
  ChangePassword: undefined;
  CompanySettings: undefined;
  NotificationSettings: undefined;
  TagOrders: undefined;
  Appearance: undefined;
  Sync: undefined;
  Tags: undefined;
  Team: undefined;
  Billing: undefined;
  NotFound: undefined;
}

export type ScreenName = keyof ScreenParams;

export type Destination = {
  [Name in ScreenName]: undefined extends ScreenParams[Name]
    ? { screen: Name; params?: ScreenParams[Name] }
    : { screen: Name; params: ScreenParams[Name] };
}[ScreenName];

export interface ScreenProps<Name extends ScreenName> {
  route: RouteProp<Pick<ScreenParams, ScreenName>, Name>;
}

export type ProjectsStackParams = Pick<ScreenParams, 'Projects' | 'ProjectDetail'>;

export type TabParams = Pick<ScreenParams, 'Dashboard' | 'Alerts' | 'Settings'> & {
  ProjectsTab: NavigatorScreenParams<ProjectsStackParams>;
};

export type RootStackParams = Omit<ScreenParams, keyof ProjectsStackParams | keyof TabParams> & {
  Tabs: NavigatorScreenParams<TabParams>;
};
