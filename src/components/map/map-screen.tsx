import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useMainViewport } from '@/hooks/use-main-viewport';
import { useMapItems } from '@/hooks/use-map-items';
import { useRecord } from '@/hooks/use-records';
import { useBlockedIds } from '@/hooks/use-relations';
import { useScope } from '@/hooks/use-scope';
import { useTabBarInset } from '@/hooks/use-tab-bar-inset';
import { SIZE, SPACE } from '@/tamagui.config';
import { createPin } from '@domain/map/pin';
import { View } from '@tamagui/core';
import { YStack } from '@tamagui/stacks';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Column } from '../ui/card';
import { OfflineBanner } from '../ui/offline-banner';
import { FilterChips } from './filter-chips';
import { ListButtons } from './list-buttons';
import { MapCanvas } from './map-canvas';
import { MapListSheet } from './map-list-sheet';
import { MapPrompt } from './map-prompt';
import { MapSideButtons } from './map-side-buttons';
import { LIST_SHEET_DETENTS } from './place-list-sheet';
import { PreviewCard, usePreviewCardHeight } from './preview-card';
import { SearchPill } from './search-pill';
import { TipBubble } from './tip-bubble';
import { usePlaceMarkers } from './use-place-markers';

/** The search pill and the chips. */
const TOP_CONTROLS_HEIGHT = 2 * (SIZE.touch + SPACE.md);

export function MapScreen(): ReactNode {
  const { mapSelection, caches } = useScope();
  const { filter, placeId, list } = useStore(mapSelection);
  const insets = useSafeAreaInsets();
  const tabBarInset = useTabBarInset();
  const sheetHeight = Math.round(useWindowDimensions().height * LIST_SHEET_DETENTS[0]);
  const cardHeight = usePreviewCardHeight();
  const viewport = useMainViewport();
  const content = useMapItems(viewport.bounds, filter);

  const selectedPlace = useRecord(caches.places, placeId ?? '');
  const selectedId = useBlockedIds().has(selectedPlace?.ownerId ?? '') ? null : placeId;
  const clearSelection = (): void => mapSelection.setState({ placeId: null });
  useHardwareBack(selectedId ? clearSelection : null);

  const markers = usePlaceMarkers({
    viewport,
    items: content.items,
    standalonePins: selectedId && selectedPlace ? [...content.ownPins, createPin(selectedPlace)] : content.ownPins,
    selectedId,
    onSelectPin: ({ id, lat, lng }) =>
      mapSelection.setState({ placeId: id, list: null, requestedCamera: { ...viewport.camera, lat, lng } }),
    onOpenSpot: (bounds) => mapSelection.setState({ placeId: null, list: { kind: 'spot', bounds } }),
  });

  const bottomControlsHeight = tabBarInset + (selectedId ? cardHeight + SPACE.md : 0);
  const bottomPadding = list ? sheetHeight + insets.bottom : bottomControlsHeight;

  return (
    <View flex={1} bg="$background">
      <MapCanvas
        viewport={viewport}
        markers={markers}
        padding={{ top: insets.top + TOP_CONTROLS_HEIGHT, bottom: bottomPadding }}
        onPress={clearSelection}
      />
      <View
        position="absolute"
        t={insets.top + SPACE.md}
        b={bottomPadding}
        l={insets.left}
        r={insets.right}
        pointerEvents="box-none"
      >
        <Column flex={1} pointerEvents="box-none">
          <SearchPill />
          <FilterChips filter={filter} onChange={(next) => mapSelection.setState({ filter: next, placeId: null })} />
          <OfflineBanner />
          <View flex={1} mx="$md" pr={SIZE.touch + SPACE.md} pointerEvents="box-none">
            <TipBubble isHidden={selectedId !== null || list !== null} />
            <MapSideButtons viewport={viewport} items={content.items} hasSelection={selectedId !== null} />
          </View>
        </Column>
      </View>
      {!list && (
        <YStack
          position="absolute"
          b={tabBarInset + (selectedId ? SPACE.md : SIZE.mapLogo)}
          l="$md"
          r="$md"
          gap="$sm"
          items="center"
          pointerEvents="box-none"
        >
          {selectedId ? (
            <PreviewCard placeId={selectedId} />
          ) : (
            <>
              <MapPrompt content={content} hasMarkers={markers.length > 0} />
              <ListButtons camera={viewport.camera} />
            </>
          )}
        </YStack>
      )}
      <MapListSheet list={list} filter={filter} />
    </View>
  );
}
