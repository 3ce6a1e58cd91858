import { startTemporaryBackend } from '../tooling/backend';
import { runCommand } from '../tooling/command';
import { readPortOffset, TEST_PORT_OFFSET } from '../tooling/environment';

void runCommand(async (addCleanup) => {
  await startTemporaryBackend(readPortOffset(TEST_PORT_OFFSET), addCleanup);
  console.log('The test backend is ready. Run jest or playwright in another terminal; Ctrl-C stops it.');
  return new Promise<never>(() => {});
});
