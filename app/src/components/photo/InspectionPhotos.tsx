import type { Inspection } from '@putlog/domain';
import type { ReactNode } from 'react';
import type { QueueItem } from '../../store';
import { PhotoGrid } from './PhotoGrid';
import { useLocalPhotos } from './useLocalPhotos';

interface InspectionPhotosProps {
  inspection: Inspection;
  queueItem: QueueItem | undefined;
  thumbnailSize: number;
}

/** The photos that the server has, followed by those still on this device. */
export function InspectionPhotos({
  inspection,
  queueItem,
  thumbnailSize,
}: InspectionPhotosProps): ReactNode {
  const localPhotos = useLocalPhotos(queueItem?.photos).filter(
    ({ id }) => !inspection.photos.some((photo) => photo.id === id),
  );
  const photos = [...inspection.photos, ...localPhotos];
  return photos.length > 0 && <PhotoGrid photos={photos} thumbnailSize={thumbnailSize} />;
}
