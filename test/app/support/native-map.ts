import { act, screen } from '@testing-library/react-native';
import MapView, { MapMarker } from 'react-native-maps';

/** The calls that react-native-maps would send to the native views. The rest of its JavaScript runs unchanged. */
export const mapCommands = {
  animateCamera: jest.spyOn(MapView.prototype, 'animateCamera').mockImplementation(),
  setCamera: jest.spyOn(MapView.prototype, 'setCamera').mockImplementation(),
  getCamera: jest.spyOn(MapView.prototype, 'getCamera').mockImplementation(),
  redrawMarker: jest.spyOn(MapMarker.prototype, 'redraw').mockImplementation(),
};

export function getNativeView(name: 'MapView' | 'Marker' | 'Polyline') {
  return screen.UNSAFE_root.find(({ type }) => typeof type === 'string' && type.endsWith(name));
}

export async function emitMapEvent(handlerName: string, nativeEvent = {}) {
  await act(async () => getNativeView('MapView').props[handlerName]({ nativeEvent }));
}
