import {
  addLocalDays,
  type DateRange,
  dateRangeSchema,
  type DownloadSummary,
  getLocalDate,
} from '@putlog/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { type ReactNode, useState } from 'react';
import type { FileRequest } from '../../services/api/downloadRequests';
import { useGetDownloadSummaryQuery } from '../../services/api/downloadSummaryApi';
import { getErrorMessage, selectIsOnline, selectTimeContext, useAppSelector } from '../../store';
import { Banner, type BannerProps } from '../ui/Banner';
import { FilterChips } from '../ui/FilterChips';
import { DateRangeFields } from './DateRangeFields';
import { DownloadButton } from './DownloadButton';

const DEFAULT_RANGE_DAY_COUNT = 30;

/** What the file would hold, or why it cannot be downloaded. */
export interface DownloadPreview extends BannerProps {
  isDownloadable?: boolean;
}

interface DateRangeDownloadFormProps {
  subjectUrl: string;
  allDatesLabel: string;
  buttonLabel: string;
  getPreview: (summary: DownloadSummary) => DownloadPreview;
  createRequest: (range: DateRange) => FileRequest;
  onDelivered: () => void;
  /** Further options, shown under the dates. */
  children?: ReactNode;
}

/** The content of a download sheet: the dates, the count that they select, and the button. */
export function DateRangeDownloadForm({
  subjectUrl,
  allDatesLabel,
  buttonLabel,
  getPreview,
  createRequest,
  onDelivered,
  children,
}: DateRangeDownloadFormProps): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const { now, timeZone } = useAppSelector(selectTimeContext);
  const today = getLocalDate(now, timeZone);
  const [period, setPeriod] = useState<'all' | 'range'>('all');
  const [dates, setDates] = useState({
    from: addLocalDays(today, 1 - DEFAULT_RANGE_DAY_COUNT),
    to: today,
  });
  const { data: range, error: rangeError } = dateRangeSchema.safeParse(
    period === 'range' ? dates : {},
  );
  const query = useGetDownloadSummaryQuery(range ? { subjectUrl, range } : skipToken);
  const preview = query.currentData && getPreview(query.currentData);

  function getStatusBanner(): BannerProps | undefined {
    if (preview) return preview;
    if (query.isFetching) {
      return {
        tone: 'neutral',
        icon: 'hourglass-outline',
        title: 'Counting…',
        message: 'Checking what the file will hold.',
      };
    }
    if (!query.isError || !isOnline) return undefined;
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return { tone: 'danger', title: getErrorMessage(query.error), action };
  }
  const statusBanner = getStatusBanner();

  return (
    <>
      <FilterChips
        accessibilityLabel="Dates"
        options={[
          { value: 'all', label: allDatesLabel },
          { value: 'range', label: 'Date range' },
        ]}
        value={period}
        onChange={setPeriod}
      />
      {period === 'range' && (
        <DateRangeFields
          value={dates}
          maxDate={today}
          error={rangeError?.issues[0]?.message}
          onChange={setDates}
        />
      )}
      {children}
      {statusBanner && <Banner {...statusBanner} />}
      <DownloadButton
        label={buttonLabel}
        request={range && preview?.isDownloadable ? createRequest(range) : null}
        onDelivered={onDelivered}
      />
    </>
  );
}
