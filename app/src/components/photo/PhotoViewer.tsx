import { formatDateTime, type Photo } from '@putlog/domain';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { selectTimeContext, useAppSelector } from '../../store';
import { FIXED_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { PhotoImage } from './PhotoImage';

const ZOOM_FACTOR = 2.5;
const MIN_SWIPE_DISTANCE = 50;

interface PhotoViewerProps {
  photos: readonly Photo[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const timeContext = useAppSelector(selectTimeContext);
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const swipeStartX = useRef(0);
  const photo = photos[index];

  function showAdjacentPhoto(step: number): void {
    setIndex((index + step + photos.length) % photos.length);
    setIsZoomed(false);
  }

  const zoomedSize = Math.min(width, height) * ZOOM_FACTOR;
  const image = (
    <PhotoImage
      uri={photo?.url ?? ''}
      resizeMode="contain"
      fallback={
        <Text color={FIXED_COLORS.white} isCentered>
          This photo cannot be shown. Check your connection.
        </Text>
      }
    />
  );
  return (
    <View
      style={[
        styles.viewer,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingHorizontal: Math.max(insets.left, insets.right),
        },
      ]}
    >
      <Row gap="sm" style={styles.bar}>
        <Button label="Close" icon="close" isIconOnly variant="inverted" onPress={onClose} />
        <Column flex={1} align="center" aria-live="polite">
          <Text
            variant="heading"
            headingLevel={2}
            color={FIXED_COLORS.white}
          >{`Photo ${index + 1} of ${photos.length}`}</Text>
          <Text variant="small" color={FIXED_COLORS.headerSecondaryText}>
            {photo && formatDateTime(photo.takenAt, timeContext)}
          </Text>
        </Column>
        <Button
          label={isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={isZoomed ? 'contract' : 'expand'}
          isIconOnly
          variant="inverted"
          onPress={() => setIsZoomed(!isZoomed)}
        />
      </Row>
      {isZoomed ? (
        <ScrollView contentContainerStyle={styles.zoomedContent}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.zoomedContent}>
            <View style={{ width: zoomedSize, height: zoomedSize }}>{image}</View>
          </ScrollView>
        </ScrollView>
      ) : (
        <Column
          flex={1}
          justify="center"
          onStartShouldSetResponder={() => true}
          onResponderGrant={({ nativeEvent }) => {
            swipeStartX.current = nativeEvent.pageX;
          }}
          onResponderRelease={({ nativeEvent }) => {
            const distance = swipeStartX.current - nativeEvent.pageX;
            if (Math.abs(distance) >= MIN_SWIPE_DISTANCE) showAdjacentPhoto(Math.sign(distance));
          }}
        >
          {image}
        </Column>
      )}
      {photos.length > 1 && (
        <Row gap="md" justify="center" style={styles.bar}>
          <Button
            label="Previous photo"
            icon="chevron-back"
            isIconOnly
            variant="overlay"
            size="large"
            isRepeatable
            onPress={() => showAdjacentPhoto(-1)}
          />
          <Button
            label="Next photo"
            icon="chevron-forward"
            isIconOnly
            variant="overlay"
            size="large"
            isRepeatable
            onPress={() => showAdjacentPhoto(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: FIXED_COLORS.black },
  bar: { padding: SPACING.md },
  zoomedContent: { flexGrow: 1, justifyContent: 'center' },
});
