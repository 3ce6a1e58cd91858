import { parseArgs } from 'node:util';
import { serveSampleWorld, startTemporaryBackend } from '../tooling/backend';
import { runCommand } from '../tooling/command';
import { readPortOffset, TEST_PORT_OFFSET } from '../tooling/environment';

void runCommand(async (addCleanup) => {
  const { app: servesApp } = parseArgs({ options: { app: { type: 'boolean' } } }).values;
  const portOffset = readPortOffset(TEST_PORT_OFFSET);
  await startTemporaryBackend(portOffset, addCleanup);
  if (servesApp) await serveSampleWorld(portOffset, addCleanup);
  console.log('The test backend is ready. Run jest or playwright in another terminal; Ctrl-C stops it.');
  return new Promise<never>(() => {});
});
