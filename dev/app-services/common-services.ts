import type { Services } from '@/services/contracts/services';
import { createFirebaseMailer } from '@/services/firebase/mailer';
import type { Persistence } from 'firebase/auth';
import { version } from '../../package.json';
import { DEFAULT_APP_PORT, getPorts } from '../ports';
import { SAMPLE_CAMERA } from '../sample-data/sample-camera';
import { createEmulatorClients, type DevMachine } from './emulator-clients';

/** `appHost` is the "host:port" that served the app. The other ports are shifted as that one is. */
export function locateDevMachine(appHost: string): DevMachine {
  const [host, appPort] = appHost.split(':');
  return { host, ports: getPorts(Number(appPort) - DEFAULT_APP_PORT) };
}

export function createCommonServices(
  machine: DevMachine,
  persistence: Persistence,
): Pick<Services, 'firebase' | 'mailer' | 'settings'> {
  const firebase = createEmulatorClients(machine, persistence);
  const linkOrigin = `http://${machine.host}:${machine.ports.app}`;
  return {
    firebase,
    mailer: createFirebaseMailer(firebase.auth, linkOrigin, 'app.backlane'),
    settings: { linkOrigin, contactEmail: 'hello@example.com', appVersion: version, defaultCamera: SAMPLE_CAMERA },
  };
}
