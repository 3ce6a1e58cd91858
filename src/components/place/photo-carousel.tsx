import { usePlacePhotos } from '@/hooks/use-place';
import { SIZE } from '@/tamagui.config';
import type { Place } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Pressable } from '../ui/pressable';
import { PhotoBadge } from './photo-badge';
import { PlacePhoto } from './place-photo';

const HEIGHT_FRACTION = 0.42;

export function useCarouselHeight(): number {
  return useWindowDimensions().height * HEIGHT_FRACTION;
}

export function PhotoCarousel({ place }: { place: Place }): ReactNode {
  const { photos } = usePlacePhotos(place);
  const width = Math.min(useWindowDimensions().width, SIZE.content);
  const height = useCarouselHeight();
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setCurrentIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.url}
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => router.navigate(`/place/${place.id}/photos?index=${index}`)}
          >
            <PlacePhoto
              source={photo.thumbnailUrl}
              fullSource={index <= currentIndex + 1 ? photo.url : undefined}
              category={place.category}
              width={width}
              height={height}
            />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <PhotoBadge label={`${Math.min(currentIndex + 1, photos.length)} / ${photos.length}`} r="$md" b="$md" />
      )}
    </View>
  );
}
