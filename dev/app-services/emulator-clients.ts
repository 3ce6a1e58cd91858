import type { FirebaseClients } from '@/services/contracts/services';
import { createFirebaseClients } from '@/services/firebase/clients';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { type Ports, PROJECT_ID } from '../ports';

export interface DevMachine {
  host: string;
  ports: Ports;
}

export function createEmulatorClients(
  { host, ports }: DevMachine,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const clients = createFirebaseClients(
    { projectId: PROJECT_ID, apiKey: 'emulator', authDomain: host },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
