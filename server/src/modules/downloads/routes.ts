import { downloadSummarySchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { dateRangeRouteOptions } from './dateRangeRouteOptions';
import { DOWNLOAD_RESOURCES, getDownloadScope } from './getDownloadScope';
import { getDownloadSummary } from './getDownloadSummary';

export const registerDownloadRoutes: RoutePlugin = (server, { database }) => {
  const { config, schema } = dateRangeRouteOptions;
  for (const resource of DOWNLOAD_RESOURCES) {
    server.get(
      `/${resource}/:id/download-summary`,
      { config, schema: { ...schema, response: { 200: downloadSummarySchema } } },
      async ({ actor: { companyId }, params: { id }, query }) =>
        getDownloadSummary(
          database,
          await getDownloadScope(database, { companyId, resource, id }, query),
        ),
    );
  }
};
