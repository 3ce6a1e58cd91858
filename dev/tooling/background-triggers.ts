import firebaseConfig from '../../firebase.json';
import { LOOPBACK_HOST, readPortOffset } from './environment';

async function sendHubCommand(command: string): Promise<void> {
  const url = `http://${LOOPBACK_HOST}:${firebaseConfig.emulators.hub.port + readPortOffset(0)}/functions/${command}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} failed with status ${response.status}.`);
}

/** Runs a bulk load without firing triggers, which are far slower than one rebuild of the derived data. */
export async function runWithoutTriggers(load: () => Promise<unknown>): Promise<void> {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    await load();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
