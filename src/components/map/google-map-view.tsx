import type { MapLayer, MapMarker, MapViewProps } from '@/services/contracts/map-view';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import { type LatLng, wrapLongitude } from '@domain/geo/point';
import { type ReactNode, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMapView, {
  type Camera as NativeCamera,
  type LatLng as NativeLatLng,
  type MapType,
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
} from 'react-native-maps';
import { GOOGLE_MAP_STYLES } from './google-map-styles';

const MAP_TYPES: Record<MapLayer, MapType> = { map: 'standard', satellite: 'hybrid', terrain: 'terrain' };
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const PATH_STYLE = { strokeWidth: 3, lineDashPattern: [8, 8] };
/** A tracked marker is rasterized on every frame, so tracking stops this long after its content last changed. */
const REDRAW_WINDOW_MS = 500;

function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

function toNativeCamera(camera: Camera): NativeCamera {
  return { center: toNativeLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

function GoogleMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [requestedRevision, setRequestedRevision] = useState(1);
  const [drawnRevision, setDrawnRevision] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnRevision(requestedRevision), REDRAW_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [requestedRevision]);

  return (
    <Marker
      coordinate={toNativeLatLng(marker)}
      anchor={CENTER_ANCHOR}
      zIndex={marker.zIndex}
      tracksViewChanges={drawnRevision < requestedRevision}
      accessibilityLabel={marker.accessibilityLabel}
      stopPropagation
      onPress={marker.onPress}
    >
      <View collapsable={false}>{marker.renderContent(() => setRequestedRevision((revision) => revision + 1))}</View>
    </Marker>
  );
}

/** The map view of phones. Only entry points import it, because react-native-maps cannot load in a browser. */
export function GoogleMapView(props: MapViewProps): ReactNode {
  const { ref, initialCamera, layer, colorScheme, padding, markers, path, onCameraIdle, onPress } = props;
  const mapRef = useRef<NativeMapView>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera(camera, durationMs) {
        if (durationMs > 0) mapRef.current?.animateCamera(toNativeCamera(camera), { duration: durationMs });
        else mapRef.current?.setCamera(toNativeCamera(camera));
      },
    }),
    [],
  );

  async function reportCamera(): Promise<void> {
    const camera = await mapRef.current?.getCamera();
    if (camera?.zoom === undefined) return;
    onCameraIdle({ lat: camera.center.latitude, lng: wrapLongitude(camera.center.longitude), zoom: camera.zoom });
  }

  return (
    <NativeMapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toNativeCamera(initialCamera)}
      mapType={MAP_TYPES[layer]}
      customMapStyle={GOOGLE_MAP_STYLES[colorScheme]}
      mapPadding={{ ...padding, left: 0, right: 0 }}
      maxZoomLevel={ZOOM_LEVELS.max}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => {
        // Android also reports a tap on a marker as a tap on the map.
        if (nativeEvent.action === 'marker-press') return;
        onPress?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
      }}
    >
      {path && <Polyline coordinates={path.points.map(toNativeLatLng)} strokeColor={path.color} {...PATH_STYLE} />}
      {markers.map((marker) => (
        <GoogleMarker key={marker.key} marker={marker} />
      ))}
    </NativeMapView>
  );
}
