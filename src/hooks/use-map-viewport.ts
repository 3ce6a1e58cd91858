import type { MapViewHandle } from '@/services/contracts/map-view';
import type { Bounds } from '@domain/geo/bounds';
import { type Camera, fitCamera, getCameraBounds, type ViewportSize, ZOOM_LEVELS } from '@domain/geo/camera';
import { useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export interface MapViewport {
  initialCamera: Camera;
  camera: Camera;
  bounds: Bounds;
  setMapHandle(handle: MapViewHandle | null): void;
  setCamera(camera: Camera): void;
  moveCamera(camera: Camera): void;
  /** Fits `bounds`, zooming in by at least one level. */
  zoomInto(bounds: Bounds): void;
}

const CAMERA_ANIMATION_MS = 450;

/** The part of the window that fitted content takes, which keeps it clear of floating controls. */
export function getFitSize({ width, height }: ViewportSize): ViewportSize {
  return { width: width * 0.7, height: height * 0.4 };
}

/** The camera of a map of `size`, which defaults to the window's. */
export function useMapViewport(initialCamera: Camera, size?: ViewportSize): MapViewport {
  const windowSize = useWindowDimensions();
  const { width, height } = size ?? windowSize;
  const durationMs = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const [mapHandle, setMapHandle] = useState<MapViewHandle | null>(null);
  const [camera, setCamera] = useState(initialCamera);
  const bounds = useMemo(() => getCameraBounds(camera, { width, height }), [camera, width, height]);
  const moveCamera = useCallback(
    (target: Camera) => mapHandle?.moveCamera(target, durationMs),
    [mapHandle, durationMs],
  );

  function zoomInto(target: Bounds): void {
    const fitted = fitCamera(target, getFitSize({ width, height }), ZOOM_LEVELS.max);
    moveCamera({ ...fitted, zoom: Math.min(ZOOM_LEVELS.max, Math.max(fitted.zoom, camera.zoom + 1)) });
  }

  return { initialCamera, camera, bounds, setMapHandle, setCamera, moveCamera, zoomInto };
}
