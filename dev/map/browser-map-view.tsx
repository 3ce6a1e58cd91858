import 'maplibre-gl/dist/maplibre-gl.css';
import type { MapViewProps } from '@/services/contracts/map-view';
import type { Camera } from '@domain/geo/camera';
import type { LatLng } from '@domain/geo/point';
import { useMemoizedFn } from 'ahooks';
import type { Map as MapLibreMap } from 'maplibre-gl';
import {
  type ComponentType,
  type CSSProperties,
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { BrowserMarker } from './browser-marker';
import { MapAttribution } from './map-attribution';
import { MapController } from './map-controller';
import { MAP_PALETTES } from './map-palettes';
import { createMapStyle } from './map-style';

/** `isolation` keeps the z-index of markers from lifting them above controls that float over the map. */
const FILL_STYLE: CSSProperties = { position: 'absolute', inset: 0, isolation: 'isolate' };

function BrowserMapView({ ref, devServerOrigin, ...props }: MapViewProps & { devServerOrigin: string }): ReactNode {
  const { initialCamera, layer, colorScheme, padding, markers, path } = props;
  const palette = MAP_PALETTES[layer][colorScheme];
  const controllerRef = useRef<MapController>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const [idleCamera, setIdleCamera] = useState(initialCamera);

  const onPress = useMemoizedFn((point: LatLng): void => props.onPress?.(point));
  const onCameraIdle = useMemoizedFn((camera: Camera): void => {
    setIdleCamera(camera);
    props.onCameraIdle(camera);
  });
  const mountMap = useMemoizedFn((container: HTMLDivElement): (() => void) => {
    // React attaches the ref again when a suspended screen reappears, so the map resumes from its last camera.
    const controller = new MapController({ container, initialCamera: idleCamera, padding, onCameraIdle, onPress });
    controllerRef.current = controller;
    setMap(controller.map);
    return () => controller.dispose();
  });

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, durationMs) => controllerRef.current?.moveCamera(camera, durationMs) }),
    [],
  );

  useLayoutEffect(() => controllerRef.current?.setPadding(padding), [padding]);

  useEffect(() => {
    controllerRef.current?.setStyle(createMapStyle(devServerOrigin, palette, path));
  }, [devServerOrigin, palette, path]);

  return (
    <div
      data-testid="map-view"
      data-camera={`${idleCamera.lat},${idleCamera.lng},${idleCamera.zoom}`}
      style={{ ...FILL_STYLE, background: palette.land }}
    >
      <div ref={mountMap} style={FILL_STYLE} />
      {map && markers.map((marker) => <BrowserMarker key={marker.key} map={map} marker={marker} />)}
      <MapAttribution palette={palette} bottom={padding.bottom} />
    </div>
  );
}

/** Returns the browser's map view: MapLibre on tiles from the dev server. */
export function createBrowserMapView(devServerOrigin: string): ComponentType<MapViewProps> {
  return function DevServerMapView(props: MapViewProps): ReactNode {
    return <BrowserMapView {...props} devServerOrigin={devServerOrigin} />;
  };
}
