import { useDistanceLabel } from '@/hooks/use-distance';
import { useRecord } from '@/hooks/use-records';
import { useSaveToggle } from '@/hooks/use-saved';
import { useScope } from '@/hooks/use-scope';
import { formatBearing, formatCount, formatTown, joinDetails } from '@/lib/format';
import { showFailure } from '@/lib/toast';
import { openDirections } from '@/services/device/hand-off';
import { usePosition } from '@/store/use-position';
import { getBearingDegrees } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { PersonRow, PersonRowById } from '../people/person-row';
import { Button } from '../ui/button';
import { Column } from '../ui/card';
import { Notice } from '../ui/notice';
import { OfflineBanner } from '../ui/offline-banner';
import { BottomBar } from '../ui/scroll-content';
import { Heading, Text } from '../ui/text';
import { CategoryLabel } from './category-label';
import { LocationSection } from './location-section';
import { PhotoCarousel, useCarouselHeight } from './photo-carousel';
import { PlaceHeader, usePlaceHeaderHeight } from './place-header';
import { VisitSection } from './visit-section';

function PlaceSummary({ place }: { place: Place }): ReactNode {
  const position = usePosition((state) => state.position);
  const distance = useDistanceLabel(place);
  const direction = position && `${distance} ${formatBearing(getBearingDegrees(position, place))}`;
  return (
    <YStack gap="$sm">
      <CategoryLabel
        category={place.category}
        details={joinDetails([formatTown(place), direction, formatCount(place.saveCount, 'save')])}
      />
      <Heading aria-level={1} variant="title">
        {place.title}
      </Heading>
      <Text variant="story" select="text">
        {place.story}
      </Text>
      <XStack flexWrap="wrap" gap="$sm" mt="$xs">
        {place.tags.map((tag) => (
          <View key={tag} bg="$surfaceMuted" rounded="$pill" px="$md" minH="$chip" maxW="100%" justify="center">
            <Text variant="label">{tag}</Text>
          </View>
        ))}
      </XStack>
    </YStack>
  );
}

function PlaceActions({ place }: { place: Place }): ReactNode {
  const { isSaved, toggleSaved } = useSaveToggle(place);
  return (
    <BottomBar flexDirection="row" flexWrap="wrap">
      <Button
        grow={1}
        variant="secondary"
        icon="bookmark"
        isIconFilled={isSaved}
        label={isSaved ? 'Saved' : 'Save'}
        onPress={toggleSaved}
      />
      <Button grow={1} icon="navigation" label="Directions" onPress={() => openDirections(place).catch(showFailure)} />
    </BottomBar>
  );
}

export function PlaceScreen({ place }: { place: Place }): ReactNode {
  const { ownPlaceChanges } = useScope();
  const isUnsent = useRecord(ownPlaceChanges, place.id)?.isSent === false;
  const photoEndOffset = useCarouselHeight() - usePlaceHeaderHeight();
  const [isPhotoScrolledOut, setIsPhotoScrolledOut] = useState(false);

  return (
    <View flex={1} bg="$background">
      <ScrollView
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsPhotoScrolledOut(nativeEvent.contentOffset.y > photoEndOffset)}
      >
        <Column>
          <PhotoCarousel place={place} />
          <YStack p="$lg" gap="$md">
            <Notice message={isUnsent ? 'Only you can see this version until it has been sent.' : null} />
            <Notice
              tone="warning"
              message={place.status === 'hidden' ? 'This place is under review, so others can’t see it.' : null}
            />
            <PlaceSummary place={place} />
            <PersonRowById
              userId={place.ownerId}
              freshness="live"
              fallback={place.owner && <PersonRow user={{ ...place.owner, id: place.ownerId }} />}
            />
            {place.status === 'published' && !isUnsent && <VisitSection place={place} />}
            {place.status === 'published' && <LocationSection place={place} />}
          </YStack>
        </Column>
      </ScrollView>
      <PlaceHeader place={place} isOpaque={isPhotoScrolledOut} />
      <Column>
        <OfflineBanner />
      </Column>
      <PlaceActions place={place} />
    </View>
  );
}
