import type { RoutePlugin } from '../../http/RoutePlugin';
import { dateRangeRouteOptions } from '../downloads/dateRangeRouteOptions';
import { getDownloadScope } from '../downloads/getDownloadScope';
import { sendDownload } from '../downloads/sendDownload';
import { createPhotoArchive } from './createPhotoArchive';

export const registerPhotoArchiveRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/projects/:id/photos.zip',
    dateRangeRouteOptions,
    async ({ actor: { companyId }, params: { id }, query }, reply) => {
      const target = { companyId, resource: 'projects', id } as const;
      const scope = await getDownloadScope(dependencies.database, target, query);
      return sendDownload(reply, await createPhotoArchive(dependencies, scope));
    },
  );
};
