import type { MapMarker } from '@/services/contracts/map-view';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { type MapMarker as NativeMarker, Marker } from 'react-native-maps';
import { toNativeLatLng } from './google-map-coordinates';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
/** A tracked marker is rasterized on every frame, so tracking stops this long after its content last changed. */
const REDRAW_WINDOW_MS = 500;

export function GoogleMapMarker({ marker }: { marker: MapMarker }): ReactNode {
  const markerRef = useRef<NativeMarker>(null);
  const [requestedRevision, setRequestedRevision] = useState(0);
  const [drawnRevision, setDrawnRevision] = useState<number | null>(null);

  useEffect(() => {
    // Android tracks only changes of layout, and a loaded image causes none.
    if (Platform.OS === 'android' && requestedRevision > 0) markerRef.current?.redraw();
    const timer = setTimeout(() => setDrawnRevision(requestedRevision), REDRAW_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [requestedRevision]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toNativeLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnRevision !== requestedRevision}
      accessibilityLabel={marker.accessibilityLabel}
      // A marker's press event would otherwise bubble to the map's `onPress`.
      stopPropagation
      onPress={marker.onPress}
    >
      {/* Android sizes the bitmap by the first native child, so that child must not be flattened. */}
      <View collapsable={false}>{marker.renderContent(() => setRequestedRevision((revision) => revision + 1))}</View>
    </Marker>
  );
}
