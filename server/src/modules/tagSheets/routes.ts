import type { RoutePlugin } from '../../http/RoutePlugin';

export const registerTagSheetRoutes: RoutePlugin = () => undefined;
