import { tagSheetQuerySchema } from '@putlog/domain';
import type { RoutePlugin } from '../../http/RoutePlugin';
import { sendDownload } from '../downloads/sendDownload';
import { createTagSheet } from './createTagSheet';

export const registerTagSheetRoutes: RoutePlugin = (server, dependencies) => {
  server.get(
    '/tags/sheet.pdf',
    { config: { access: 'manager' }, schema: { querystring: tagSheetQuerySchema } },
    async ({ actor, query }, reply) =>
      sendDownload(reply, await createTagSheet(dependencies, actor.companyId, query)),
  );
};
