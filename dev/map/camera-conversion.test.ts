import { fromMapLibreCamera, toMapLibreCamera } from './camera-conversion';

const CAMERA = { lat: -34.9, lng: -56.2, zoom: 14 };
const PADDING = { top: 100, bottom: 400 };

test('the MapLibre zoom is one less than the Google zoom', () => {
  expect(toMapLibreCamera(CAMERA, PADDING).zoom).toBe(13);
});

test('a larger bottom padding puts the container center south of the camera', () => {
  expect(toMapLibreCamera(CAMERA, PADDING).center.lat).toBeLessThan(CAMERA.lat);
});

test('a round trip returns the same camera', () => {
  expect(fromMapLibreCamera(toMapLibreCamera(CAMERA, PADDING), PADDING)).toEqual(CAMERA);
});

test('a longitude past the antimeridian is wrapped', () => {
  expect(fromMapLibreCamera({ center: { lat: 0, lng: 190 }, zoom: 5 }, PADDING).lng).toBe(-170);
});
