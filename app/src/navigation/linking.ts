import type { LinkingOptions } from '@react-navigation/native';
import type { RootStackParams } from './routes';

export const LINKING_CONFIG: LinkingOptions<RootStackParams>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Dashboard: '',
        ProjectsTab: {
          initialRouteName: 'Projects',
          screens: { Projects: 'projects', ProjectDetail: 'projects/:projectId' },
        },
        Alerts: 'alerts',
        Settings: 'settings',
      },
    },
    SignIn: 'sign-in',
    SignUp: 'sign-up',
    ForgotPassword: 'forgot-password',
    AcceptInvite: 'invite/:token',
    ResetPassword: 'reset-password/:token',
    NewProject: 'projects/new',
    EditProject: 'projects/:projectId/edit',
    Scanner: 'scan',
    Search: 'search',
    NewScaffold: 'scaffolds/new',
    ScaffoldDetail: 'scaffolds/:scaffoldId',
    EditScaffold: 'scaffolds/:scaffoldId/edit',
    NewInspection: 'scaffolds/:scaffoldId/inspect',
    InspectionDetail: 'scaffolds/:scaffoldId/inspections/:inspectionId',
    ReplaceTag: 'scaffolds/:scaffoldId/replace-tag',
    Tags: 'tags',
    ScannedTag: 'tags/:tagCode',
    LinkTag: 'tags/:tagCode/link',
    Team: 'team',
    Billing: 'billing',
    Profile: 'settings/profile',
    ChangePassword: 'settings/password',
    CompanySettings: 'settings/company',
    NotificationSettings: 'settings/notifications',
    TagOrders: 'settings/tag-orders',
    Appearance: 'settings/appearance',
    Sync: 'settings/sync',
    NotFound: '*',
  },
};
