import {
  type DownloadSummary,
  formatCount,
  MAX_PDF_REGISTER_ROWS,
  type RegisterFormat,
} from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { downloadRequests } from '../../services/api/downloadRequests';
import { getErrorMessage } from '../../store';
import { RadioGroup } from '../form/RadioGroup';
import { Sheet } from '../overlay/Sheet';
import { DateRangeDownloadForm, type DownloadPreview } from './DateRangeDownloadForm';
import { useDownloadSubject } from './useDownloadSubject';

const FORMAT_OPTIONS = [
  { value: 'pdf', label: 'PDF', description: 'To print or send to a client' },
  { value: 'csv', label: 'CSV', description: 'To open in a spreadsheet' },
] as const;

interface DownloadRegisterSheetProps {
  projectId: string;
  scaffoldId?: string;
  isOpen: boolean;
  onClose: () => void;
}

function getRegisterPreview(
  { inspectionCount }: DownloadSummary,
  format: RegisterFormat,
): DownloadPreview {
  const title = formatCount(inspectionCount, 'inspection');
  if (inspectionCount === 0) {
    return {
      tone: 'neutral',
      title: 'No inspections',
      message: 'Inspections are included once they have synced.',
    };
  }
  if (format === 'pdf' && inspectionCount > MAX_PDF_REGISTER_ROWS) {
    const message = `${getErrorMessage({ code: 'TOO_MANY_INSPECTIONS' })} A CSV has no limit.`;
    return { tone: 'danger', title, message };
  }
  return { isDownloadable: true, title, message: 'One row for each, oldest first.' };
}

export function DownloadRegisterSheet({
  projectId,
  scaffoldId,
  isOpen,
  onClose,
}: DownloadRegisterSheetProps): ReactNode {
  const subject = useDownloadSubject(projectId, scaffoldId);
  const [format, setFormat] = useState<RegisterFormat>('pdf');
  return (
    <Sheet
      title="Download register"
      subtitle={subject.name}
      icon="document-text"
      isOpen={isOpen}
      onClose={onClose}
    >
      <DateRangeDownloadForm
        subjectUrl={subject.url}
        allDatesLabel={scaffoldId ? 'Whole history' : 'Whole project'}
        buttonLabel={`Download ${format.toUpperCase()}`}
        getPreview={(summary) => getRegisterPreview(summary, format)}
        createRequest={(range) => downloadRequests.getRegister(subject, range, format)}
        onDelivered={onClose}
      >
        <RadioGroup label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      </DateRangeDownloadForm>
    </Sheet>
  );
}
