import type { ReactNode } from 'react';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { formatFileSize } from './formatFileSize';
import type { DownloadProgress } from './useDownload';

interface DownloadProgressRowProps {
  progress: DownloadProgress;
  onCancel: () => void;
}

function formatProgress({ receivedBytes, totalBytes }: DownloadProgress): string {
  if (receivedBytes === 0) return 'Preparing the file…';
  const total = totalBytes ? ` of ${formatFileSize(totalBytes)}` : '';
  return `Downloading… ${formatFileSize(receivedBytes)}${total}`;
}

export function DownloadProgressRow({ progress, onCancel }: DownloadProgressRowProps): ReactNode {
  const { receivedBytes, totalBytes } = progress;
  return (
    <Row gap="md">
      <Column flex={1} gap="sm">
        <Text variant="label">{formatProgress(progress)}</Text>
        {totalBytes !== null && (
          <ProgressBar
            accessibilityLabel="Download progress"
            fraction={receivedBytes / totalBytes}
          />
        )}
      </Column>
      <Button
        label="Cancel"
        accessibilityLabel="Cancel download"
        variant="text"
        onPress={onCancel}
      />
    </Row>
  );
}
