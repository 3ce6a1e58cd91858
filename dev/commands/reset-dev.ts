import { rmSync } from 'node:fs';
import { getPorts } from '../ports';
import { runCommand } from '../tooling/command';
import { DEV_DATA_DIRECTORY, readPortOffset } from '../tooling/environment';
import { assertPortsFree } from '../tooling/prerequisites';

void runCommand(async () => {
  // Running emulators would export their data again on exit.
  await assertPortsFree([getPorts(readPortOffset(0)).firestore]);
  rmSync(DEV_DATA_DIRECTORY, { recursive: true, force: true });
  console.log('The dev data is removed. The next start loads the sample data.');
  return 0;
});
