import { listBundleProblems } from './check-release-bundles-rules';
import { exportReleaseBundles } from './release-bundles';

async function checkReleaseBundles(): Promise<void> {
  console.log('Exporting the release entry for iOS and Android…');
  const bundles = await exportReleaseBundles();
  for (const { platform, byteCount, sourcePaths } of bundles) {
    const megabytes = (byteCount / 1e6).toFixed(2);
    console.log(`${platform}: ${sourcePaths.length} modules, ${megabytes} MB of bytecode without the town file`);
  }
  const problems = bundles.flatMap(listBundleProblems);
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

checkReleaseBundles().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
