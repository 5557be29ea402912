import type { Inspection } from '@putlog/domain';
import type { ReactNode } from 'react';
import { downloadRequests } from '../../services/api/downloadRequests';
import { selectTimeContext, useAppSelector } from '../../store';
import { DownloadButton } from './DownloadButton';

interface DownloadReportButtonProps {
  inspection: Pick<Inspection, 'id' | 'inspectedAt'>;
  scaffoldRef: string;
}

export function DownloadReportButton({
  inspection,
  scaffoldRef,
}: DownloadReportButtonProps): ReactNode {
  const { timeZone } = useAppSelector(selectTimeContext);
  return (
    <DownloadButton
      label="Download report"
      request={downloadRequests.getReport(inspection, scaffoldRef, timeZone)}
    />
  );
}
