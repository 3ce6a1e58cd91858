import type { Camera } from '@domain/geo/camera';
import { type LatLng, wrapLongitude } from '@domain/geo/point';
import type { Camera as NativeCamera, LatLng as NativeLatLng } from 'react-native-maps';

export function toNativeLatLng({ lat, lng }: LatLng): NativeLatLng {
  return { latitude: lat, longitude: lng };
}

export function fromNativeLatLng({ latitude, longitude }: NativeLatLng): LatLng {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function toNativeCamera(camera: Camera): NativeCamera {
  return { center: toNativeLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}
