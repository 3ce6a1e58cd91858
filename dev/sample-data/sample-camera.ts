import type { Camera } from '@domain/geo/camera';

/** Shows the center of Montevideo, from the old town to Punta Carretas, on a phone screen. */
export const SAMPLE_CAMERA: Camera = { lat: -34.8985, lng: -56.1825, zoom: 12.8 };
