import { lazy } from 'react';

/** The screens outside the scan-to-inspection flow, which the web build loads on first use. */
export const lazyScreens = {
  AcceptInvite: lazy(() => import('../screens/AcceptInvite/AcceptInviteScreen')),
  Alerts: lazy(() => import('../screens/Alerts/AlertsScreen')),
  Appearance: lazy(() => import('../screens/Appearance/AppearanceScreen')),
  Billing: lazy(() => import('../screens/Billing/BillingScreen')),
  ChangePassword: lazy(() => import('../screens/ChangePassword/ChangePasswordScreen')),
  CompanySettings: lazy(() => import('../screens/CompanySettings/CompanySettingsScreen')),
  ForgotPassword: lazy(() => import('../screens/ForgotPassword/ForgotPasswordScreen')),
  NotificationSettings: lazy(
    () => import('../screens/NotificationSettings/NotificationSettingsScreen'),
  ),
  Profile: lazy(() => import('../screens/Profile/ProfileScreen')),
  ResetPassword: lazy(() => import('../screens/ResetPassword/ResetPasswordScreen')),
  Settings: lazy(() => import('../screens/Settings/SettingsScreen')),
  Sync: lazy(() => import('../screens/Sync/SyncScreen')),
  TagOrders: lazy(() => import('../screens/TagOrders/TagOrdersScreen')),
  Tags: lazy(() => import('../screens/Tags/TagsScreen')),
  Team: lazy(() => import('../screens/Team/TeamScreen')),
};
