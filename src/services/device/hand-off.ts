import type { LatLng } from '@domain/geo/point';
import { Linking, Platform, Share } from 'react-native';
import type { SystemUi } from '../contracts/services';

/** Opens the device's maps app, which routes from the current position to `destination`. */
export function openDirections(destination: LatLng & { title: string }): Promise<void> {
  const coordinates = `${destination.lat.toFixed(6)},${destination.lng.toFixed(6)}`;
  // Parentheses delimit the label of a geo: URI, and encodeURIComponent leaves them unescaped.
  const label = encodeURIComponent(destination.title.replace(/[()]/g, ''));
  return Linking.openURL(
    Platform.OS === 'android'
      ? `geo:${coordinates}?q=${coordinates}(${label})`
      : `https://maps.apple.com/?daddr=${coordinates}`,
  );
}

export const phoneSystemUi: SystemUi = {
  async shareText(message) {
    await Share.share({ message });
  },
  openAppSettings: async () => Linking.openSettings(),
};

export function openMailComposer(address: string): Promise<void> {
  return Linking.openURL(`mailto:${address}`);
}
