import { existsSync } from 'node:fs';
import path from 'node:path';
import { listReleaseProblems } from './check-release-inputs';

const ROOT_DIRECTORY = path.resolve(__dirname, '..');

// As in Expo CLI, a variable keeps its first value: the shell's, then that of .env.local, then that of .env.
for (const fileName of ['.env.local', '.env']) {
  const filePath = path.join(ROOT_DIRECTORY, fileName);
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

const problems = listReleaseProblems(process.env, ROOT_DIRECTORY);
if (problems.length === 0) {
  console.log('The release settings and both media stores are present.');
} else {
  console.error('Backlane is not ready for a store build:');
  for (const problem of problems) console.error(`  - ${problem}`);
  console.error('See .env.example and docs/releasing.md. For a development build, set APP_VARIANT=development.');
  process.exitCode = 1;
}
