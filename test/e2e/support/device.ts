import type { Credentials } from '@/services/firebase/auth';
import type { Camera } from '@domain/geo/camera';
import type { LatLng } from '@domain/geo/point';
import type { Browser, BrowserContextOptions, Page } from '@playwright/test';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { createEmulatorClients } from '../../../dev/app-services/emulator-clients';
import { getPorts } from '../../../dev/ports';
import { LOOPBACK_HOST, readPortOffset, TEST_PORT_OFFSET } from '../../../dev/tooling/environment';

export const PORTS = getPorts(readPortOffset(TEST_PORT_OFFSET));

export interface DeviceOptions extends BrowserContextOptions {
  /** Grants location access. Without it, access is denied. */
  position?: LatLng;
  /** The map's last view. Defaults to the street around `position`. */
  camera?: Camera;
  isFreshInstall?: boolean;
  /** Starts signed in. */
  user?: Credentials;
}

const BACKEND_PORTS = [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.devServer];
const isBackendUrl = (url: URL) => BACKEND_PORTS.includes(Number(url.port));

function createStateRecord(name: string, value: object) {
  return { name: `device\\state/${name}`, value: JSON.stringify({ version: 1, value }) };
}

/** What the app stores at sign-in. Starting from it spares each test a pass through the sign-in screen. */
async function createSessionRecords({ email, password }: Credentials) {
  const { auth } = createEmulatorClients(
    { host: LOOPBACK_HOST, ports: PORTS },
    inMemoryPersistence,
    crypto.randomUUID(),
  );
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  return [
    { name: `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`, value: JSON.stringify(user) },
    createStateRecord('lastAccount', { userId: user.uid }),
  ];
}

async function createOnboardedStorage(lastCamera: Camera | null, user: Credentials | undefined) {
  const preferences = {
    appearance: 'system',
    mapLayer: 'map',
    hasFinishedOnboarding: true,
    chosenCity: null,
    lastCamera,
  };
  const localStorage = [
    createStateRecord('preferences', preferences),
    ...(user ? await createSessionRecords(user) : []),
  ];
  return { cookies: [], origins: [{ origin: `http://localhost:${PORTS.app}`, localStorage }] };
}

/** Opens a blank page with storage of its own, like a separate phone. */
export async function createDevice(
  browser: Browser,
  { position, camera, isFreshInstall, user, ...options }: DeviceOptions,
) {
  const lastCamera = camera ?? (position ? { lat: position.lat, lng: position.lng, zoom: 16 } : null);
  const context = await browser.newContext({
    storageState: isFreshInstall ? undefined : await createOnboardedStorage(lastCamera, user),
    permissions: position ? ['geolocation'] : [],
    geolocation: position && { latitude: position.lat, longitude: position.lng },
    ...options,
  });
  return context.newPage();
}

/** Flight mode. The page cannot be reloaded meanwhile, since the app itself is served over the network. */
export function setFlightMode(page: Page, isOn: boolean) {
  return page.context().setOffline(isOn);
}

/** Starts the app at `path` with the network up, but Firebase and the media store unreachable. */
export async function restartWithoutBackend(page: Page, path: string) {
  await page.context().route(isBackendUrl, (route) => route.abort());
  await setFlightMode(page, false);
  await page.goto(path);
}

export function restoreBackend(page: Page) {
  return page.context().unroute(isBackendUrl);
}

/** Leaves every request to Firebase and the media store unanswered, which holds the app in its loading states. */
export function stallBackend(page: Page) {
  return page.context().route(isBackendUrl, () => {});
}

export function countStoredRecords(page: Page, tableName: string) {
  return page.evaluate(
    (name) => Object.keys(localStorage).filter((key) => key.includes(`\\${name}/`)).length,
    tableName,
  );
}
