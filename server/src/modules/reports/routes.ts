import { idParamsSchema, REGISTER_FORMATS } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { dateRangeRouteOptions } from '../downloads/dateRangeRouteOptions';
import { DOWNLOAD_RESOURCES, getDownloadScope } from '../downloads/getDownloadScope';
import { sendDownload } from '../downloads/sendDownload';
import { createRegister } from './createRegister';
import { createReport } from './createReport';

export const registerReportRoutes: RoutePlugin = (server, dependencies) => {
  const { database } = dependencies;

  server.get(
    '/inspections/:id/report.pdf',
    { config: { access: 'member' }, schema: { params: idParamsSchema } },
    async ({ actor, params }, reply) =>
      sendDownload(reply, await createReport(dependencies, actor.companyId, params.id)),
  );

  for (const resource of DOWNLOAD_RESOURCES) {
    for (const format of REGISTER_FORMATS) {
      server.get(
        `/${resource}/:id/register.${format}`,
        dateRangeRouteOptions,
        async ({ actor: { companyId }, params: { id }, query }, reply) => {
          const scope = await getDownloadScope(database, { companyId, resource, id }, query);
          return sendDownload(reply, await createRegister(dependencies, scope, format));
        },
      );
    }
  }
};
