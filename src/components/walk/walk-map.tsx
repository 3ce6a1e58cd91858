import { useMapViewport } from '@/hooks/use-map-viewport';
import { openPlace } from '@/lib/navigation';
import type { MapMarker } from '@/services/contracts/map-view';
import { RADIUS, SIZE } from '@/tamagui.config';
import { getEnclosingBounds } from '@domain/geo/bounds';
import { fitCamera, ZOOM_LEVELS } from '@domain/geo/camera';
import { pickLatLng } from '@domain/geo/point';
import type { Place } from '@domain/schemas/place';
import type { Walk } from '@domain/schemas/saved';
import { View } from '@tamagui/core';
import { compact } from 'lodash-es';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { MapCanvas } from '../map/map-canvas';
import { StopMarker } from '../map/marker-views';

const HEIGHT_FRACTION = 0.42;
/** The list's rounded top overlaps the map by this much. */
const MAP_PADDING = { top: 0, bottom: RADIUS.xl };
const FIT_MARGIN = 2 * SIZE.touch + RADIUS.xl;

export function WalkMap({ walk, stops }: { walk: Walk; stops: Place[] }): ReactNode {
  const window = useWindowDimensions();
  const height = window.height * HEIGHT_FRACTION;
  const points = compact([walk.start, ...stops]).map(pickLatLng);
  const fitSize = { width: Math.min(window.width, SIZE.content) - FIT_MARGIN, height: height - FIT_MARGIN };
  const viewport = useMapViewport(fitCamera(getEnclosingBounds(points), fitSize, ZOOM_LEVELS.building));

  const markers = stops.map((stop, index): MapMarker => {
    const isDone = walk.completedPlaceIds.includes(stop.id);
    return {
      ...pickLatLng(stop),
      key: [stop.id, index, isDone].join(),
      accessibilityLabel: `Stop ${index + 1}: ${stop.title}`,
      zIndex: stops.length - index,
      renderContent: () => <StopMarker stopNumber={index + 1} isDone={isDone} />,
      onPress: () => openPlace(stop.id),
    };
  });

  return (
    <View height={height} mb={-RADIUS.xl}>
      <MapCanvas viewport={viewport} markers={markers} pathPoints={points} padding={MAP_PADDING} />
    </View>
  );
}
