import type { HistoryFilter, HistoryPage, Inspection } from '@putlog/domain';
import { baseApi, CURSOR_PAGINATION_OPTIONS } from '../../services/api/baseApi';
import { inspectionRequests } from '../../services/api/inspectionRequests';
import { scaffoldRequests } from '../../services/api/scaffoldRequests';
import {
  readCachedInspection,
  readHistoryPage,
  writeHistoryPage,
} from '../../services/sync/historyCache';
import type { AsyncAppThunk } from '../AppThunk';
import { ignoreFailure } from '../ignoreFailure';
import { runQueryThunk } from '../runQueryThunk';
import { lockUserStorage } from '../storageAccess';

const HISTORY_PAGE_SIZE = 20;

interface HistoryArguments {
  scaffoldId: string;
  filter: HistoryFilter;
}

function resolvePhotoUrls<Entry extends Inspection>(inspection: Entry, serverUrl: string): Entry {
  const photos = inspection.photos.map((photo) => ({
    ...photo,
    url: serverUrl + photo.url,
    thumbnailUrl: serverUrl + photo.thumbnailUrl,
  }));
  return { ...inspection, photos };
}

function fetchHistoryPage(
  { scaffoldId, filter }: HistoryArguments,
  cursor: string | undefined,
): AsyncAppThunk<HistoryPage> {
  return async (dispatch, _getState, { httpClient, serverUrl }) => {
    const body = await httpClient.requestBody(
      scaffoldRequests.getHistory(scaffoldId, { filter, cursor, limit: HISTORY_PAGE_SIZE }),
    );
    const items = body.items.map((entry) =>
      entry.type === 'inspection' ? resolvePhotoUrls(entry, serverUrl) : entry,
    );
    const page = { ...body, items };
    if (filter === 'all' && !cursor) {
      dispatch(lockUserStorage((storage) => writeHistoryPage(storage, scaffoldId, page))).catch(
        ignoreFailure,
      );
    }
    return page;
  };
}

function fetchInspection(inspectionId: string): AsyncAppThunk<Inspection> {
  return async (_dispatch, _getState, { httpClient, serverUrl }) =>
    resolvePhotoUrls(
      await httpClient.requestBody(inspectionRequests.getInspection(inspectionId)),
      serverUrl,
    );
}

export const {
  useGetHistoryInfiniteQuery,
  useGetCachedHistoryQuery,
  useGetInspectionQuery,
  useGetCachedInspectionQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.infiniteQuery<HistoryPage, HistoryArguments, string | null>({
      infiniteQueryOptions: CURSOR_PAGINATION_OPTIONS,
      queryFn: ({ queryArg, pageParam }, api) =>
        runQueryThunk(api, fetchHistoryPage(queryArg, pageParam ?? undefined)),
    }),
    getCachedHistory: build.query<HistoryPage | null, HistoryArguments>({
      queryFn: ({ scaffoldId }, api) =>
        runQueryThunk(
          api,
          lockUserStorage((storage) => readHistoryPage(storage, scaffoldId)),
        ),
    }),
    getInspection: build.query<Inspection, string>({
      queryFn: (inspectionId, api) => runQueryThunk(api, fetchInspection(inspectionId)),
    }),
    getCachedInspection: build.query<Inspection | null, string>({
      queryFn: (inspectionId, api) =>
        runQueryThunk(
          api,
          lockUserStorage((storage) => readCachedInspection(storage, inspectionId)),
        ),
    }),
  }),
});
