import { createServerMediaStore } from './server-media-store';

const LAN_HOST = '192.0.2.10';
const LOCAL_URL = 'http://localhost:8082/media/a.jpg';
const LAN_URL = `http://${LAN_HOST}:8082/media/a.jpg`;
const DEVICE_URL = 'file:///documents/a.jpg';
const URLS = [LOCAL_URL, LAN_URL, DEVICE_URL, 'https://elsewhere.example/a.jpg'];

test('accepts only localhost URLs without a LAN host', () => {
  expect(URLS.filter(createServerMediaStore(8082, undefined).containsUrl)).toEqual([LOCAL_URL]);
});

test('also accepts LAN and device URLs with a LAN host', () => {
  expect(URLS.filter(createServerMediaStore(8082, LAN_HOST).containsUrl)).toEqual([LOCAL_URL, LAN_URL, DEVICE_URL]);
});

test('removing a device file succeeds', async () => {
  await expect(createServerMediaStore(8082, LAN_HOST).remove(DEVICE_URL)).resolves.toBeUndefined();
});
