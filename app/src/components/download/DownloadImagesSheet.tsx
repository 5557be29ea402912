import { type DownloadSummary, formatCount, MAX_PHOTOS_PER_DOWNLOAD } from '@putlog/domain';
import type { ReactNode } from 'react';
import { downloadRequests } from '../../services/api/downloadRequests';
import { getErrorMessage } from '../../store';
import { Sheet } from '../overlay/Sheet';
import { DateRangeDownloadForm, type DownloadPreview } from './DateRangeDownloadForm';
import { formatFileSize } from './formatFileSize';
import { useDownloadSubject } from './useDownloadSubject';

interface DownloadImagesSheetProps {
  projectId: string;
  isOpen: boolean;
  onClose: () => void;
}

function getArchivePreview({ photoCount, photoByteCount }: DownloadSummary): DownloadPreview {
  const title = formatCount(photoCount, 'photo');
  if (photoCount === 0) {
    return {
      tone: 'neutral',
      title: 'No photos',
      message: 'Inspection photos are included once they have synced.',
    };
  }
  if (photoCount > MAX_PHOTOS_PER_DOWNLOAD) {
    return { tone: 'danger', title, message: getErrorMessage({ code: 'TOO_MANY_PHOTOS' }) };
  }
  return {
    isDownloadable: true,
    title,
    message: `One zip file of about ${formatFileSize(photoByteCount)}.`,
  };
}

export function DownloadImagesSheet({
  projectId,
  isOpen,
  onClose,
}: DownloadImagesSheetProps): ReactNode {
  const subject = useDownloadSubject(projectId);
  return (
    <Sheet
      title="Download images"
      subtitle={subject.name}
      icon="images"
      isOpen={isOpen}
      onClose={onClose}
    >
      <DateRangeDownloadForm
        subjectUrl={subject.url}
        allDatesLabel="Whole project"
        buttonLabel="Download zip"
        getPreview={getArchivePreview}
        createRequest={(range) => downloadRequests.getPhotoArchive(subject, range)}
        onDelivered={onClose}
      />
    </Sheet>
  );
}
