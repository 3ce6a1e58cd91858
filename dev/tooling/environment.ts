import path from 'node:path';
import { getPorts, PROJECT_ID } from '../ports';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, '.build');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const DEV_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');
export const LOOPBACK_HOST = '127.0.0.1';
export const TEST_PORT_OFFSET = 100;

export function readPortOffset(defaultOffset: number): number {
  return Number(process.env.BACKLANE_PORT_OFFSET ?? defaultOffset);
}

/** Points the Admin SDK, in this process and its children, at the emulators that use `portOffset`. */
export function configureEnvironment(portOffset: number): void {
  const ports = getPorts(portOffset);
  Object.assign(process.env, {
    BACKLANE_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
    // The emulator starts one process per concurrent event, by default up to 50.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
    // In seconds. The default of 10 is too short on a busy machine.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    NO_UPDATE_NOTIFIER: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  });
}
