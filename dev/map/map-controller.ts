import type { MapPadding } from '@/services/contracts/map-view';
import { type Camera, ZOOM_LEVELS } from '@domain/geo/camera';
import { type LatLng, pickLatLng } from '@domain/geo/point';
import { Map as MapLibreMap, type StyleSpecification } from 'maplibre-gl';
import { fromMapLibreCamera, toMapLibreCamera, ZOOM_OFFSET } from './camera-conversion';
import { EMPTY_STYLE } from './map-style';

interface MapControllerOptions {
  container: HTMLElement;
  initialCamera: Camera;
  padding: MapPadding;
  onCameraIdle(camera: Camera): void;
  onPress(point: LatLng): void;
}

/**
 * Gives a MapLibre map the camera behavior of Google Maps.
 * MapLibre's own padding is not used: setting it shifts the map and cancels a running animation.
 */
export class MapController {
  readonly map: MapLibreMap;
  private readonly onCameraIdle: (camera: Camera) => void;
  private readonly styleLoad: Promise<unknown>;
  private padding: MapPadding;
  private animation: { target: Camera; endTime: number } | null = null;
  private isDisposed = false;

  constructor({ container, initialCamera, padding, onCameraIdle, onPress }: MapControllerOptions) {
    this.padding = padding;
    this.onCameraIdle = onCameraIdle;
    this.map = new MapLibreMap({
      container,
      style: EMPTY_STYLE,
      ...toMapLibreCamera(initialCamera, padding),
      maxZoom: ZOOM_LEVELS.max - ZOOM_OFFSET,
      maxPitch: 0,
      dragRotate: false,
      touchPitch: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    this.styleLoad = new Promise((resolve) => this.map.once('style.load', resolve));
    this.map.touchZoomRotate.disableRotation();
    this.map.keyboard.disableRotation();

    this.map.on('error', (event) => {
      // A tile that fails to load is expected while offline, and leaves the background visible.
      if (!('tile' in event)) console.error(event.error);
    });
    this.map.on('click', ({ originalEvent, lngLat }) => {
      if (originalEvent.target === this.map.getCanvas()) onPress(pickLatLng(lngLat.wrap()));
    });
    this.map.on('movestart', ({ originalEvent: gestureEvent }) => {
      if (gestureEvent) this.animation = null;
    });
    this.map.on('moveend', () => this.scheduleIdleReport());
    this.scheduleIdleReport();
  }

  moveCamera(camera: Camera, durationMs: number): void {
    // The container may have been hidden until this render, and its resize observer has not fired yet.
    this.map.resize();
    const target = { ...camera, zoom: Math.min(camera.zoom, ZOOM_LEVELS.max) };
    this.animation = { target, endTime: performance.now() + durationMs };
    this.map.easeTo({ ...toMapLibreCamera(target, this.padding), duration: durationMs });
  }

  /** Keeps the map still on screen. A running `moveCamera` ends in the center of the new padded area. */
  setPadding(padding: MapPadding): void {
    if (padding.top === this.padding.top && padding.bottom === this.padding.bottom) return;
    this.padding = padding;
    if (this.animation) this.moveCamera(this.animation.target, Math.max(0, this.animation.endTime - performance.now()));
    else this.scheduleIdleReport();
  }

  /** Waits for the first style, because MapLibre can apply a style as a diff only against a loaded one. */
  setStyle(style: StyleSpecification): void {
    void this.styleLoad.then(() => {
      if (!this.isDisposed) this.map.setStyle(style);
    });
  }

  dispose(): void {
    this.isDisposed = true;
    this.map.remove();
  }

  /** Deferred, because MapLibre also fires "moveend" just before one animation replaces another. */
  private scheduleIdleReport(): void {
    queueMicrotask(() => {
      if (this.isDisposed || this.map.isMoving()) return;
      this.animation = null;
      this.onCameraIdle(fromMapLibreCamera({ center: this.map.getCenter(), zoom: this.map.getZoom() }, this.padding));
    });
  }
}
