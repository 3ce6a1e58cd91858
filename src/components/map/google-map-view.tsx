import type { MapLayer, MapViewProps } from '@/services/contracts/map-view';
import { ZOOM_LEVELS } from '@domain/geo/camera';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet } from 'react-native';
import NativeMapView, {
  type MapPressEvent,
  type MapType,
  type PoiClickEvent,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { createCameraController } from './google-map-camera';
import { fromNativeLatLng, toNativeCamera, toNativeLatLng } from './google-map-coordinates';
import { GoogleMapMarker } from './google-map-marker';
import { GOOGLE_MAP_STYLES } from './google-map-styles';

const MAP_TYPES: Record<MapLayer, MapType> = { map: 'standard', satellite: 'hybrid', terrain: 'terrain' };
const PATH_WIDTH = 3;
const DASH_PIXELS = PixelRatio.getPixelSizeForLayoutSize(6);
/** iOS measures a pattern in meters and allocates every dash, which a long path cannot afford. Its line is solid. */
const PATH_DASH_PATTERN = Platform.select({ android: [DASH_PIXELS, DASH_PIXELS] });

/** The map view of phones. Only entry points import it, because react-native-maps cannot load in a browser. */
export function GoogleMapView(props: MapViewProps): ReactNode {
  const { ref, initialCamera, layer, colorScheme, padding, markers, path, onCameraIdle, onPress } = props;
  const mapRef = useRef<NativeMapView>(null);
  const [cameraController] = useState(createCameraController);
  useImperativeHandle(ref, () => cameraController, [cameraController]);

  async function reportCamera(isGesture = false): Promise<void> {
    const camera = await cameraController.handleIdle(isGesture);
    if (camera) onCameraIdle(camera);
  }

  function reportPress({ nativeEvent }: MapPressEvent | PoiClickEvent): void {
    onPress?.(fromNativeLatLng(nativeEvent.coordinate));
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      mapType={MAP_TYPES[layer]}
      // Android reads this once, so the base scheme is fixed and the custom style alone makes the map dark.
      userInterfaceStyle="light"
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      maxZoomLevel={ZOOM_LEVELS.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => cameraController.attachMap(mapRef.current)}
      onRegionChangeComplete={(_region, { isGesture }) => reportCamera(isGesture)}
      onPress={reportPress}
      // A tap on one of Google's own labels raises only this event.
      onPoiClick={reportPress}
    >
      {path && (
        <Polyline
          coordinates={path.points.map(toNativeLatLng)}
          strokeColor={path.color}
          strokeWidth={PATH_WIDTH}
          lineDashPattern={PATH_DASH_PATTERN}
        />
      )}
      {markers.map((marker) => (
        <GoogleMapMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}
