import type { MapViewHandle } from '@/services/contracts/map-view';
import type { Camera } from '@domain/geo/camera';
import { Platform } from 'react-native';
import type NativeMapView from 'react-native-maps';
import { fromNativeLatLng, toNativeCamera } from './google-map-coordinates';

interface CameraMove {
  camera: Camera;
  durationMs: number;
}

export interface CameraController extends MapViewHandle {
  /** Call when `map` is ready. It ignores moves until then, so the latest one is applied now. */
  attachMap(map: NativeMapView | null): void;
  /** Call when the camera stops. Returns null when the native view is gone. */
  handleIdle(isGesture: boolean): Promise<Camera | null>;
}

const TOLERANCE = { degrees: 1e-5, zoom: 0.01 };

function isSameCamera(first: Camera, second: Camera): boolean {
  const offsetDegrees = Math.hypot(first.lat - second.lat, first.lng - second.lng);
  return offsetDegrees < TOLERANCE.degrees && Math.abs(first.zoom - second.zoom) < TOLERANCE.zoom;
}

export function createCameraController(): CameraController {
  let readyMap: NativeMapView | null = null;
  let pendingMove: CameraMove | null = null;

  function applyMove({ camera, durationMs }: CameraMove): void {
    // `animateCamera` replaces a duration of 0 with its default.
    if (durationMs > 0) readyMap?.animateCamera(toNativeCamera(camera), { duration: durationMs });
    else readyMap?.setCamera(toNativeCamera(camera));
  }

  return {
    moveCamera(camera, durationMs) {
      pendingMove = { camera, durationMs };
      applyMove(pendingMove);
    },
    attachMap(map) {
      readyMap = map;
      if (pendingMove) applyMove({ ...pendingMove, durationMs: 0 });
    },
    async handleIdle(isGesture) {
      const nativeCamera = await readyMap?.getCamera().catch(() => null);
      if (nativeCamera?.zoom === undefined) return null;
      const camera = { ...fromNativeLatLng(nativeCamera.center), zoom: nativeCamera.zoom };
      // On Android a change of padding, as when a sheet opens, cancels the animation. The move is repeated once.
      const mayBeInterrupted = Platform.OS === 'android' && !isGesture;
      if (mayBeInterrupted && pendingMove && !isSameCamera(camera, pendingMove.camera)) applyMove(pendingMove);
      pendingMove = null;
      return camera;
    },
  };
}
