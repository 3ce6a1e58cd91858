import type { FirebaseClients } from '@/services/contracts/services';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createEmulatorClients } from '../../../dev/app-services/emulator-clients';
import { getPorts } from '../../../dev/ports';
import { LOOPBACK_HOST, readPortOffset, TEST_PORT_OFFSET } from '../../../dev/tooling/environment';
import { getAdminContext } from '../../support/admin';
import { ClientWriter } from '../../support/client-writer';

// The SDK logs each refused write as a warning.
setLogLevel('error');

export const TEST_MACHINE = { host: LOOPBACK_HOST, ports: getPorts(readPortOffset(TEST_PORT_OFFSET)) };

export const admin = getAdminContext();
export const writer = new ClientWriter(admin);

export function createTestClients(): FirebaseClients {
  return createEmulatorClients(TEST_MACHINE, inMemoryPersistence, randomUUID());
}
