import { usePlacePhotos } from '@/hooks/use-place';
import { goBack } from '@/lib/navigation';
import { SPACE } from '@/tamagui.config';
import type { Place, PlaceImage } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { clamp, toInteger } from 'lodash-es';
import { type ReactNode, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../ui/icon-button';
import { ImageLayer } from '../ui/image-layer';
import { PhotoBadge } from './photo-badge';

interface PhotoGalleryProps {
  photos: PlaceImage[];
  title: string;
  /** Read once, at mount. */
  initialIndex: number;
}

function PhotoGallery({ photos, title, initialIndex }: PhotoGalleryProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();

  return (
    <View flex={1} bg="$black">
      <StatusBar style="light" />
      <Gallery
        ref={galleryRef}
        data={photos}
        initialIndex={initialIndex}
        keyExtractor={(photo) => photo.url}
        onIndexChange={setIndex}
        renderItem={(photo) => (
          <View role="img" aria-label={title} {...fitContainer(photo.width / photo.height, window)}>
            <ImageLayer source={photo.thumbnailUrl} />
            <ImageLayer source={photo.url} />
          </View>
        )}
      />
      <IconButton
        isFloating
        icon="x"
        label="Close photos"
        position="absolute"
        t={insets.top + SPACE.md}
        l="$md"
        onPress={goBack}
      />
      {photos.length > 1 && (
        <XStack position="absolute" b={insets.bottom + SPACE.lg} self="center" items="center" gap="$md">
          <IconButton
            isFloating
            icon="chevron-left"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => galleryRef.current?.setIndex(index - 1)}
          />
          <PhotoBadge position="relative" label={`${index + 1} / ${photos.length}`} />
          <IconButton
            isFloating
            icon="chevron-right"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => galleryRef.current?.setIndex(index + 1)}
          />
        </XStack>
      )}
    </View>
  );
}

export function PhotoViewer({ place }: { place: Place }): ReactNode {
  const { photos } = usePlacePhotos(place);
  const parameters = useLocalSearchParams<{ index?: string }>();
  const initialIndex = clamp(toInteger(parameters.index), 0, photos.length - 1);
  // `photos` is only the cover until the list has loaded, so the gallery is mounted again then.
  return <PhotoGallery key={photos.length} photos={photos} title={place.title} initialIndex={initialIndex} />;
}
