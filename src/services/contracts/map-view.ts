import type { Camera } from '@domain/geo/camera';
import type { LatLng } from '@domain/geo/point';
import type { ReactNode, Ref } from 'react';

export const MAP_LAYERS = ['map', 'satellite', 'terrain'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

export interface MapMarker extends LatLng {
  /** Must change whenever the content looks different: phones draw a marker into a bitmap once. */
  key: string;
  accessibilityLabel: string;
  zIndex: number;
  /** Returns a fixed-size view, centered on the position. It calls `requestRedraw` when an image in it has loaded. */
  renderContent(requestRedraw: () => void): ReactNode;
  onPress?(): void;
}

export interface MapViewHandle {
  moveCamera(camera: Camera, durationMs: number): void;
}

/** Points covered by floating controls. The camera centers, and the provider's logo stays, inside the rest. */
export interface MapPadding {
  top: number;
  bottom: number;
}

/** A north-up, untilted map that fills its parent. It draws what it is given and reports taps and the camera. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialCamera: Camera;
  layer: MapLayer;
  colorScheme: 'light' | 'dark';
  padding: MapPadding;
  markers: MapMarker[];
  /** A dashed line through `points`. */
  path?: { points: LatLng[]; color: string };
  /** Called each time the camera stops moving. `camera.lng` is in [-180, 180]. */
  onCameraIdle(camera: Camera): void;
  /** Called for a tap that hits no marker. */
  onPress?(point: LatLng): void;
}
