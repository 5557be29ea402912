import type { Photo } from '@putlog/domain';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { FIXED_COLORS } from '../../theme/colors';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme/tokens';
import { createStylesHook } from '../../theme/useTheme';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoImage } from './PhotoImage';
import { PhotoViewerOverlay } from './PhotoViewerOverlay';

interface PhotoGridProps {
  photos: readonly Photo[];
  thumbnailSize: number;
  onRemove?: (photo: Photo, photoNumber: number) => void;
  /** Tiles shown before the photos. */
  children?: ReactNode;
}

/** Thumbnails that open the photo viewer. */
export function PhotoGrid({
  photos,
  thumbnailSize,
  onRemove,
  children,
}: PhotoGridProps): ReactNode {
  const styles = useStyles();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const closeViewer = (): void => setOpenIndex(null);
  return (
    <Row gap="sm" isWrapping>
      {children}
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <Touchable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setOpenIndex(index)}
            style={[styles.thumbnail, { width: thumbnailSize, height: thumbnailSize }]}
          >
            <PhotoImage
              uri={photo.thumbnailUrl}
              resizeMode="cover"
              fallback={<Icon name="image-outline" />}
            />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo, index + 1)}
              style={styles.removeTarget}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={18} color={FIXED_COLORS.white} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewerOverlay photos={photos} initialIndex={openIndex} onClose={closeViewer} />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.md,
    backgroundColor: colors.neutral.tint,
  },
  removeTarget: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    width: TOUCH_TARGET.regular,
    height: TOUCH_TARGET.regular,
    alignItems: 'flex-end',
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  removeIcon: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
}));
