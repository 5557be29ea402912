import { MAX_PHOTOS_PER_INSPECTION, type Photo } from '@putlog/domain';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useConfirm } from '../../components/overlay/useConfirm';
import { PhotoGrid } from '../../components/photo/PhotoGrid';
import { useLocalPhotos } from '../../components/photo/useLocalPhotos';
import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePlatformServices } from '../../hooks/usePlatformServices';
import type { PhotoSource } from '../../platform/camera';
import { type Draft, removeDraftPhoto, useAppDispatch } from '../../store';
import { RADIUS } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';

const TILE_SIZE = 100;

const SOURCE_TILES: Record<PhotoSource, { label: string; icon: IconName }> = {
  camera: { label: 'Take photo', icon: 'camera-outline' },
  library: { label: 'Add photos', icon: 'images-outline' },
};

interface PhotosCardProps {
  draft: Draft;
  isCapturing: boolean;
  onCapture: (source: PhotoSource) => void;
}

export function PhotosCard({ draft, isCapturing, onCapture }: PhotosCardProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { photoCapture } = usePlatformServices();
  const photos = useLocalPhotos(draft.photos);
  const isFull = photos.length >= MAX_PHOTOS_PER_INSPECTION;

  const [removePhoto] = useAsyncAction(async (photo: Photo, photoNumber: number) => {
    const isConfirmed = await confirm({
      icon: 'trash',
      tone: 'danger',
      title: `Remove photo ${photoNumber}?`,
      message: 'It will not be saved with this inspection.',
      confirmLabel: 'Remove photo',
    });
    if (isConfirmed) await dispatch(removeDraftPhoto(draft.scaffoldId, photo.id));
  });

  return (
    <Card
      icon="camera"
      title="Photos"
      titleDetail={`${photos.length} of ${MAX_PHOTOS_PER_INSPECTION}`}
    >
      <PhotoGrid photos={photos} thumbnailSize={TILE_SIZE} onRemove={removePhoto}>
        {!isFull &&
          photoCapture.sources.map((source) => (
            <Touchable
              key={source}
              aria-busy={isCapturing}
              onPress={isCapturing ? undefined : () => onCapture(source)}
              style={styles.sourceTile}
            >
              {isCapturing ? (
                <ActivityIndicator aria-hidden />
              ) : (
                <Icon name={SOURCE_TILES[source].icon} tone="primary" size={26} />
              )}
              <Text variant="badge" tone="primary" isCentered>
                {SOURCE_TILES[source].label}
              </Text>
            </Touchable>
          ))}
      </PhotoGrid>
      {isFull && (
        <Text
          variant="small"
          tone="neutral"
        >{`An inspection holds ${MAX_PHOTOS_PER_INSPECTION} photos. Remove one to add another.`}</Text>
      )}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  sourceTile: {
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary.text,
  },
}));
