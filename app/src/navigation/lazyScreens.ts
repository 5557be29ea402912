import { lazy } from 'react';

/**
 * The rarely opened screens, which the web build loads on first use. React shows a Suspense
 * fallback for at least 300 ms, so the other screens are imported statically.
 */
export const lazyScreens = {
  AcceptInvite: lazy(() => import('../screens/AcceptInvite/AcceptInviteScreen')),
  CompanySettings: lazy(() => import('../screens/CompanySettings/CompanySettingsScreen')),
  ForgotPassword: lazy(() => import('../screens/ForgotPassword/ForgotPasswordScreen')),
  ResetPassword: lazy(() => import('../screens/ResetPassword/ResetPasswordScreen')),
};
