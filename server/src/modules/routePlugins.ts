import type { RoutePlugin } from '../http/RoutePlugin';
import { registerAuthRoutes } from './auth/routes';
import { registerBillingRoutes } from './billing/routes';
import { registerCompanyRoutes } from './companies/routes';
import { registerDownloadRoutes } from './downloads/routes';
import { registerHealthRoutes } from './health/routes';
import { registerHistoryRoutes } from './history/routes';
import { registerInspectionRoutes } from './inspections/routes';
import { registerInviteRoutes } from './invites/routes';
import { registerMemberRoutes } from './members/routes';
import { registerNotificationRoutes } from './notifications/routes';
import { registerPasswordRoutes } from './passwords/routes';
import { registerPhotoArchiveRoutes } from './photoArchives/routes';
import { registerPhotoRoutes } from './photos/routes';
import { registerProjectRoutes } from './projects/routes';
import { registerReportRoutes } from './reports/routes';
import { registerScaffoldRoutes } from './scaffolds/routes';
import { registerSyncRoutes } from './sync/routes';
import { registerTagOrderRoutes } from './tagOrders/routes';
import { registerTagRoutes } from './tags/routes';
import { registerTagSheetRoutes } from './tagSheets/routes';
import { registerUserRoutes } from './users/routes';

export const ROUTE_PLUGINS: RoutePlugin[] = [
  registerAuthRoutes,
  registerBillingRoutes,
  registerCompanyRoutes,
  registerDownloadRoutes,
  registerHealthRoutes,
  registerHistoryRoutes,
  registerInspectionRoutes,
  registerInviteRoutes,
  registerMemberRoutes,
  registerNotificationRoutes,
  registerPasswordRoutes,
  registerPhotoArchiveRoutes,
  registerPhotoRoutes,
  registerProjectRoutes,
  registerReportRoutes,
  registerScaffoldRoutes,
  registerSyncRoutes,
  registerTagOrderRoutes,
  registerTagRoutes,
  registerTagSheetRoutes,
  registerUserRoutes,
];
