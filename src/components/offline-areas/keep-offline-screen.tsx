import { useLastCamera } from '@/hooks/use-last-camera';
import { useMapViewport } from '@/hooks/use-map-viewport';
import { useScope } from '@/hooks/use-scope';
import { describeFailure, FAILURE_MESSAGES } from '@/lib/failure-messages';
import { formatBytes, formatCoordinates, formatCount, formatTown } from '@/lib/format';
import { openTab } from '@/lib/navigation';
import { countPlacesInBounds } from '@/services/api/places-by-location';
import { getTownIndex } from '@/services/towns';
import { assertOnline } from '@/store/core/connectivity';
import { type ViewportSize, ZOOM_LEVELS } from '@domain/geo/camera';
import { MAX_OFFLINE_AREA_PLACES } from '@domain/limits';
import { latLngSchema } from '@domain/schemas/fields';
import { View } from '@tamagui/core';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { mapValues, upperFirst } from 'lodash-es';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Button } from '../ui/button';
import { Notice } from '../ui/notice';
import { Screen } from '../ui/screen';
import { BottomBar } from '../ui/scroll-content';
import { Heading, Text } from '../ui/text';
import { AreaPreviewMap } from './area-preview-map';

/** A typical small cover plus the stored record. */
const ESTIMATED_BYTES_PER_PLACE = 45_000;

const linkedCameraSchema = latLngSchema.extend({ zoom: z.number().min(0).max(ZOOM_LEVELS.max) });

export function KeepOfflineScreen(): ReactNode {
  const { services, offlineAreas, connectivity, userId } = useScope();
  const linkedCamera = linkedCameraSchema.safeParse(mapValues(useLocalSearchParams(), Number)).data;
  const lastCamera = useLastCamera();
  const [mapSize, setMapSize] = useState<ViewportSize>();
  const viewport = useMapViewport(linkedCamera ?? lastCamera, mapSize);
  const { bounds, camera } = viewport;
  const [hasStarted, setHasStarted] = useState(false);
  const {
    data: placeCount,
    error,
    refetch,
  } = useQuery({
    queryKey: [userId, 'area-count', bounds],
    queryFn() {
      assertOnline(connectivity);
      return countPlacesInBounds(services.firebase, bounds);
    },
  });
  const isTooLarge = placeCount !== undefined && placeCount > MAX_OFFLINE_AREA_PLACES;

  function describeArea(): string {
    if (placeCount === undefined) return error ? 'Couldn’t count the places' : 'Counting places…';
    if (placeCount === 0) return 'No places here yet';
    return `${formatCount(placeCount, 'place')} · about ${formatBytes(placeCount * ESTIMATED_BYTES_PER_PLACE)}`;
  }

  function startDownload(): void {
    const name = upperFirst(formatTown(getTownIndex().findLocality(camera))) || formatCoordinates(camera);
    setHasStarted(true);
    void offlineAreas.addArea({ name, bounds });
    openTab('/saved?view=offline');
  }

  return (
    <Screen title="Keep this area offline">
      <View
        flex={1}
        mx="$md"
        rounded="$lg"
        overflow="hidden"
        borderWidth={2}
        borderColor="$accent"
        onLayout={({ nativeEvent }) => setMapSize(nativeEvent.layout)}
      >
        <AreaPreviewMap viewport={viewport} />
      </View>
      <BottomBar pt="$md">
        <Heading aria-live="polite">{describeArea()}</Heading>
        <Text variant="muted">
          Stories and cover photos are kept. The streets are not included, so each place gives its distance and compass
          direction.
        </Text>
        <Notice tone="warning" message={isTooLarge ? FAILURE_MESSAGES.area_too_large : null} />
        <Notice tone="error" message={error && describeFailure(error)} />
        {error ? (
          <Button label="Retry" onPress={() => refetch()} />
        ) : (
          <Button
            icon="download"
            label="Download"
            disabled={!placeCount || isTooLarge || hasStarted}
            onPress={startDownload}
          />
        )}
      </BottomBar>
    </Screen>
  );
}
