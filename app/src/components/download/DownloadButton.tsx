import type { ReactNode } from 'react';
import type { FileRequest } from '../../services/api/downloadRequests';
import { getErrorMessage, selectIsOnline, useAppSelector } from '../../store';
import { useToast } from '../overlay/useToast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { DownloadProgressRow } from './DownloadProgressRow';
import { useDownload } from './useDownload';

interface DownloadButtonProps {
  label: string;
  /** Null disables the button. */
  request: FileRequest | null;
  onDelivered?: () => void;
}

/** A button with its offline notice, progress and failure above it. */
export function DownloadButton({ label, request, onDelivered }: DownloadButtonProps): ReactNode {
  const isOnline = useAppSelector(selectIsOnline);
  const showToast = useToast();
  const { progress, failure, startDownload, cancelDownload } = useDownload(() => {
    showToast('Download complete');
    onDelivered?.();
  });
  return (
    <Column gap="sm">
      {progress && <DownloadProgressRow progress={progress} onCancel={cancelDownload} />}
      {failure && (
        <Banner tone="danger" title="Nothing was downloaded" message={getErrorMessage(failure)} />
      )}
      {!isOnline && !progress && !failure && (
        <Banner icon="cloud-offline" title="You are offline. Connect to download." />
      )}
      <Button
        label={label}
        icon="download-outline"
        isLoading={progress !== undefined}
        isDisabled={request === null}
        onPress={() => void (request && startDownload(request))}
      />
    </Column>
  );
}
