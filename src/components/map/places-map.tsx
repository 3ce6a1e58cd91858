import { getFitSize, useMapViewport } from '@/hooks/use-map-viewport';
import { SIZE } from '@/tamagui.config';
import { type Bounds, containsPoint, getEnclosingBounds } from '@domain/geo/bounds';
import { fitCamera, ZOOM_LEVELS } from '@domain/geo/camera';
import { createPinItem } from '@domain/map/map-items';
import { createPin } from '@domain/map/pin';
import type { Place } from '@domain/schemas/place';
import { View } from '@tamagui/core';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PlaceRow } from '../place/place-row';
import { List } from '../ui/list';
import { LayerButton } from './layer-button';
import { MapCanvas } from './map-canvas';
import { PlaceListSheet } from './place-list-sheet';
import { PreviewCard } from './preview-card';
import { usePlaceMarkers } from './use-place-markers';

/** A map of a fixed, non-empty set of places: a collection's or a contributor's. */
export function PlacesMap({ places }: { places: Place[] }): ReactNode {
  const insets = useSafeAreaInsets();
  const fitSize = getFitSize(useWindowDimensions());
  const viewport = useMapViewport(fitCamera(getEnclosingBounds(places), fitSize, ZOOM_LEVELS.street));
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [spot, setSpot] = useState<Bounds | null>(null);
  const pins = places.map(createPin);

  function selectPlace(placeId: string | null): void {
    setSpot(null);
    setSelectedId(placeId);
  }

  const markers = usePlaceMarkers({
    viewport,
    items: pins.map(createPinItem),
    standalonePins: pins.filter((pin) => pin.id === selectedId),
    selectedId,
    onSelectPin: (pin) => selectPlace(pin.id),
    onOpenSpot: setSpot,
  });

  return (
    <View flex={1}>
      <MapCanvas
        viewport={viewport}
        markers={markers}
        padding={{ top: 0, bottom: insets.bottom }}
        onPress={() => selectPlace(null)}
      />
      <View position="absolute" t="$md" r="$md">
        <LayerButton />
      </View>
      {selectedId && !spot && (
        <View
          position="absolute"
          b={insets.bottom + SIZE.mapLogo}
          l="$md"
          r="$md"
          items="center"
          pointerEvents="box-none"
        >
          <PreviewCard placeId={selectedId} />
        </View>
      )}
      <PlaceListSheet isOpen={spot !== null} title="On this spot" onClose={() => setSpot(null)}>
        {spot && (
          <List
            source={{ items: places.filter((place) => containsPoint(spot, place)) }}
            renderItem={(place) => <PlaceRow place={place} />}
            empty={null}
          />
        )}
      </PlaceListSheet>
    </View>
  );
}
