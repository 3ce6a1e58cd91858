import { useColors, useColorScheme } from '@/hooks/use-color-scheme';
import type { MapViewport } from '@/hooks/use-map-viewport';
import { useScope } from '@/hooks/use-scope';
import type { MapMarker, MapPadding } from '@/services/contracts/map-view';
import { usePosition } from '@/store/use-position';
import { usePreferences } from '@/store/use-preferences';
import type { LatLng } from '@domain/geo/point';
import { View } from '@tamagui/core';
import type { ReactNode } from 'react';
import { PositionMarker } from './marker-views';

interface MapCanvasProps {
  viewport: MapViewport;
  markers?: MapMarker[];
  padding?: MapPadding;
  pathPoints?: LatLng[];
  onPress?(point: LatLng): void;
}

const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

function createPositionMarker(position: LatLng): MapMarker {
  return {
    ...position,
    key: 'position',
    accessibilityLabel: 'You are here',
    zIndex: 0,
    renderContent: () => <PositionMarker />,
  };
}

/** The entry point's map view with the app's theme, the chosen layer and the device's position. It fills its parent. */
export function MapCanvas({
  viewport,
  markers = [],
  padding = NO_PADDING,
  pathPoints,
  onPress,
}: MapCanvasProps): ReactNode {
  const { MapView } = useScope().services;
  const { initialCamera, setMapHandle, setCamera } = viewport;
  const layer = usePreferences((state) => state.mapLayer);
  const position = usePosition((state) => state.position);
  const colorScheme = useColorScheme();
  const { accent } = useColors();
  return (
    <View position="absolute" inset={0} z={0}>
      <MapView
        ref={setMapHandle}
        initialCamera={initialCamera}
        layer={layer}
        colorScheme={colorScheme}
        padding={padding}
        markers={position ? [createPositionMarker(position), ...markers] : markers}
        path={pathPoints && { points: pathPoints, color: accent }}
        onCameraIdle={setCamera}
        onPress={onPress}
      />
    </View>
  );
}
