import {
  createPageSchema,
  type CreateScaffoldRequest,
  type HistoryPage,
  historyPageSchema,
  type HistoryQuery,
  type Page,
  type Scaffold,
  type ScaffoldListQuery,
  scaffoldSchema,
  type UpdateScaffoldRequest,
} from '@putlog/domain';
import type { ApiRequest } from './httpClient';

const scaffoldPageSchema = createPageSchema(scaffoldSchema);

/** `scaffoldId` can come from a typed URL. */
function getScaffoldUrl(scaffoldId: string): string {
  return `/scaffolds/${encodeURIComponent(scaffoldId)}`;
}

export const scaffoldRequests = {
  listScaffolds(params: Partial<ScaffoldListQuery>): ApiRequest<Page<Scaffold>> {
    return { url: '/scaffolds', params, schema: scaffoldPageSchema };
  },
  getScaffold(scaffoldId: string): ApiRequest<Scaffold> {
    return { url: getScaffoldUrl(scaffoldId), schema: scaffoldSchema };
  },
  getHistory(scaffoldId: string, params: HistoryQuery): ApiRequest<HistoryPage> {
    return { url: `${getScaffoldUrl(scaffoldId)}/history`, params, schema: historyPageSchema };
  },
  createScaffold(data: CreateScaffoldRequest): ApiRequest<Scaffold> {
    return { url: '/scaffolds', method: 'POST', data, schema: scaffoldSchema };
  },
  updateScaffold(scaffoldId: string, data: UpdateScaffoldRequest): ApiRequest<Scaffold> {
    return { url: getScaffoldUrl(scaffoldId), method: 'PATCH', data, schema: scaffoldSchema };
  },
  dismantleScaffold(scaffoldId: string): ApiRequest<Scaffold> {
    const url = `${getScaffoldUrl(scaffoldId)}/dismantle`;
    return { url, method: 'POST', schema: scaffoldSchema };
  },
};
