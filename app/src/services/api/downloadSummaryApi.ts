import { type DateRange, type DownloadSummary, downloadSummarySchema } from '@putlog/domain';
import { baseApi } from './baseApi';

export const { useGetDownloadSummaryQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getDownloadSummary: build.query<DownloadSummary, { subjectUrl: string; range: DateRange }>({
      query: ({ subjectUrl, range }) => ({
        url: `${subjectUrl}/download-summary`,
        params: range,
        schema: downloadSummarySchema,
      }),
      keepUnusedDataFor: 0,
    }),
  }),
});
