import { GoogleMapView } from '@/components/map/google-map-view';
import type { MapViewHandle, MapViewProps } from '@/services/contracts/map-view';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { emitMapEvent, getNativeView, mapCommands } from './support/native-map';

const START = { lat: 38.7, lng: -9.1, zoom: 12 };
const TARGET = { lat: 41.1, lng: -8.6, zoom: 15 };
const NATIVE_TARGET = { center: { latitude: 41.1, longitude: -8.6 }, zoom: 15, heading: 0, pitch: 0 };
const isAndroid = Platform.OS === 'android';

jest.useFakeTimers();

function renderMap(props: Partial<MapViewProps> = {}) {
  const ref = createRef<MapViewHandle>();
  const defaults = { initialCamera: START, padding: { top: 0, bottom: 0 }, markers: [], onCameraIdle() {} };
  render(<GoogleMapView ref={ref} layer="map" colorScheme="light" {...defaults} {...props} />);
  return ref.current;
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  const handle = renderMap(props);
  await emitMapEvent('onMapReady');
  return handle;
}

async function stopCameraAt({ lat, lng, zoom }, { isGesture = false } = {}) {
  mapCommands.getCamera.mockResolvedValueOnce({ center: { latitude: lat, longitude: lng }, zoom });
  await emitMapEvent('onRegionChangeComplete', { isGesture });
}

async function renderMarker() {
  const marker = {
    ...START,
    key: 'a',
    accessibilityLabel: 'A',
    zIndex: 1,
    renderContent: jest.fn(),
    onPress: jest.fn(),
  };
  await renderReadyMap({ markers: [marker] });
  act(() => jest.runOnlyPendingTimers());
  return { marker, requestRedraw: marker.renderContent.mock.calls[0][0] };
}

describe('camera', () => {
  test('the last move requested before the map is ready is applied once it is', async () => {
    const handle = renderMap();
    handle.moveCamera(START, 450);
    handle.moveCamera(TARGET, 450);
    await emitMapEvent('onMapReady');
    expect(mapCommands.setCamera.mock.calls).toEqual([[NATIVE_TARGET]]);
    expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  });

  test('a move that reaches its target is animated once', async () => {
    (await renderReadyMap()).moveCamera(TARGET, 450);
    await stopCameraAt(TARGET);
    expect(mapCommands.animateCamera.mock.calls).toEqual([[NATIVE_TARGET, { duration: 450 }]]);
  });

  test('an interrupted move is repeated once, on Android only', async () => {
    (await renderReadyMap()).moveCamera(TARGET, 450);
    await stopCameraAt(START);
    await stopCameraAt(START);
    expect(mapCommands.animateCamera).toHaveBeenCalledTimes(isAndroid ? 2 : 1);
  });

  test('a move that the user interrupts is not repeated', async () => {
    (await renderReadyMap()).moveCamera(TARGET, 450);
    await stopCameraAt(START, { isGesture: true });
    expect(mapCommands.animateCamera).toHaveBeenCalledTimes(1);
  });

  test('the idle camera is reported with a wrapped longitude', async () => {
    const onCameraIdle = jest.fn();
    await renderReadyMap({ onCameraIdle });
    await stopCameraAt({ lat: 10, lng: 190, zoom: 3 });
    expect(onCameraIdle).toHaveBeenCalledWith({ lat: 10, lng: -170, zoom: 3 });
  });

  test('nothing is reported when the native view is gone', async () => {
    const onCameraIdle = jest.fn();
    await renderReadyMap({ onCameraIdle });
    mapCommands.getCamera.mockRejectedValueOnce(new Error('Cannot get camera position because map view is null'));
    await emitMapEvent('onRegionChangeComplete');
    expect(onCameraIdle).not.toHaveBeenCalled();
  });
});

describe('markers', () => {
  test('a drawn marker is no longer tracked', async () => {
    await renderMarker();
    expect(getNativeView('Marker').props.tracksViewChanges).toBe(false);
  });

  test('a marker is drawn again when its image has loaded', async () => {
    const { requestRedraw } = await renderMarker();
    act(() => requestRedraw());
    expect(getNativeView('Marker').props.tracksViewChanges).toBe(true);
    expect(mapCommands.redrawMarker).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
  });

  test('a press on a marker does not bubble to the map', async () => {
    const { marker } = await renderMarker();
    const stopPropagation = jest.fn();
    getNativeView('Marker').props.onPress({ stopPropagation });
    expect(marker.onPress).toHaveBeenCalled();
    expect(stopPropagation).toHaveBeenCalled();
  });
});

test.each(['onPress', 'onPoiClick'])('%s is reported as a press on the map', async (handlerName) => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });
  await emitMapEvent(handlerName, { coordinate: { latitude: 1, longitude: 2 } });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
});

test('the path is dashed on Android only', async () => {
  await renderReadyMap({ path: { points: [START, TARGET], color: '#0B6E75' } });
  expect(getNativeView('Polyline').props.lineDashPattern).toEqual(isAndroid ? [12, 12] : undefined);
});
